import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import FigureTiles from '../../../../components/FigureTiles';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import { STATUS_LOOKS } from '../../../../components/sessions/statusLooks';
import { hasSchedule } from '../../../../domain/activityStatus';
import { lastAttendedDay, recentAttendance, weeklyAttendance } from '../../../../domain/attendance';
import { toDay } from '../../../../domain/days';
import { usageOf } from '../../../../domain/usage';
import { useHousehold, useNow } from '../../../../hooks/useCore';
import { useFormat } from '../../../../hooks/useFormat';
import { lastVisitSentence, rateSentence } from '../../../../i18n/sentences';
import WeeksPicture from './WeeksPicture';

export default function AttendanceSection({ activity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const household = useHousehold();
  const now = useNow();
  const today = toDay(now);
  const { attended, missed, centsPerSession } = usageOf(household, activity, now);
  const isPass = !hasSchedule(activity);

  const figures = [
    {
      ...STATUS_LOOKS.attended,
      value: attended,
      label: t(isPass ? 'visits.title' : 'sessions.status.attended'),
    },
    (!isPass || missed > 0) && {
      ...STATUS_LOOKS.missed,
      value: missed,
      label: t('sessions.status.missed'),
    },
    { icon: Coins, value: format.money(centsPerSession), label: t('activity.perSession') },
  ];
  const lastVisit =
    isPass && lastVisitSentence(format, lastAttendedDay(household, activity, today), today);

  return (
    <Section title={t('activity.last90Days')}>
      <FigureTiles figures={figures.filter(Boolean)} />
      <RowGroup>
        <WeeksPicture weeks={weeklyAttendance(household, activity, now)} />
        <Row
          label={t('activity.rate')}
          value={rateSentence(format, recentAttendance(household, activity, now))}
          details={[lastVisit]}
        />
      </RowGroup>
    </Section>
  );
}
