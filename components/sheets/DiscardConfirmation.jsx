import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useTranslation } from 'react-i18next';
import Confirmation from './Confirmation';

export default function DiscardConfirmation({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <Confirmation
      icon={PencilOff}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
