import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DecisionButton from '../../../../components/activities/DecisionButton';
import MemberDisc from '../../../../components/members/MemberDisc';
import Text from '../../../../components/Text';
import { statusOn } from '../../../../domain/activityStatus';
import { memberOf } from '../../../../domain/household';
import { useHousehold, useToday } from '../../../../hooks/useCore';

/** Whose activity it is and its status, with the button that pauses or resumes it. */
export default function ActivityOwner({ activity, offersPause }) {
  const { t } = useTranslation();
  const member = memberOf(useHousehold(), activity);
  const status = statusOn(activity, useToday());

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
      {status === 'active' && offersPause && (
        <DecisionButton activity={activity} decision="pause" icon={Pause} />
      )}
      {status === 'paused' && <DecisionButton activity={activity} decision="resume" icon={Play} />}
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
