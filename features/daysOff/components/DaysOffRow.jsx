import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import MemberDisc from '../../../components/members/MemberDisc';
import Row from '../../../components/Row';
import Confirmation from '../../../components/sheets/Confirmation';
import { findById } from '../../../domain/household';
import { useActions, useHousehold } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { joinFacts } from '../../../i18n/sentences';

export default function DaysOffRow({ daysOff }) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useActions();
  const { members, activities } = useHousehold();
  const [isRemoving, setIsRemoving] = useState(false);
  const activity = findById(activities, daysOff.activityId);
  const member = findById(members, activity?.memberId ?? daysOff.memberId);

  return (
    <>
      <Row
        leading={member ? <MemberDisc member={member} /> : <IconDisc icon={Users} />}
        label={format.range(daysOff)}
        details={[member ? joinFacts(activity?.name, member.name) : t('daysOff.everyone')]}
        trailing={<Icon icon={Trash} tone="muted" />}
        accessibilityHint={t('common.remove')}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <Confirmation
          icon={Trash}
          title={t('daysOff.removeTitle')}
          message={t('daysOff.removeMessage', { days: format.range(daysOff) })}
          confirmLabel={t('common.remove')}
          onConfirm={() => actions.removeDaysOff(daysOff.id)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
