import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import EmptyView from '../EmptyView';
import AddMemberButton from './AddMemberButton';

export default function NoMembers({ children }) {
  const { t } = useTranslation();
  return (
    <EmptyView icon={Users} title={t('members.emptyTitle')} line={t('members.emptyLine')}>
      <AddMemberButton />
      {children}
    </EmptyView>
  );
}
