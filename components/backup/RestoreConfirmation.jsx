import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { toLists } from '../../domain/household';
import { useCore, useHousehold, useLoadStatus } from '../../hooks/useCore';
import { useFormat } from '../../hooks/useFormat';
import { useShowToast } from '../../hooks/useLayers';
import { contentsLines } from '../../i18n/sentences';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Confirmation from '../sheets/Confirmation';

export default function RestoreConfirmation({ lists, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { backups } = useCore();
  const household = useHousehold();
  const isCorrupt = useLoadStatus() === 'corrupt';
  const showToast = useShowToast();

  async function replace() {
    await backups.restore(lists);
    onClose();
    showToast({ text: t('restore.done') });
  }

  return (
    <Confirmation
      icon={ArchiveRestore}
      title={t('restore.title')}
      message={t('restore.message')}
      confirmLabel={t('restore.confirm')}
      onConfirm={replace}
      onClose={onClose}
    >
      <RowGroup>
        <Row icon={FileText} label={t('restore.inBackup')} details={contentsLines(format, lists)} />
        <Row
          icon={Smartphone}
          label={t('restore.onPhone')}
          details={
            isCorrupt ? [t('restore.damagedData')] : contentsLines(format, toLists(household))
          }
        />
      </RowGroup>
    </Confirmation>
  );
}
