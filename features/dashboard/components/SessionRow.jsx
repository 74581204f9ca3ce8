import { useTranslation } from 'react-i18next';
import { asAccessibilityActions } from '../../../components/asAccessibilityActions';
import MemberDisc from '../../../components/members/MemberDisc';
import Row from '../../../components/Row';
import { memoBySession } from '../../../components/sessions/memoBySession';
import { weekdayOf } from '../../../domain/days';
import { useFormat } from '../../../hooks/useFormat';
import { joinFacts, sessionTime } from '../../../i18n/sentences';
import CheckRing from './CheckRing';

function SessionRow({ session, activityName, member, choicesFor, onMark, onShowChoices }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status } = session;
  const time = sessionTime(format, session);
  const statusName = t(`sessions.status.${status}`);
  const when = `${format.weekday(weekdayOf(session.date))} ${time}`;
  const canCheckIn = status === 'pending' || status === 'missed';

  function press() {
    if (canCheckIn) onMark(session, 'attended');
    else if (status === 'noSession') onShowChoices(session);
  }

  return (
    <Row
      leading={<MemberDisc member={member} />}
      label={activityName}
      details={[joinFacts(member.name, time, status !== 'pending' && statusName)]}
      tone={status === 'noSession' ? 'muted' : 'text'}
      trailing={<CheckRing status={status} />}
      accessibilityLabel={[activityName, member.name, when, statusName.toLowerCase()].join(', ')}
      accessibilityHint={canCheckIn ? t('sessions.checkInHint') : undefined}
      onPress={press}
      onLongPress={() => onShowChoices(session)}
      {...asAccessibilityActions(choicesFor(session))}
    />
  );
}

export default memoBySession(SessionRow);
