import { aWeeklyActivity } from '../tests/builders';
import { Scenario } from '../tests/scenario';
import { deleteActivity, endActivity, pauseActivity, resumeActivity } from './activities';

const pausedOn6Jan = () =>
  new Scenario('2027-01-06', aWeeklyActivity()).do(pauseActivity, 'swimming');
const SINCE_THE_PAUSE = { from: '2027-01-06' };

test('a pause makes no sessions', () => {
  expect(pausedOn6Jan().goTo('2027-02-01').sessions(SINCE_THE_PAUSE)).toEqual([]);
});

test('resuming after the day’s session has ended makes no misses for the pause', () => {
  const swimming = pausedOn6Jan()
    .goTo('2027-02-02 18:30')
    .do(resumeActivity, 'swimming')
    .goTo('2027-02-09');
  expect(swimming.sessions(SINCE_THE_PAUSE)).toEqual(['02-09 17:00 pending']);
});

test('resuming during a session lets it be checked in', () => {
  const swimming = pausedOn6Jan().goTo('2027-02-02 17:10').do(resumeActivity, 'swimming');
  expect(swimming.sessions(SINCE_THE_PAUSE)).toEqual(['02-02 17:00 pending']);
});

test('ending sets the end date to today', () => {
  expect(
    new Scenario('2027-01-06', aWeeklyActivity()).do(endActivity, 'swimming').activity.endDate,
  ).toBe('2027-01-06');
});

test('ending never moves an end date that has passed', () => {
  expect(
    new Scenario('2027-02-01', aWeeklyActivity({ endDate: '2027-01-06' })).do(
      endActivity,
      'swimming',
    ).activity.endDate,
  ).toBe('2027-01-06');
});

test('deleting an activity takes its records with it', () => {
  expect(
    new Scenario('2027-01-06', aWeeklyActivity()).do(deleteActivity, 'swimming').household.sessions
      .size,
  ).toBe(0);
});

test('an activity that has not started cannot be ended', () => {
  expect(
    new Scenario('2026-12-20', aWeeklyActivity()).do(endActivity, 'swimming').activity.endDate,
  ).toBeUndefined();
});
