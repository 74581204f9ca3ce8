import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import Note from '../../../../components/Note';
import { billingOf } from '../../../../domain/activityDraft';
import { renewalFrom } from '../../../../domain/billing';
import { toDay } from '../../../../domain/days';
import { nextReminder } from '../../../../domain/reminders';
import { useNow } from '../../../../hooks/useCore';
import { useFormat } from '../../../../hooks/useFormat';

/** When the first reminder will really come, and any renewal that is too close to get one. */
export default function FirstReminderNote({ draft, status }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (!draft.nextBillingDate) return null;

  const billing = { ...billingOf(draft), status };
  const reminder = nextReminder(billing, now);
  const renewal = renewalFrom(billing, toDay(now));
  if (!renewal) return <Note>{t('editor.nothingRenews')}</Note>;

  return (
    <>
      {reminder && (
        <Note icon={BellRing}>
          {t('editor.firstReminder', { when: format.instant(reminder.fireAt) })}
        </Note>
      )}
      {renewal !== reminder?.renewal && (
        <Note tone="warning">{t('editor.tooCloseToRemind', { day: format.nearDay(renewal) })}</Note>
      )}
    </>
  );
}
