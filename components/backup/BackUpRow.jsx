import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useCore } from '../../hooks/useCore';
import { useShowToast } from '../../hooks/useLayers';
import { useSubmit } from '../../hooks/useSubmit';
import Row from '../Row';

export default function BackUpRow({ details }) {
  const { t } = useTranslation();
  const { backups } = useCore();
  const showToast = useShowToast();
  const { submit, isBusy } = useSubmit();

  async function backUp() {
    const name = await backups.backUp();
    if (name) showToast({ text: t('backup.saved', { name }) });
  }

  return (
    <Row
      icon={Archive}
      label={t('backup.action')}
      details={details}
      busy={isBusy}
      onPress={() => submit(backUp)}
    />
  );
}
