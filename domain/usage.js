import { tally } from './attendance';
import { daysIn, earliest, isWithin, lastDays, latest, toDay } from './days';
import { sum, yearlyCents } from './money';
import { priceOn } from './prices';
import { recordsOf } from './records';
import { sessionsIn } from './sessions';

const USAGE_DAYS = 90;
// A day costs a thirtieth of a month.
const COSTED_DAYS_A_YEAR = 30 * 12;

function wasPausedOn({ pausedOn, pastPauses }, day) {
  if (pausedOn && day >= pausedOn) return true;
  return (pastPauses ?? []).some((pause) => isWithin(day, pause));
}

/** A session recorded before tracking began shows that the activity was already running. */
function trackedDaysIn(household, activity, range) {
  const [firstRecord] = recordsOf(household, activity.id);
  const trackedFrom = earliest(latest(activity.startDate, activity.trackedFrom), firstRecord?.date);
  const days = daysIn({
    from: latest(range.from, trackedFrom),
    to: earliest(range.to, activity.endDate),
  });
  return days.filter((day) => !wasPausedOn(activity, day));
}

/** The tally of the last 90 days, with the cost of each attended session, or null for none. */
export function usageOf(household, activity, now) {
  const range = lastDays(USAGE_DAYS, toDay(now));
  const counts = tally(sessionsIn(household, activity, range, now));
  if (counts.attended === 0) return { ...counts, centsPerSession: null };

  const yearlyPrices = trackedDaysIn(household, activity, range).map((day) =>
    yearlyCents(priceOn(activity, day)),
  );
  return { ...counts, centsPerSession: sum(yearlyPrices) / (COSTED_DAYS_A_YEAR * counts.attended) };
}
