import { anActivity, anAutoMiss, aRecord, aSlot, aWeeklyActivity } from '../tests/builders';
import { Scenario } from '../tests/scenario';
import { isLowUse, recentAttendance, sessionsToCatchUp, weeklyAttendance } from './attendance';
import { addDays } from './days';

const NOW = '2027-02-03';

/** A weekly activity whose only sessions are these records. */
const withHistory = (sessions, fields) =>
  new Scenario(NOW, aWeeklyActivity({ sessionsFrom: `${NOW}T00:00`, ...fields }), { sessions });

const attending = (attended, total) =>
  Array.from({ length: total }, (_, index) =>
    (index < attended ? aRecord : anAutoMiss)(addDays('2027-01-10', index)),
  );

test('on 3 Feb the rate takes in 5 Jan but not 4 Jan', () => {
  expect(
    withHistory([anAutoMiss('2027-01-04'), aRecord('2027-01-05')]).ask(recentAttendance),
  ).toMatchObject({ total: 1, rate: 1 });
});

test('a pending session counts for nothing', () => {
  expect(
    withHistory([], { schedule: [aSlot({ weekday: 3 })] }).ask(recentAttendance).rate,
  ).toBeNull();
});

test('no session counts in no rate', () => {
  const sessions = [aRecord('2027-01-12'), aRecord('2027-01-19', { status: 'noSession' })];
  expect(withHistory(sessions).ask(recentAttendance).rate).toBe(1);
});

test('only automatic misses are unconfirmed', () => {
  const sessions = [anAutoMiss('2027-01-12'), aRecord('2027-01-19', { status: 'missed' })];
  expect(withHistory(sessions).ask(recentAttendance)).toMatchObject({ missed: 2, unconfirmed: 1 });
});

test('a make-up visit raises the rate', () => {
  expect(
    withHistory([anAutoMiss('2027-01-12'), aRecord('2027-01-14', { visit: true })]).ask(
      recentAttendance,
    ).rate,
  ).toBe(0.5);
});

test('an activity with no schedule has visits but no rate', () => {
  const pass = new Scenario(NOW, anActivity(), {
    sessions: [aRecord('2027-01-14', { visit: true })],
  });
  expect(pass.ask(recentAttendance)).toMatchObject({ attended: 1, rate: null });
});

test.each([
  [2, 4, false],
  [1, 3, true],
  [0, 2, false],
  [0, 3, true],
])('%i of %i is low use: %s', (attended, total, expected) => {
  expect(withHistory(attending(attended, total)).ask(isLowUse)).toBe(expected);
});

test.each([
  ['paused', { status: 'paused' }],
  ['ended', { endDate: '2027-02-02' }],
])('a %s activity is never low use', (_, fields) => {
  expect(withHistory(attending(0, 4), fields).ask(isLowUse)).toBe(false);
});

test('catching up lists the automatic misses of the last 14 days, newest first', () => {
  const automatic = ['2027-01-20', '2027-01-21', '2027-02-02'].map((date) => anAutoMiss(date));
  const { household, now } = withHistory([
    ...automatic,
    aRecord('2027-01-26', { status: 'missed' }),
  ]);
  expect(sessionsToCatchUp(household, now).map(({ date }) => date)).toEqual([
    '2027-02-02',
    '2027-01-21',
  ]);
});

test('the twelve weeks end with this one', () => {
  const weeks = withHistory([
    aRecord('2026-11-15'),
    aRecord('2026-11-16'),
    anAutoMiss('2027-01-31'),
    aRecord('2027-02-01'),
    aRecord('2027-02-02'),
  ]).ask(weeklyAttendance);
  expect(weeks.map(({ total }) => total)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2]);
});
