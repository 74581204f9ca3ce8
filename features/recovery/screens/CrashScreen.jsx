import Archive from 'lucide-react-native/icons/archive';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { useBackUp } from '../../../hooks/useBackUp';
import { useLoadStatus } from '../../../hooks/useCore';
import ProblemPage from '../components/ProblemPage';

/** Also offers a backup, so that a screen which keeps failing cannot lock the data in. */
export default function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const hasHousehold = useLoadStatus() === 'ready';
  const { backUp, isBusy } = useBackUp();

  return (
    <ProblemPage
      icon={Wrench}
      title={t('recovery.crash.title')}
      line={t('recovery.crash.line')}
      button={<Button label={t('recovery.crash.action')} onPress={onRestart} />}
    >
      {hasHousehold && (
        <Card>
          <Row icon={Archive} label={t('backup.action')} busy={isBusy} onPress={backUp} />
        </Card>
      )}
    </ProblemPage>
  );
}
