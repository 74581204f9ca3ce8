import { useTranslation } from 'react-i18next';
import Row from '../../../../components/Row';
import { memoBySession } from '../../../../components/sessions/memoBySession';
import { STATUS_LOOKS } from '../../../../components/sessions/statusLooks';
import Tag from '../../../../components/Tag';
import { isUnconfirmedMiss } from '../../../../domain/sessions';
import { useFormat } from '../../../../hooks/useFormat';
import { joinFacts, sessionTime } from '../../../../i18n/sentences';

function HistoryRow({ session, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const day = format.dayAndDate(session.date);
  const detail = joinFacts(
    sessionTime(format, session),
    isUnconfirmedMiss(session) && t('sessions.unconfirmed'),
  );
  const status = t(`sessions.status.${session.status}`);

  return (
    <Row
      label={day}
      details={[detail]}
      trailing={<Tag {...STATUS_LOOKS[session.status]} label={status} />}
      accessibilityLabel={[day, detail, status].join(', ')}
      onPress={() => onPress(session)}
    />
  );
}

export default memoBySession(HistoryRow);
