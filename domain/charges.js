import { isActive, isPaid } from './activityStatus';
import { renewalsIn } from './billing';
import { addDays, addMonths, isWithin, nextDays, soonestFirst } from './days';
import { chargeCents, sum } from './money';

const SOON_DAYS = 30;
const MONTHS_AHEAD = 12;

export const totalOf = (charges) => sum(charges.map(({ cents }) => cents));

/** What really leaves the account, as `{ activity, date, cents }`, soonest first. */
function chargesIn(activities, range) {
  return activities
    .filter(isPaid)
    .flatMap((activity) =>
      renewalsIn(activity, range).map((date) => ({ activity, date, cents: chargeCents(activity) })),
    )
    .sort(soonestFirst(({ date }) => date));
}

export const chargesSoon = (activities, today) => chargesIn(activities, nextDays(SOON_DAYS, today));

/** The rest of this month and the eleven after it. `month` is the first day of each. */
export function chargesByMonth(activities, today) {
  const thisMonth = `${today.slice(0, 7)}-01`;
  const months = Array.from({ length: MONTHS_AHEAD }, (_, index) => ({
    from: addMonths(thisMonth, index),
    to: addDays(addMonths(thisMonth, index + 1), -1),
  }));
  const charges = chargesIn(activities, { from: today, to: months.at(-1).to });
  return months.map((range) => ({
    month: range.from,
    charges: charges.filter(({ date }) => isWithin(date, range)),
  }));
}

/** Paid activities that no list of charges can place. */
export function undatedActivities(activities, today) {
  return activities.filter(
    (activity) => isActive(activity, today) && isPaid(activity) && !activity.nextBillingDate,
  );
}
