import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/screen/Screen';
import ScreenBody from '../../../components/screen/ScreenBody';
import { findById } from '../../../domain/household';
import { needsDecision } from '../../../domain/notices';
import { dueReminder } from '../../../domain/reminders';
import { useHousehold, useNow } from '../../../hooks/useCore';
import { useLeaveWhen } from '../../../hooks/useLeaveWhen';
import { useOpenEditor } from '../../../hooks/useOpenForm';
import ActivityOwner from '../components/detail/ActivityOwner';
import AttendanceSection from '../components/detail/AttendanceSection';
import BillingSection from '../components/detail/BillingSection';
import RenewalCard from '../components/detail/RenewalCard';
import ScheduleSection from '../components/detail/ScheduleSection';
import SessionHistory from '../components/detail/SessionHistory';
import VisitButtons from '../components/detail/VisitButtons';

export default function ActivityDetailScreen({ route }) {
  const { t } = useTranslation();
  const household = useHousehold();
  const now = useNow();
  const openEditor = useOpenEditor();
  const { activityId, fromReminder } = route.params;
  const activity = findById(household.activities, activityId);
  useLeaveWhen(!activity);
  if (!activity) return null;

  const isDeciding = needsDecision(household, activity, now);
  const isRenewing = isDeciding || fromReminder || dueReminder(activity, now) !== null;

  return (
    <Screen
      title={activity.name}
      action={{
        icon: Pencil,
        label: t('activity.edit'),
        onPress: () => openEditor({ activityId }),
      }}
    >
      <ScreenBody>
        <ActivityOwner activity={activity} offersPause={!isDeciding} />
        {isRenewing && <RenewalCard activity={activity} isDeciding={isDeciding} />}
        <AttendanceSection activity={activity} />
        <VisitButtons activity={activity} />
        <ScheduleSection activity={activity} />
        <BillingSection activity={activity} />
        <SessionHistory activity={activity} />
      </ScreenBody>
    </Screen>
  );
}
