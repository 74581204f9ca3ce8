import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import MemberDisc from '../../../../components/members/MemberDisc';
import Text from '../../../../components/Text';
import { statusOn } from '../../../../domain/activityStatus';
import { memberOf } from '../../../../domain/household';
import { useHousehold, useToday } from '../../../../hooks/useCore';
import { useDecide } from '../../../../hooks/useDecide';

/** Whose activity it is and its status, with the button that pauses or resumes it. */
export default function ActivityOwner({ activity, offersPause }) {
  const { t } = useTranslation();
  const decide = useDecide();
  const member = memberOf(useHousehold(), activity);
  const status = statusOn(activity, useToday());
  const buttonFor = (decision, icon) => (
    <Button
      small
      kind="soft"
      icon={icon}
      label={t(`decisions.${decision}.label`)}
      onPress={() => decide(activity, decision)}
    />
  );

  return (
    <View style={styles.line}>
      <View style={styles.owner}>
        <MemberDisc member={member} size={44} />
        <View style={styles.words}>
          <Text variant="strong">{member.name}</Text>
          <Text variant="small" tone={status === 'active' ? 'secondary' : 'warning'}>
            {t(`activity.status.${status}`)}
          </Text>
        </View>
      </View>
      {status === 'active' && offersPause && buttonFor('pause', Pause)}
      {status === 'paused' && buttonFor('resume', Play)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  owner: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flexShrink: 1 },
});
