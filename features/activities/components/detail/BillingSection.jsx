import { useTranslation } from 'react-i18next';
import NotificationsOffRow from '../../../../components/NotificationsOffRow';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import { isPaid } from '../../../../domain/activityStatus';
import { cancelByDay, openRenewal, renewalFrom } from '../../../../domain/billing';
import { toDay } from '../../../../domain/days';
import { monthlyCents, yearlyCents } from '../../../../domain/money';
import { previousPrice } from '../../../../domain/prices';
import { nextReminder } from '../../../../domain/reminders';
import { useNow } from '../../../../hooks/useCore';
import { useFormat } from '../../../../hooks/useFormat';
import { useNotificationPermission } from '../../../../hooks/useNotificationPermission';
import { NO_FIGURE } from '../../../../i18n/createFormat';
import { priceSentence } from '../../../../i18n/sentences';

export default function BillingSection({ activity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isDenied = useNotificationPermission() === 'denied';
  const renewal = renewalFrom(activity, toDay(now));
  const cancellable = activity.noticeDays > 0 && openRenewal(activity, toDay(now));
  const earlier = previousPrice(activity);

  function describeReminder() {
    if (!activity.reminderEnabled) return t('common.off');
    const reminder = nextReminder(activity, now);
    return reminder ? format.instant(reminder.fireAt) : t('activity.noReminderDue');
  }

  return (
    <Section title={t('activity.billing')}>
      <RowGroup>
        <Row
          label={t('activity.cost')}
          value={priceSentence(format, activity)}
          details={[
            earlier &&
              t('activity.earlierPrice', {
                price: priceSentence(format, earlier),
                date: format.date(earlier.until),
              }),
          ]}
        />
        <Row
          label={t('activity.monthlyEquivalent')}
          value={format.money(monthlyCents(activity))}
          details={[
            isPaid(activity) &&
              t('figures.perYear', { amount: format.money(yearlyCents(activity)) }),
          ]}
        />
        <Row label={t('activity.nextBilling')} value={renewal ? format.date(renewal) : NO_FIGURE} />
        {cancellable && (
          <Row
            label={t('activity.cancelBy')}
            value={format.date(cancelByDay(activity, cancellable))}
            details={[t('activity.cancelByDetail', { date: format.date(cancellable) })]}
          />
        )}
        {activity.reminderEnabled && isDenied ? (
          <NotificationsOffRow />
        ) : (
          <Row label={t('activity.reminder')} value={describeReminder()} />
        )}
      </RowGroup>
    </Section>
  );
}
