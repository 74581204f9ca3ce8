import { useTranslation } from 'react-i18next';
import MemberDisc from '../../../components/members/MemberDisc';
import Note from '../../../components/Note';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { memberOf } from '../../../domain/household';
import { useHousehold } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { joinFacts } from '../../../i18n/sentences';

export default function ChargeList({ charges }) {
  const { t } = useTranslation();
  const format = useFormat();
  const household = useHousehold();
  if (charges.length === 0) return <Note>{t('spend.noCharges')}</Note>;

  function rowFor({ activity, date, cents }) {
    const member = memberOf(household, activity);
    return (
      <Row
        key={`${activity.id} ${date}`}
        leading={<MemberDisc member={member} />}
        stress="value"
        label={activity.name}
        value={format.money(cents)}
        details={[joinFacts(format.dayAndDate(date), member.name)]}
      />
    );
  }

  return <RowGroup>{charges.map(rowFor)}</RowGroup>;
}
