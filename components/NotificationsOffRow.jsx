import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../hooks/useAttempt';
import { useServices } from '../hooks/useCore';
import Row from './Row';

export default function NotificationsOffRow() {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const attempt = useAttempt();
  return (
    <Row
      icon={BellOff}
      tone="warning"
      label={t('reminders.notificationsOff')}
      details={[t('reminders.openSettings')]}
      onPress={() => attempt(systemSettings.open)}
    />
  );
}
