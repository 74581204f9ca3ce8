import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toDay } from '../../../../domain/days';
import { questionBeforeSave } from '../../../../domain/saveActivity';
import { useActions, useHousehold, useServices } from '../../../../hooks/useCore';
import { useShowToast } from '../../../../hooks/useLayers';
import { useSubmit } from '../../../../hooks/useSubmit';
import SaveQuestion from './SaveQuestion';

/** Saves a valid form, first asking whatever the save leaves open about the past. */
export function useSaveActivity(activity, { fields, draft, initial }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const household = useHousehold();
  const actions = useActions();
  const showToast = useShowToast();
  const { submit, isBusy } = useSubmit();
  const [question, setQuestion] = useState(null);

  const saveWith = (answers, next) =>
    submit(async () => {
      const save = { id: activity?.id, fields, answers };
      const open = questionBeforeSave(household, save, clock.now());
      if (open) {
        setQuestion({
          ...open,
          onAnswer: (answer) => saveWith({ ...answers, [open.name]: answer }, next),
        });
        return;
      }
      await actions.saveActivity(save);
      showToast({ text: t('editor.saved', { activity: fields.name }) });
      next(fields);
    });

  function saveThen(next) {
    // A copy's start date came from the original. It says nothing about this member's past.
    const hasBorrowedStart =
      !activity && draft.startDate === initial.startDate && draft.startDate < toDay(clock.now());
    return saveWith(
      { correctPrice: draft.correctPrice, ...(hasBorrowedStart && { countFromToday: true }) },
      next,
    );
  }

  return {
    saveThen,
    isSaving: isBusy,
    questionSheet: question && <SaveQuestion {...question} onClose={() => setQuestion(null)} />,
  };
}
