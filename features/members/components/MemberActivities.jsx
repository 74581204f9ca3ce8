import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';
import AddActivityButton from '../../../components/activities/AddActivityButton';
import EmptyView from '../../../components/EmptyView';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { isActive } from '../../../domain/activityStatus';
import { activitiesOf } from '../../../domain/household';
import { useHousehold, useToday } from '../../../hooks/useCore';
import ActivityRow from './ActivityRow';

function Group({ activities, ...section }) {
  if (activities.length === 0) return null;
  return (
    <Section {...section}>
      <RowGroup>
        {activities.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function MemberActivities({ member }) {
  const { t } = useTranslation();
  const today = useToday();
  const activities = activitiesOf(useHousehold(), member.id);
  const addButton = <AddActivityButton memberId={member.id} />;

  if (activities.length === 0) {
    return (
      <EmptyView
        icon={Shapes}
        title={t('members.noActivitiesTitle')}
        line={t('members.noActivitiesLine', { member: member.name })}
      >
        {addButton}
      </EmptyView>
    );
  }
  return (
    <>
      <Group
        title={t('members.activities')}
        note={t('members.activitiesNote')}
        activities={activities.filter((activity) => isActive(activity, today))}
      />
      {addButton}
      <Group
        title={t('members.stopped')}
        note={t('members.stoppedNote')}
        activities={activities.filter((activity) => !isActive(activity, today))}
      />
    </>
  );
}
