import { useTranslation } from 'react-i18next';
import ChipsField from '../../../components/forms/ChipsField';
import PickerField from '../../../components/forms/PickerField';
import { memberOption } from '../../../components/members/memberOption';
import FormSheet from '../../../components/sheets/FormSheet';
import { hasSchedule } from '../../../domain/activityStatus';
import { latest } from '../../../domain/days';
import { activitiesOf } from '../../../domain/household';
import { daysOffFieldsSchema } from '../../../domain/schema';
import { useActions, useHousehold, useToday } from '../../../hooks/useCore';

function Fields({ draft, change, problems }) {
  const { t } = useTranslation();
  const household = useHousehold();
  const activityOptions = activitiesOf(household, draft.memberId)
    .filter(hasSchedule)
    .map(({ id, name }) => ({ value: id, label: name }));
  // A single day moves as one, so a sick day last week takes one pick.
  const pickFirstDay = (from) =>
    change({ from, to: draft.to === draft.from ? from : latest(from, draft.to) });

  return (
    <>
      <ChipsField
        label={t('daysOff.who')}
        options={[
          { value: null, label: t('daysOff.everyone') },
          ...household.members.map(memberOption),
        ]}
        value={draft.memberId}
        onChange={(memberId) => change({ memberId, activityId: null })}
      />
      {activityOptions.length > 0 && (
        <ChipsField
          label={t('daysOff.which')}
          options={[{ value: null, label: t('daysOff.allActivities') }, ...activityOptions]}
          value={draft.activityId}
          onChange={(activityId) => change({ activityId })}
        />
      )}
      <PickerField
        label={t('daysOff.firstDay')}
        value={draft.from}
        problem={problems.from}
        onChange={pickFirstDay}
      />
      <PickerField
        label={t('daysOff.lastDay')}
        value={draft.to}
        problem={problems.to}
        onChange={(to) => change({ to })}
      />
    </>
  );
}

export default function DaysOffSheet({ memberId = null, activityId = null, onClose }) {
  const { t } = useTranslation();
  const actions = useActions();
  const today = useToday();
  return (
    <FormSheet
      title={t('daysOff.new')}
      initial={{ memberId, activityId, from: today, to: today }}
      schema={daysOffFieldsSchema}
      onSave={actions.addDaysOff}
      onClose={onClose}
    >
      {(form) => <Fields {...form} />}
    </FormSheet>
  );
}
