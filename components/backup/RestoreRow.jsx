import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import Row from '../Row';
import { useRestore } from './useRestore';

export default function RestoreRow() {
  const { t } = useTranslation();
  const { pickBackup, isPicking, restoreSheet } = useRestore();
  return (
    <>
      <Row
        icon={ArchiveRestore}
        label={t('restore.action')}
        busy={isPicking}
        onPress={pickBackup}
      />
      {restoreSheet}
    </>
  );
}
