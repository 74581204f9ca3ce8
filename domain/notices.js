import { isPaid } from './activityStatus';
import { isIdlePass, isLowUse, sessionsToCatchUp } from './attendance';
import { cancelByDay, openRenewal } from './billing';
import { daysBetween, soonestFirst, toDay } from './days';
import { dueReminder } from './reminders';

const DECISION_DAYS = 14;

/** Whether to ask "Keep it?": little used, paid for, and close to its last day for cancelling. */
export function needsDecision(household, activity, now) {
  const today = toDay(now);
  const renewal = openRenewal(activity, today);
  const isDecided = activity.keptFor === renewal || activity.endDate === today;
  if (!renewal || !isPaid(activity) || isDecided) return false;
  if (daysBetween(today, cancelByDay(activity, renewal)) > DECISION_DAYS) return false;
  return isLowUse(household, activity, now) || isIdlePass(household, activity, today);
}

/** What the Dashboard has to say, most pressing first: decisions, renewals, then catching up. */
export function noticesFor(household, now) {
  const about = (kind, activities) =>
    activities
      .map((activity) => ({
        kind,
        key: activity.id,
        activity,
        renewal: openRenewal(activity, toDay(now)),
      }))
      .sort(soonestFirst(({ activity, renewal }) => cancelByDay(activity, renewal)));

  const toDecide = household.activities.filter((activity) =>
    needsDecision(household, activity, now),
  );
  const renewing = household.activities.filter(
    (activity) => !toDecide.includes(activity) && dueReminder(activity, now),
  );
  const count = sessionsToCatchUp(household, now).length;
  return [
    ...about('decision', toDecide),
    ...about('renewal', renewing),
    ...(count > 0 ? [{ kind: 'catchUp', key: 'catchUp', count }] : []),
  ];
}
