import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { useRestore } from '../../../components/backup/useRestore';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { toDay } from '../../../domain/days';
import { useBackUp } from '../../../hooks/useBackUp';
import { useSettings } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';

export default function BackupSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastBackupAt } = useSettings();
  const { backUp, isBusy } = useBackUp();
  const { pickBackup, isPicking, restoreSheet } = useRestore();
  const last = lastBackupAt
    ? t('backup.last', { date: format.date(toDay(new Date(lastBackupAt))) })
    : t('backup.never');

  return (
    <>
      <RowGroup>
        <Row
          icon={Archive}
          label={t('backup.action')}
          details={[last]}
          busy={isBusy}
          onPress={backUp}
        />
        <Row
          icon={ArchiveRestore}
          label={t('restore.action')}
          busy={isPicking}
          onPress={pickBackup}
        />
      </RowGroup>
      {restoreSheet}
    </>
  );
}
