import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Bar from '../../../components/Bar';
import Row from '../../../components/Row';
import { hasSchedule, statusOn } from '../../../domain/activityStatus';
import { lastAttendedDay, recentAttendance } from '../../../domain/attendance';
import { toDay } from '../../../domain/days';
import { monthlyCents } from '../../../domain/money';
import { nextSession } from '../../../domain/sessions';
import { useHousehold, useNow } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { usePalette } from '../../../hooks/usePalette';
import { joinFacts, lastVisitSentence, rateSentence } from '../../../i18n/sentences';

export default function ActivityRow({ activity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const navigation = useNavigation();
  const household = useHousehold();
  const now = useNow();
  const today = toDay(now);
  const attendance = recentAttendance(household, activity, now);

  function describeVisits() {
    const lastVisit = lastAttendedDay(household, activity, today);
    if (!lastVisit) return t('activity.noSchedule');
    return joinFacts(
      t('counts.visits', { count: attendance.attended }),
      lastVisitSentence(format, lastVisit, today),
    );
  }

  function describeNext() {
    const status = statusOn(activity, today);
    if (status !== 'active') return t(`activity.status.${status}`);
    if (!hasSchedule(activity)) return describeVisits();
    const next = nextSession(household, activity, now);
    return next
      ? t('members.next', { when: format.dayAndTime(next.date, next.startTime) })
      : t('activity.noMoreSessions');
  }

  return (
    <Row
      stress="both"
      label={activity.name}
      value={format.money(monthlyCents(activity))}
      details={[
        describeNext(),
        t('members.attendance', { rate: rateSentence(format, attendance) }),
      ]}
      onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
    >
      {attendance.rate !== null && (
        <Bar parts={[{ key: 'attended', colour: palette.success, share: attendance.rate }]} />
      )}
    </Row>
  );
}
