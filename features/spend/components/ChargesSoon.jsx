import { useTranslation } from 'react-i18next';
import Note from '../../../components/Note';
import Section from '../../../components/Section';
import { chargesSoon, totalOf, undatedActivities } from '../../../domain/charges';
import { memberOf } from '../../../domain/household';
import { useHousehold, useToday } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import ChargeList from './ChargeList';

export default function ChargesSoon() {
  const { t } = useTranslation();
  const format = useFormat();
  const household = useHousehold();
  const today = useToday();
  const charges = chargesSoon(household.activities, today);
  const undated = undatedActivities(household.activities, today).map(
    (activity) => `${activity.name} (${memberOf(household, activity).name})`,
  );

  return (
    <Section
      title={t('spend.next30Days')}
      value={format.money(totalOf(charges))}
      note={t('spend.next30DaysNote')}
    >
      <ChargeList charges={charges} />
      {undated.length > 0 && (
        <Note tone="warning">{t('spend.undated', { activities: undated.join(', ') })}</Note>
      )}
    </Section>
  );
}
