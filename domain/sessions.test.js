import { aRecord, aSlot, aWeeklyActivity } from '../tests/builders';
import { Scenario } from '../tests/scenario';
import { nextSession, sessionHistory, sessionsAhead } from './sessions';

const tuesdays = (now, fields, lists) => new Scenario(now, aWeeklyActivity(fields), lists);
const datesOf = (sessions) => sessions.map(({ date }) => date);

test('sessions run from the start date to the end date, both included', () => {
  const swimming = tuesdays('2027-01-01', { startDate: '2027-01-12', endDate: '2027-01-19' });
  expect(swimming.sessions({ to: '2027-03-01' })).toEqual([
    '01-12 17:00 pending',
    '01-19 17:00 pending',
  ]);
});

test('a session is not stored until it is marked or missed', () => {
  expect(tuesdays('2027-01-05 23:59').records).toEqual([]);
});

test.each([1, 7])(
  'every second Tuesday from 22 Dec is 5 Jan, then 19 Jan, with week start %i',
  (weekStart) => {
    const swimming = tuesdays(
      '2026-12-23',
      { startDate: '2026-12-22', everyWeeks: 2 },
      { settings: { weekStart } },
    );
    expect(datesOf(swimming.ask(sessionsAhead, 2))).toEqual(['2027-01-05', '2027-01-19']);
  },
);

test('an activity stored as ended, with no end date, makes no sessions', () => {
  expect(tuesdays('2027-01-20', { status: 'ended' }).sessions()).toEqual([]);
});

describe('the next session', () => {
  test('is the one that is running', () => {
    expect(tuesdays('2027-01-05 17:59').ask(nextSession).date).toBe('2027-01-05');
  });

  test('is next week’s once today’s has ended', () => {
    expect(tuesdays('2027-01-05 18:00').ask(nextSession).date).toBe('2027-01-12');
  });

  test('is last night’s while that still runs', () => {
    const schedule = [aSlot({ startTime: '23:00', durationMin: 120 })];
    expect(tuesdays('2027-01-06 00:30', { schedule }).ask(nextSession).date).toBe('2027-01-05');
  });

  test('comes after months of days off', () => {
    const daysOff = [{ id: 'break', from: '2027-01-01', to: '2027-06-30' }];
    expect(tuesdays('2027-01-04', {}, { daysOff }).ask(nextSession).date).toBe('2027-07-06');
  });

  test('is none after the last one', () => {
    expect(tuesdays('2027-01-06', { endDate: '2027-01-11' }).ask(nextSession)).toBeNull();
  });
});

describe('the history', () => {
  test('starts with today’s session and goes back', () => {
    const { sessions } = tuesdays('2027-02-02').ask(sessionHistory, 3);
    expect(datesOf(sessions)).toEqual(['2027-02-02', '2027-01-26', '2027-01-19']);
  });

  test.each([
    [3, true],
    [4, false],
  ])('of four sessions, shown %i at a time, has more: %s', (count, hasMore) => {
    expect(tuesdays('2027-01-30').ask(sessionHistory, count).hasMore).toBe(hasMore);
  });

  test('stays after the activity has ended', () => {
    const swimming = tuesdays(
      '2027-03-01',
      { endDate: '2027-01-06' },
      { sessions: [aRecord('2027-01-05')] },
    );
    expect(datesOf(swimming.ask(sessionHistory, 10).sessions)).toEqual(['2027-01-05']);
  });
});
