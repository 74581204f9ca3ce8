import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { LAST_DAY } from '../constants/limits';
import { CYCLES } from './cycles';
import { addDays, addMonths, daysBetween, toDate } from './days';

/**
 * The first billing day on or after `day`. The stored `nextBillingDate` is the anchor that the
 * person picked. Every date is counted from it, so a short month never loses the 31st.
 */
export function rollForward({ nextBillingDate: anchor, billingCycle }, day) {
  if (anchor >= day) return anchor;
  const { days, months } = CYCLES[billingCycle];
  if (days) return addDays(anchor, Math.ceil(daysBetween(anchor, day) / days) * days);

  const cycles = Math.floor(differenceInCalendarMonths(toDate(day), toDate(anchor)) / months);
  const candidate = addMonths(anchor, cycles * months);
  return candidate >= day ? candidate : addMonths(anchor, (cycles + 1) * months);
}

/** The first renewal on or after `day`. Null if paused, past the end date or with no billing date. */
export function renewalFrom(activity, day) {
  if (activity.status !== 'active' || !activity.nextBillingDate) return null;
  const renewal = rollForward(activity, day);
  return renewal <= (activity.endDate ?? LAST_DAY) ? renewal : null;
}

export const renewalAfter = (activity, renewal) => renewalFrom(activity, addDays(renewal, 1));

export function renewalsIn(activity, { from, to }) {
  const renewals = [];
  let renewal = renewalFrom(activity, from);
  while (renewal && renewal <= to) {
    renewals.push(renewal);
    renewal = renewalAfter(activity, renewal);
  }
  return renewals;
}

/** With no notice period this is the renewal day itself. */
export const cancelByDay = (activity, renewal) => addDays(renewal, -(activity.noticeDays ?? 0));

/** The first renewal that there is still time to cancel. */
export function openRenewal(activity, today) {
  return renewalFrom(activity, addDays(today, activity.noticeDays ?? 0));
}
