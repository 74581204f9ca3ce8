import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Confirmation from '../../../components/sheets/Confirmation';
import { activitiesOf } from '../../../domain/household';
import { useActions, useHousehold } from '../../../hooks/useCore';

export default function DeleteMemberConfirmation({ member, onClose }) {
  const { t } = useTranslation();
  const actions = useActions();
  const count = activitiesOf(useHousehold(), member.id).length;
  return (
    <Confirmation
      icon={Trash}
      title={t('common.deleteNamed', { name: member.name })}
      message={count > 0 ? t('members.deleteMessage', { count }) : t('members.deleteMessageAlone')}
      confirmLabel={t('common.delete')}
      onConfirm={() => actions.deleteMember(member.id)}
      onClose={onClose}
    />
  );
}
