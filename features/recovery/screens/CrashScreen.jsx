import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import BackUpRow from '../../../components/backup/BackUpRow';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { useLoadStatus } from '../../../hooks/useCore';
import ProblemPage from '../components/ProblemPage';

/** Also offers a backup, so that a screen which keeps failing cannot lock the data in. */
export default function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const hasHousehold = useLoadStatus() === 'ready';

  return (
    <ProblemPage
      icon={Wrench}
      title={t('recovery.crash.title')}
      line={t('recovery.crash.line')}
      button={<Button label={t('recovery.crash.action')} onPress={onRestart} />}
    >
      {hasHousehold && (
        <Card>
          <BackUpRow />
        </Card>
      )}
    </ProblemPage>
  );
}
