// Holds the date rules to an independent implementation, which walks the calendar with Temporal.
import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { anActivity, aRemindedActivity, aSlot } from '../tests/builders';
import { renewalFrom } from './billing';
import { nextReminder } from './reminders';
import { isOver, occurrencesIn } from './schedule';

const STEPS = {
  monthly: ['months', 1],
  quarterly: ['months', 3],
  semiannual: ['months', 6],
  annual: ['years', 1],
  weekly: ['weeks', 1],
  fourWeekly: ['weeks', 4],
  fourMonthly: ['months', 4],
};

const anyDay = fc
  .noBias(fc.integer({ min: 0, max: 1200 }))
  .map((days) => Temporal.PlainDate.from('2026-01-01').add({ days }));
const day = fc.oneof(
  anyDay,
  anyDay.map((date) => date.with({ day: 31 })),
);
const time = fc.integer({ min: 0, max: 47 }).map((halves) =>
  new Temporal.PlainTime()
    .add({ minutes: halves * 30 })
    .toString()
    .slice(0, 5),
);
const cycle = fc.constantFrom(...Object.keys(STEPS));

const instantOf = (date, plainTime) =>
  date.toZonedDateTime({ timeZone: process.env.TZ, plainTime }).epochMilliseconds;

function firstRenewalWhere(anchor, billingCycle, isWanted) {
  const [unit, size] = STEPS[billingCycle];
  for (let count = 0; ; count += 1) {
    const renewal = anchor.add({ [unit]: size * count });
    if (isWanted(renewal)) return renewal;
  }
}

test('billing dates agree with Temporal', () => {
  fc.assert(
    fc.property(day, day, cycle, (anchor, today, billingCycle) => {
      const expected = firstRenewalWhere(
        anchor,
        billingCycle,
        (date) => Temporal.PlainDate.compare(date, today) >= 0,
      );
      expect(
        renewalFrom(anActivity({ nextBillingDate: String(anchor), billingCycle }), String(today)),
      ).toBe(String(expected));
    }),
  );
});

test('reminder times agree with Temporal', () => {
  const options = fc.record({
    billingCycle: cycle,
    reminderLeadDays: fc.constantFrom(0, 1, 2, 3, 7),
    reminderTime: time,
    noticeDays: fc.integer({ min: 0, max: 365 }),
  });
  fc.assert(
    fc.property(day, day, time, options, (anchor, today, timeNow, fields) => {
      const now = instantOf(today, timeNow);
      const triggerOf = (renewal) =>
        instantOf(
          renewal.subtract({ days: fields.noticeDays + fields.reminderLeadDays }),
          fields.reminderTime,
        );
      const renewal = firstRenewalWhere(
        anchor,
        fields.billingCycle,
        (date) => triggerOf(date) > now,
      );
      const activity = aRemindedActivity({ nextBillingDate: String(anchor), ...fields });
      expect(nextReminder(activity, new Date(now)).fireAt).toEqual(new Date(triggerOf(renewal)));
    }),
  );
});

test('session dates agree with Temporal', () => {
  const offset = fc.integer({ min: 0, max: 120 });
  fc.assert(
    fc.property(
      day,
      offset,
      offset,
      fc.integer({ min: 1, max: 7 }),
      fc.integer({ min: 1, max: 4 }),
      (start, length, skipped, weekday, everyWeeks) => {
        const days = Array.from({ length: length + 1 }, (_, index) => start.add({ days: index }));
        const range = {
          from: String(start.add({ days: skipped - 30 })),
          to: String(start.add({ days: skipped + 30 })),
        };
        const expected = days
          .filter(({ dayOfWeek }) => dayOfWeek === weekday)
          .filter((_, index) => index % everyWeeks === 0)
          .map(String)
          .filter((date) => date >= range.from && date <= range.to);
        const activity = anActivity({
          startDate: String(start),
          endDate: String(days.at(-1)),
          schedule: [aSlot({ weekday })],
          everyWeeks,
        });
        expect(occurrencesIn(activity, range).map(({ date }) => date)).toEqual(expected);
      },
    ),
  );
});

test('the instant at which a session is over agrees with Temporal', () => {
  fc.assert(
    fc.property(day, time, fc.integer({ min: 5, max: 600 }), (date, startTime, durationMin) => {
      const overAt = Math.max(
        instantOf(date, startTime) + durationMin * 60_000,
        instantOf(date.add({ days: 1 })),
      );
      const activity = anActivity({
        schedule: [{ weekday: date.dayOfWeek, startTime, durationMin }],
      });
      const isOverAt = (now) => isOver(activity, { date: String(date), startTime }, new Date(now));
      expect([isOverAt(overAt - 1), isOverAt(overAt)]).toEqual([false, true]);
    }),
  );
});
