import { isActive } from './activityStatus';
import { CYCLES } from './cycles';

// Figures are in cents. Sums are made in whole cents a year and divided once, so a result may hold
// a fraction of a cent. Only the formatter rounds.

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** A price is anything with `costAmount` and `billingCycle`: an activity, or one of its past prices. */
export const chargeCents = (price) => Math.round(price.costAmount * 100);
export const yearlyCents = (price) => chargeCents(price) * CYCLES[price.billingCycle].perYear;
export const monthlyCents = (price) => yearlyCents(price) / 12;

export const dearestFirst = (a, b) => yearlyCents(b) - yearlyCents(a);

/** What the active ones among these activities cost, and which they are. */
export function spendOn(activities, today) {
  const active = activities.filter((activity) => isActive(activity, today));
  const yearly = sum(active.map(yearlyCents));
  return { active, yearly, monthly: yearly / 12 };
}
