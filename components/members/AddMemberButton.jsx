import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenForm } from '../../hooks/useOpenForm';
import Button from '../Button';
import MemberSheet from './MemberSheet';

export default function AddMemberButton({ disabled = false }) {
  const { t } = useTranslation();
  const openForm = useOpenForm();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button
        icon={Plus}
        label={t('members.add')}
        disabled={disabled}
        onPress={() => openForm(() => setIsAdding(true))}
      />
      {isAdding && <MemberSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
