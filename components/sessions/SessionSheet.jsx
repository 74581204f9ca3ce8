import { useTranslation } from 'react-i18next';
import { findById, memberOf } from '../../domain/household';
import { useHousehold } from '../../hooks/useCore';
import { useFormat } from '../../hooks/useFormat';
import { joinFacts, sessionTime } from '../../i18n/sentences';
import ChoiceSheet from '../sheets/ChoiceSheet';

export default function SessionSheet({ session, choices, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const household = useHousehold();
  const activity = findById(household.activities, session.activityId);
  if (!activity) return null;

  const isDayOff = session.status === 'noSession' && !session.marked;
  const message = joinFacts(
    memberOf(household, activity).name,
    format.dayAndDate(session.date),
    sessionTime(format, session),
    isDayOff && t('sessions.dayOff'),
  );
  return (
    <ChoiceSheet title={activity.name} message={message} choices={choices} onClose={onClose} />
  );
}
