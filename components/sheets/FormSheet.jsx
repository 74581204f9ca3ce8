import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkFields } from '../../domain/fields';
import { useDraft } from '../../hooks/useDraft';
import { useSubmit } from '../../hooks/useSubmit';
import Button from '../Button';
import DiscardConfirmation from './DiscardConfirmation';
import SheetFrame from './SheetFrame';
import SheetPortal from './SheetPortal';

function Form({
  title,
  initial,
  schema,
  saveButton,
  asksBeforeDiscarding = true,
  onSave,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const form = useDraft(initial, (draft) => checkFields(schema, draft));
  const { submit, isBusy } = useSubmit();
  const [isLeaving, setIsLeaving] = useState(false);

  async function saveAndClose() {
    await onSave(form.fields);
    onClose();
  }

  const save = () => (form.fields ? submit(saveAndClose) : form.showProblems());
  const leave = () => (asksBeforeDiscarding && form.isChanged ? setIsLeaving(true) : onClose());

  return (
    <>
      <SheetFrame
        title={title}
        onClose={leave}
        footer={<Button label={t('common.save')} busy={isBusy} onPress={save} {...saveButton} />}
      >
        {children({ ...form, save })}
      </SheetFrame>
      {isLeaving && <DiscardConfirmation onDiscard={onClose} onClose={() => setIsLeaving(false)} />}
    </>
  );
}

/**
 * A sheet that edits a draft, checks it against `schema` and saves it. `children` is a function of
 * the form. The draft lives inside the portal, because state outside it makes the cursor jump.
 */
export default function FormSheet(props) {
  return (
    <SheetPortal>
      <Form {...props} />
    </SheetPortal>
  );
}
