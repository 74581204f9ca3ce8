import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EraseSheet from '../../../components/backup/EraseSheet';
import Note from '../../../components/Note';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/screen/Screen';
import ScreenBody from '../../../components/screen/ScreenBody';
import BackupSettings from '../components/BackupSettings';
import DisplaySettings from '../components/DisplaySettings';
import NotificationStatus from '../components/NotificationStatus';
import PlanSettings from '../components/PlanSettings';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [isErasing, setIsErasing] = useState(false);

  return (
    <Screen title={t('tabs.settings')}>
      <ScreenBody>
        <DisplaySettings />
        <NotificationStatus />
        <BackupSettings />
        <Note icon={ShieldCheck}>{t('settings.privacy')}</Note>
        <PlanSettings />
        <RowGroup>
          <Row
            icon={Trash}
            tone="error"
            label={t('erase.action')}
            onPress={() => setIsErasing(true)}
          />
        </RowGroup>
      </ScreenBody>
      {isErasing && (
        <EraseSheet
          onErased={() => navigation.navigate('Dashboard')}
          onClose={() => setIsErasing(false)}
        />
      )}
    </Screen>
  );
}
