import { addDays, latest } from './days';

// `pastPrices` holds an activity's earlier prices, oldest first, each with the last day it applied.

export const isSamePrice = (a, b) =>
  a.costAmount === b.costAmount && a.billingCycle === b.billingCycle;

export const priceOn = (activity, day) =>
  activity.pastPrices?.find(({ until }) => day <= until) ?? activity;

export const previousPrice = (activity) => activity.pastPrices?.at(-1) ?? null;

/** A price that has not yet applied for a day has no past to keep. */
export function priceHasPast(activity, today) {
  const earlier = previousPrice(activity);
  return latest(activity.startDate, earlier && addDays(earlier.until, 1)) < today;
}

/** The activity's past prices once `price` is saved, as a change from today or as a correction. */
export function pastPricesAfter(activity, price, { isCorrection, today }) {
  const { pastPrices, costAmount, billingCycle } = activity;
  if (isSamePrice(activity, price)) return pastPrices;
  if (!isCorrection && priceHasPast(activity, today)) {
    return [...(pastPrices ?? []), { costAmount, billingCycle, until: addDays(today, -1) }];
  }
  // Corrected back to what it was before, the price never changed at all.
  const earlier = previousPrice(activity);
  return earlier && isSamePrice(earlier, price) ? pastPrices.slice(0, -1) : pastPrices;
}
