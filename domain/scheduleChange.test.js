import { aRecord, aSlot, aWeeklyActivity } from '../tests/builders';
import { Scenario, sessionOn } from '../tests/scenario';
import { recentAttendance } from './attendance';
import { clearSession } from './marks';

const WEDNESDAYS = { schedule: [aSlot({ weekday: 3 })] };
const HALF_PAST = { schedule: [aSlot({ startTime: '17:30' })] };
const tuesdays = (now, fields) => new Scenario(now, aWeeklyActivity(fields));

describe('three attended Thursdays, changed to Wednesdays on 22 Jan', () => {
  const changed = () =>
    new Scenario('2027-01-22', aWeeklyActivity({ schedule: [aSlot({ weekday: 4 })] }), {
      sessions: ['2027-01-07', '2027-01-14', '2027-01-21'].map((date) => aRecord(date)),
    }).edit(WEDNESDAYS);

  test('stay at 100%', () => {
    expect(changed().ask(recentAttendance)).toMatchObject({ attended: 3, rate: 1 });
  });

  test('can still be edited', () => {
    expect(changed().mark('2027-01-14', 'noSession').sessions()).toContain('01-14 17:00 noSession');
  });

  test('are missed, not gone, when cleared', () => {
    expect(
      changed()
        .do(clearSession, { session: sessionOn('2027-01-14') })
        .sessions(),
    ).toContain('01-14 17:00 missed');
  });

  test('are followed by Wednesdays', () => {
    expect(changed().sessions({ from: '2027-01-22', to: '2027-01-31' })).toEqual([
      '01-27 17:00 pending',
    ]);
  });
});

describe('a change today', () => {
  const attended = () => tuesdays('2027-01-05 17:10').mark('2027-01-05', 'attended');

  test('does not double a session that was attended', () => {
    expect(attended().edit(HALF_PAST).goTo('2027-01-06').sessions()).toEqual([
      '01-05 17:00 attended',
    ]);
  });

  test('does not double it when the time is changed twice', () => {
    expect(
      attended()
        .edit(HALF_PAST)
        .edit({ schedule: [aSlot({ startTime: '18:00' })] })
        .sessions(),
    ).toEqual(['01-05 17:00 attended']);
  });

  test('can add a second session to the day', () => {
    expect(
      attended()
        .edit({ schedule: [aSlot(), aSlot({ startTime: '19:00' })] })
        .sessions(),
    ).toEqual(['01-05 17:00 attended', '01-05 19:00 pending']);
  });

  test('keeps the evening session when the morning one is dropped', () => {
    const swimming = tuesdays('2027-01-05 12:00', {
      schedule: [aSlot({ startTime: '09:00' }), aSlot()],
    }).mark('2027-01-05', 'attended', '09:00');
    expect(swimming.edit({ schedule: [aSlot()] }).sessions()).toEqual([
      '01-05 09:00 attended',
      '01-05 17:00 pending',
    ]);
  });

  test('keeps a session that has ended but is still to be marked', () => {
    expect(
      tuesdays('2027-01-05 20:00')
        .edit({ schedule: [aSlot(), aSlot({ weekday: 4 })] })
        .sessions(),
    ).toEqual(['01-05 17:00 pending']);
  });

  test('makes no session earlier in a day that had none', () => {
    expect(tuesdays('2027-01-06 20:00').edit(WEDNESDAYS).sessions({ from: '2027-01-06' })).toEqual(
      [],
    );
  });

  test('keeps a future session cancelled when its time moves', () => {
    expect(
      tuesdays('2027-01-02')
        .mark('2027-01-05', 'noSession')
        .edit(HALF_PAST)
        .goTo('2027-01-06')
        .sessions(),
    ).toEqual(['01-05 17:00 noSession']);
  });
});

test('going from every second week to every week makes no past misses', () => {
  expect(tuesdays('2027-01-20', { everyWeeks: 2 }).edit({ everyWeeks: 1 }).sessions()).toEqual([
    '01-05 17:00 missed',
    '01-19 17:00 missed',
  ]);
});

test('moving to the other week of a fortnight makes no past misses', () => {
  expect(
    tuesdays('2027-01-20', { everyWeeks: 2 }).edit({ startDate: '2026-12-25' }).sessions(),
  ).toEqual(['01-05 17:00 missed', '01-19 17:00 missed']);
});

describe('correcting from the start', () => {
  const oneAttended = () => tuesdays('2027-01-22').mark('2027-01-12', 'attended');

  test('moves the automatic misses and keeps a person’s marks', () => {
    expect(oneAttended().edit(WEDNESDAYS, { correctSchedule: true }).sessions()).toEqual([
      '01-06 17:00 missed',
      '01-12 17:00 attended',
      '01-13 17:00 missed',
      '01-20 17:00 missed',
    ]);
  });

  test('makes no miss beside a session that was attended at the old time', () => {
    expect(oneAttended().edit(HALF_PAST, { correctSchedule: true }).sessions()).toEqual([
      '01-05 17:30 missed',
      '01-12 17:00 attended',
      '01-19 17:30 missed',
    ]);
  });

  test('goes back only as far as the mistaken schedule began', () => {
    const swimming = tuesdays('2027-01-08')
      .edit({ schedule: [aSlot({ weekday: 1 })] })
      .goTo('2027-01-15');
    expect(swimming.edit(WEDNESDAYS, { correctSchedule: true }).sessions()).toEqual([
      '01-05 17:00 missed',
      '01-13 17:00 missed',
    ]);
  });
});
