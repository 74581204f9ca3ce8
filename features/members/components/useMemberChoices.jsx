import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MemberSheet from '../../../components/members/MemberSheet';
import { useOpenForm } from '../../../hooks/useOpenForm';
import DeleteMemberConfirmation from './DeleteMemberConfirmation';

const SHEETS = { edit: MemberSheet, remove: DeleteMemberConfirmation };

/** The choices `edit` and `remove`, and the `memberSheet` to render for whichever was chosen. */
export function useMemberChoices(member) {
  const { t } = useTranslation();
  const openForm = useOpenForm();
  const [chosen, setChosen] = useState(null);
  const ChosenSheet = SHEETS[chosen];

  return {
    edit: {
      icon: Pencil,
      tone: 'primary',
      label: t('common.edit'),
      onChoose: () => openForm(() => setChosen('edit')),
    },
    remove: {
      icon: Trash,
      tone: 'error',
      label: t('common.delete'),
      onChoose: () => setChosen('remove'),
    },
    memberSheet: chosen && <ChosenSheet member={member} onClose={() => setChosen(null)} />,
  };
}
