import { useTranslation } from 'react-i18next';
import BackUpRow from '../../../components/backup/BackUpRow';
import RestoreRow from '../../../components/backup/RestoreRow';
import RowGroup from '../../../components/RowGroup';
import { toDay } from '../../../domain/days';
import { useSettings } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';

export default function BackupSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastBackupAt } = useSettings();
  const last = lastBackupAt
    ? t('backup.last', { date: format.date(toDay(new Date(lastBackupAt))) })
    : t('backup.never');

  return (
    <RowGroup>
      <BackUpRow details={[last]} />
      <RestoreRow />
    </RowGroup>
  );
}
