import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { LIMITED_TEXT_SCALE, radius, space } from '../../../constants/theme';
import { memberOf } from '../../../domain/household';
import { useHousehold } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { usePalette } from '../../../hooks/usePalette';
import { renewalSentence } from '../../../i18n/sentences';

const ICONS = { decision: Scale, renewal: BellRing, catchUp: ListChecks };
// Pinned above the week, a notice must leave room for today.
const SHORTENED = { numberOfLines: 2, maxFontSizeMultiplier: LIMITED_TEXT_SCALE };

function sentenceFor(format, household, { kind, activity, renewal, count }) {
  if (kind === 'catchUp') return format.t('catchUp.notice', { count });
  if (kind === 'decision') return format.t('decisions.title', { activity: activity.name });
  return renewalSentence(format, { activity, member: memberOf(household, activity), renewal });
}

export default function NoticeRow({ notice, onOpen, more, inFull = false }) {
  const palette = usePalette();
  const sentence = sentenceFor(useFormat(), useHousehold(), notice);
  return (
    <View style={[styles.notice, { backgroundColor: palette.inset }]}>
      <Touchable label={sentence} onPress={() => onOpen(notice)} style={styles.button}>
        <Icon icon={ICONS[notice.kind]} tone="primary" />
        <Text variant="small" style={styles.sentence} {...(!inFull && SHORTENED)}>
          {sentence}
        </Text>
      </Touchable>
      {more}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    padding: space.sm,
  },
  sentence: { flex: 1 },
});
