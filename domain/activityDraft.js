import { MAX_NOTICE_DAYS } from '../constants/limits';
import { latest, nextDays, toDay } from './days';
import { checkFields } from './fields';
import { occurrencesIn } from './schedule';
import { activityFieldsSchema } from './schema';
import { readAmount, readWholeNumber } from './typedNumbers';

// A draft is an activity as its form holds it. Numbers are still text, and slots that share a time
// and a duration are one entry in `times`, so that a time is set once for several weekdays.

export const BLANK_TIME = { weekdays: [], startTime: '17:00', duration: '60' };

export function blankDraft(memberId, today) {
  return {
    memberId,
    name: '',
    notes: '',
    startDate: today,
    endDate: null,
    times: [BLANK_TIME],
    everyWeeks: 1,
    amount: '',
    billingCycle: 'monthly',
    nextBillingDate: null,
    notice: '',
    reminderEnabled: false,
    reminderLeadDays: 2,
    reminderTime: '09:00',
  };
}

export function groupSlots(schedule) {
  const times = new Map();
  for (const { weekday, startTime, durationMin } of schedule) {
    const key = `${startTime} ${durationMin}`;
    const weekdays = [...(times.get(key)?.weekdays ?? []), weekday].sort();
    times.set(key, { weekdays, startTime, duration: String(durationMin) });
  }
  return [...times.values()];
}

export function slotsOf({ times }) {
  return times.flatMap(({ weekdays, startTime, duration }) =>
    weekdays.map((weekday) => ({ weekday, startTime, durationMin: readWholeNumber(duration) })),
  );
}

/** `amount` is the activity's cost, written the way the phone's region types it. */
export function draftOf(activity, amount, today) {
  return {
    memberId: activity.memberId,
    name: activity.name,
    notes: activity.notes ?? '',
    startDate: activity.startDate,
    endDate: activity.endDate ?? null,
    times: activity.schedule.length > 0 ? groupSlots(activity.schedule) : [BLANK_TIME],
    everyWeeks: activity.everyWeeks ?? 1,
    amount,
    billingCycle: activity.billingCycle,
    // A price that changes on the day it was entered was most likely mistyped.
    correctPrice: toDay(new Date(activity.createdAt)) === today,
    nextBillingDate: activity.nextBillingDate ?? null,
    notice: activity.noticeDays ? String(activity.noticeDays) : '',
    reminderEnabled: activity.reminderEnabled,
    reminderLeadDays: activity.reminderLeadDays,
    reminderTime: activity.reminderTime,
  };
}

/** A copy starts today, unless its start date is what picks the weeks it runs in. */
export function copyDraft(draft, memberId, today) {
  return {
    ...draft,
    memberId,
    startDate: draft.everyWeeks > 1 ? draft.startDate : latest(draft.startDate, today),
    endDate: draft.endDate && draft.endDate >= today ? draft.endDate : null,
  };
}

/** The next days on which the draft's schedule would run, for showing which weeks it picks. */
export function nextDaysOf(draft, today, count) {
  const range = nextDays(7 * draft.everyWeeks * count, latest(today, draft.startDate));
  const days = occurrencesIn({ ...draft, schedule: slotsOf(draft) }, range).map(({ date }) => date);
  return [...new Set(days)].sort().slice(0, count);
}

/** Enough of an activity to work out its renewals while the rest of the form is unfinished. */
export function billingOf(draft) {
  const noticeDays = readWholeNumber(draft.notice);
  return { ...draft, noticeDays: noticeDays <= MAX_NOTICE_DAYS ? noticeDays : null };
}

/** The `fields` to save, or null with the `problems` keyed by the activity's field names. */
export function readDraft(draft, currencySymbol) {
  const { amount = 0, problem } = readAmount(draft.amount, currencySymbol);
  const schedule = slotsOf(draft);
  const checked = checkFields(activityFieldsSchema, {
    ...draft,
    notes: draft.notes.trim() || null,
    schedule,
    everyWeeks: schedule.length > 0 ? draft.everyWeeks : 1,
    costAmount: amount,
    noticeDays: draft.notice.trim() ? readWholeNumber(draft.notice) : null,
  });
  return problem
    ? { fields: null, problems: { ...checked.problems, costAmount: problem } }
    : checked;
}
