import { MAX_AMOUNT } from '../../constants/limits';
import { addDays, toDay, weekdayOf } from '../../domain/days';
import { buildFamily, weekly } from './buildFamily';
import { habit } from './sampleFamily';

const LONGEST_MEMBER = 'Maximiliane-Wilhelmina Adebayo';
const LONGEST_ACTIVITY = 'Synchronised swimming squad, advanced weekend camp';

/** The longest names and the largest amount, for seeing what a layout does with them. */
export function extremeFamily(now) {
  const today = toDay(now);
  const outline = {
    member: LONGEST_MEMBER,
    name: LONGEST_ACTIVITY,
    startDate: addDays(today, -120),
    schedule: [weekly(weekdayOf(today), '17:00')],
    costAmount: MAX_AMOUNT,
    nextBillingDate: addDays(today, 12),
    noticeDays: 7,
    markOf: habit('?ynnnnnnnnnnnn'),
  };
  return buildFamily({ names: [LONGEST_MEMBER, 'Jo'], outlines: [outline], now });
}
