import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import FigureTiles from '../../../components/FigureTiles';
import Screen from '../../../components/screen/Screen';
import ScreenBody from '../../../components/screen/ScreenBody';
import { spendOn } from '../../../domain/money';
import { useHousehold, useToday } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import ByMember from '../components/ByMember';
import ChargesSoon from '../components/ChargesSoon';
import LowUse from '../components/LowUse';
import NoSpend from '../components/NoSpend';
import YearChart from '../components/YearChart';

export default function SpendScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { active, monthly, yearly } = spendOn(useHousehold().activities, useToday());

  return (
    <Screen title={t('tabs.spend')}>
      <ScreenBody>
        <FigureTiles
          figures={[
            { icon: Wallet, value: format.money(monthly), label: t('figures.monthlyTotal') },
            {
              icon: CalendarRange,
              tone: 'success',
              value: format.money(yearly),
              label: t('figures.annualisedTotal'),
            },
          ]}
        />
        {active.length === 0 ? (
          <NoSpend />
        ) : (
          <>
            <LowUse />
            <ByMember familyYearly={yearly} />
            <ChargesSoon />
            <YearChart />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
