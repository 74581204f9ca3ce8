import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import AddActivityButton from '../../../components/activities/AddActivityButton';
import EmptyView from '../../../components/EmptyView';
import AddMemberButton from '../../../components/members/AddMemberButton';
import { useMembers } from '../../../hooks/useCore';

export default function NoSpend() {
  const { t } = useTranslation();
  const members = useMembers();
  return (
    <EmptyView icon={PiggyBank} title={t('spend.emptyTitle')} line={t('spend.emptyLine')}>
      {members.length > 0 ? <AddActivityButton /> : <AddMemberButton />}
    </EmptyView>
  );
}
