import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useOpenEditor } from '../../hooks/useOpenForm';
import Button from '../Button';

export default function AddActivityButton({ memberId }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return <Button icon={Plus} label={t('activity.add')} onPress={() => openEditor({ memberId })} />;
}
