import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../../components/forms/ChipsField';
import { memberOption } from '../../../../components/members/memberOption';
import { useMembers } from '../../../../hooks/useCore';
import CostFields from './CostFields';
import NameField from './NameField';

export default function BasicFields({ form, activity }) {
  const { t } = useTranslation();
  const members = useMembers();
  const amountInput = useRef(null);

  return (
    <>
      <ChipsField
        label={t('editor.member')}
        options={members.map(memberOption)}
        value={form.draft.memberId}
        onChange={(memberId) => form.change({ memberId })}
      />
      <NameField form={form} activity={activity} onDone={() => amountInput.current.focus()} />
      <CostFields form={form} activity={activity} amountRef={amountInput} />
    </>
  );
}
