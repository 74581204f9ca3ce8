import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import { weekdaysFrom } from '../../../domain/days';
import { THEME_CHOICES } from '../../../domain/schema';
import { useAttempt } from '../../../hooks/useAttempt';
import { useActions, useSettings } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import ChoiceRow from './ChoiceRow';
import CurrencySheet from './CurrencySheet';

const MONDAY_SATURDAY_SUNDAY = [1, 6, 7];

export default function DisplaySettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useSettings();
  const actions = useActions();
  const attempt = useAttempt();
  const [isEditingCurrency, setIsEditingCurrency] = useState(false);
  const [firstWeekday] = weekdaysFrom(settings.weekStart);
  const change = (changes) => attempt(() => actions.changeSettings(changes));

  return (
    <>
      <RowGroup>
        <Row
          icon={Banknote}
          label={t('settings.currency')}
          value={settings.currencySymbol}
          onPress={() => setIsEditingCurrency(true)}
        />
        <ChoiceRow
          icon={CalendarDays}
          label={t('settings.weekStart')}
          options={MONDAY_SATURDAY_SUNDAY}
          describe={format.weekday}
          value={firstWeekday}
          onChange={(weekStart) => change({ weekStart })}
        />
        <ChoiceRow
          icon={SunMoon}
          label={t('settings.theme')}
          options={THEME_CHOICES}
          describe={(theme) => t(`settings.themes.${theme}`)}
          value={settings.theme ?? 'system'}
          onChange={(theme) => change({ theme })}
        />
        <SwitchRow
          icon={EyeOff}
          label={t('settings.hideAmounts')}
          isOn={Boolean(settings.hideAmounts)}
          onChange={(hideAmounts) => change({ hideAmounts })}
        />
      </RowGroup>
      {isEditingCurrency && <CurrencySheet onClose={() => setIsEditingCurrency(false)} />}
    </>
  );
}
