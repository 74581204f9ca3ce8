import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import { groupSlots } from '../../../../domain/activityDraft';
import { hasSchedule } from '../../../../domain/activityStatus';
import { nextSession } from '../../../../domain/sessions';
import { useHousehold, useNow } from '../../../../hooks/useCore';
import { useFormat } from '../../../../hooks/useFormat';
import { NO_FIGURE } from '../../../../i18n/createFormat';
import { joinFacts } from '../../../../i18n/sentences';
import CopyToRow from './CopyToRow';

export default function ScheduleSection({ activity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const household = useHousehold();
  const next = nextSession(household, activity, useNow());
  const { id: activityId, memberId, startDate, endDate, notes } = activity;
  const isScheduled = hasSchedule(activity);

  const times = groupSlots(activity.schedule).map(({ weekdays, startTime, duration }) =>
    joinFacts(
      weekdays.map(format.weekday).join(', '),
      format.time(startTime),
      t('activity.minutes', { duration }),
    ),
  );

  return (
    <Section title={t('activity.schedule')}>
      <RowGroup>
        <Row
          label={
            isScheduled
              ? t('activity.everyWeeks', { count: activity.everyWeeks ?? 1 })
              : t('activity.noSchedule')
          }
          details={times}
        />
        {isScheduled && (
          <Row
            label={t('activity.nextSession')}
            value={next ? format.dayAndTime(next.date, next.startTime) : NO_FIGURE}
          />
        )}
        <Row label={t('activity.startDate')} value={format.date(startDate)} />
        {endDate ? <Row label={t('activity.endDate')} value={format.date(endDate)} /> : null}
        {notes ? <Row label={t('activity.notes')} details={[notes]} /> : null}
        {isScheduled && (
          <Row
            icon={CalendarOff}
            label={t('daysOff.title')}
            onPress={() => navigation.navigate('DaysOff', { memberId, activityId })}
          />
        )}
        {household.members.length > 1 && <CopyToRow activity={activity} />}
      </RowGroup>
    </Section>
  );
}
