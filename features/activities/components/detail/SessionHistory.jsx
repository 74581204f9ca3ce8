import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import SessionSheet from '../../../../components/sessions/SessionSheet';
import { useSessionChoices } from '../../../../components/sessions/useSessionChoices';
import { sessionKey } from '../../../../domain/records';
import { sessionHistory, sessionsAhead } from '../../../../domain/sessions';
import { useHousehold, useNow } from '../../../../hooks/useCore';
import HistoryRow from './HistoryRow';

const AHEAD_COUNT = 3;
const FIRST_PAGE = 10;
const LATER_PAGES = 30;

/** The next few sessions and the past ones. A tap on any of them offers its choices. */
export default function SessionHistory({ activity }) {
  const { t } = useTranslation();
  const household = useHousehold();
  const now = useNow();
  const choicesFor = useSessionChoices();
  const [count, setCount] = useState(FIRST_PAGE);
  const [chosen, setChosen] = useState(null);

  const ahead = sessionsAhead(household, activity, now, AHEAD_COUNT);
  const { sessions: past, hasMore } = sessionHistory(household, activity, now, count);
  const listOf = (sessions) => (
    <RowGroup>
      {sessions.map((session) => (
        <HistoryRow key={sessionKey(session)} session={session} onPress={setChosen} />
      ))}
    </RowGroup>
  );

  return (
    <>
      {ahead.length > 0 && <Section title={t('activity.comingUp')}>{listOf(ahead)}</Section>}
      <Section title={t('activity.history')} note={past.length === 0 && t('activity.noHistory')}>
        {past.length > 0 && listOf(past)}
        {hasMore && (
          <Button
            kind="plain"
            label={t('activity.showEarlier')}
            onPress={() => setCount(count + LATER_PAGES)}
          />
        )}
      </Section>
      {chosen && (
        <SessionSheet
          session={chosen}
          choices={choicesFor(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
