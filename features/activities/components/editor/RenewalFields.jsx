import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../../components/forms/ChipsField';
import PickerField from '../../../../components/forms/PickerField';
import NotificationsOffRow from '../../../../components/NotificationsOffRow';
import RowGroup from '../../../../components/RowGroup';
import SwitchRow from '../../../../components/SwitchRow';
import { REMINDER_LEAD_DAYS } from '../../../../constants/limits';
import { rollForward } from '../../../../domain/billing';
import { useCore, useToday } from '../../../../hooks/useCore';
import { useNotificationPermission } from '../../../../hooks/useNotificationPermission';
import FirstReminderNote from './FirstReminderNote';

export default function RenewalFields({ form: { draft, change, problems }, activity }) {
  const { t } = useTranslation();
  const { reminders } = useCore();
  const today = useToday();
  const isDenied = useNotificationPermission() === 'denied';
  const leadOptions = REMINDER_LEAD_DAYS.map((count) => ({
    value: count,
    label: count === 0 ? t('editor.onTheDay') : t('counts.days', { count }),
  }));

  function switchReminder(reminderEnabled) {
    change({ reminderEnabled });
    if (reminderEnabled) reminders.askPermissionOnce();
  }

  return (
    <>
      <PickerField
        optional
        label={t('activity.nextBilling')}
        // The draft keeps the anchor, which only picking again changes.
        value={draft.nextBillingDate && rollForward(draft, today)}
        problem={problems.nextBillingDate}
        onChange={(nextBillingDate) => change({ nextBillingDate })}
      />
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label={t('activity.reminder')}
          isOn={draft.reminderEnabled}
          onChange={switchReminder}
        />
        {draft.reminderEnabled && isDenied && <NotificationsOffRow />}
      </RowGroup>
      {draft.reminderEnabled && (
        <>
          <ChipsField
            label={t('editor.lead')}
            options={leadOptions}
            value={draft.reminderLeadDays}
            onChange={(reminderLeadDays) => change({ reminderLeadDays })}
          />
          <PickerField
            mode="time"
            label={t('editor.reminderTime')}
            value={draft.reminderTime}
            onChange={(reminderTime) => change({ reminderTime })}
          />
          <FirstReminderNote draft={draft} status={activity?.status ?? 'active'} />
        </>
      )}
    </>
  );
}
