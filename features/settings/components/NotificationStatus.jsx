import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import NotificationsOffRow from '../../../components/NotificationsOffRow';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';

export default function NotificationStatus() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const label = t('settings.notifications');

  return (
    <RowGroup>
      {permission === 'granted' && <Row icon={Bell} label={label} value={t('common.on')} />}
      {permission === 'undetermined' && (
        <Row icon={Bell} label={label} details={[t('settings.notAskedYet')]} />
      )}
      {permission === 'denied' && <NotificationsOffRow />}
    </RowGroup>
  );
}
