import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddActivityButton from '../../../components/activities/AddActivityButton';
import EmptyView from '../../../components/EmptyView';
import ScreenBody from '../../../components/screen/ScreenBody';
import SessionSheet from '../../../components/sessions/SessionSheet';
import { space } from '../../../constants/theme';
import { daysIn, toDay } from '../../../domain/days';
import { findById, memberOf } from '../../../domain/household';
import { familySessionKey } from '../../../domain/records';
import { familySessionsIn } from '../../../domain/sessions';
import { useHousehold, useNow } from '../../../hooks/useCore';
import { useMarks } from '../../../hooks/useMarks';
import DayGroup from './DayGroup';
import SessionRow from './SessionRow';
import { useRowChoices } from './useRowChoices';

/** The week's sessions by day. It opens scrolled to today. */
export default function Week({ week }) {
  const { t } = useTranslation();
  const household = useHousehold();
  const now = useNow();
  const { mark } = useMarks();
  const choicesFor = useRowChoices();
  const [chosen, setChosen] = useState(null);
  const body = useRef(null);
  const hasScrolled = useRef(false);

  const today = toDay(now);
  const sessions = familySessionsIn(household, week, now);

  function scrollToToday({ nativeEvent }) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    body.current.scrollTo({ y: nativeEvent.layout.y - space.sm, animated: false });
  }

  function rowFor(session) {
    const activity = findById(household.activities, session.activityId);
    return (
      <SessionRow
        key={familySessionKey(session)}
        session={session}
        activityName={activity.name}
        member={memberOf(household, activity)}
        choicesFor={choicesFor}
        onMark={mark}
        onShowChoices={setChosen}
      />
    );
  }

  function groupFor(day) {
    const rows = sessions.filter(({ date }) => date === day).map(rowFor);
    const isToday = day === today;
    if (rows.length === 0 && !isToday) return null;
    return (
      <DayGroup
        key={day}
        day={day}
        isToday={isToday}
        rows={rows}
        onLayout={isToday ? scrollToToday : undefined}
      />
    );
  }

  return (
    <ScreenBody ref={body}>
      {sessions.length > 0 ? (
        daysIn(week).map(groupFor)
      ) : (
        <EmptyView
          icon={CalendarDays}
          title={t('dashboard.emptyTitle')}
          line={t('dashboard.emptyLine')}
        >
          <AddActivityButton />
        </EmptyView>
      )}
      {chosen && (
        <SessionSheet
          session={chosen}
          choices={choicesFor(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </ScreenBody>
  );
}
