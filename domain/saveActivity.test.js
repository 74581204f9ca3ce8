import { MAX_ACTIVITIES } from '../constants/limits';
import { anActivity, aSlot, aWeeklyActivity } from '../tests/builders';
import { Scenario } from '../tests/scenario';
import { statusOn } from './activityStatus';
import { addDays } from './days';
import { questionBeforeSave, saveActivity } from './saveActivity';

const TODAY = '2027-01-22';
const startedWeeksAgo = (weeks, answers) => ({
  fields: aWeeklyActivity({ startDate: addDays(TODAY, -7 * weeks) }),
  answers,
});
const questionFor = ({ household, now }, save) => questionBeforeSave(household, save, now);

describe('a past start date', () => {
  test('makes past misses', () => {
    expect(new Scenario(TODAY).do(saveActivity, startedWeeksAgo(4)).records).toHaveLength(4);
  });

  test('asks nothing for ten misses', () => {
    expect(questionFor(new Scenario(TODAY), startedWeeksAgo(10))).toBeNull();
  });

  test('asks before making eleven', () => {
    expect(questionFor(new Scenario(TODAY), startedWeeksAgo(11))).toEqual({
      name: 'countFromToday',
      count: 11,
    });
  });

  test('makes none when counting from today', () => {
    expect(
      new Scenario(TODAY).do(saveActivity, startedWeeksAgo(156, { countFromToday: true })).records,
    ).toEqual([]);
  });

  test('in 1900 is refused', () => {
    expect(() =>
      new Scenario(TODAY).do(saveActivity, {
        fields: aWeeklyActivity({ startDate: '1900-01-01' }),
      }),
    ).toThrow('invalid');
  });
});

describe('a schedule change', () => {
  const wednesdays = { schedule: [aSlot({ weekday: 3 })] };

  test('offers a correction when the old schedule left automatic misses', () => {
    const swimming = new Scenario(TODAY, aWeeklyActivity());
    expect(questionFor(swimming, swimming.saveFor(wednesdays))).toEqual({
      name: 'correctSchedule',
      count: 3,
    });
  });

  test('asks nothing when every session was marked', () => {
    const swimming = new Scenario('2027-01-07', aWeeklyActivity()).mark('2027-01-05', 'missed');
    expect(questionFor(swimming, swimming.saveFor(wednesdays))).toBeNull();
  });

  test('asks nothing when only a duration changed', () => {
    const swimming = new Scenario(TODAY, aWeeklyActivity());
    expect(
      questionFor(swimming, swimming.saveFor({ schedule: [aSlot({ durationMin: 30 })] })),
    ).toBeNull();
  });
});

test('narrowing the dates drops the automatic misses outside them, and no marks', () => {
  const swimming = new Scenario('2027-01-28', aWeeklyActivity()).mark('2027-01-05', 'attended');
  expect(swimming.edit({ startDate: '2027-01-13', endDate: '2027-01-20' }).sessions()).toEqual([
    '01-05 17:00 attended',
    '01-19 17:00 missed',
  ]);
});

test.each([
  ['active', null],
  ['active', '2027-06-01'],
  ['ended', null],
])('an ended activity stored as %s is revived by the end date %s', (status, endDate) => {
  const swimming = new Scenario(TODAY, anActivity({ status, endDate: '2027-01-10' })).edit({
    endDate,
  });
  expect(statusOn(swimming.activity, TODAY)).toBe('active');
});

test('reviving from today leaves the gap out of the cost', () => {
  const swimming = new Scenario('2027-09-01', aWeeklyActivity({ endDate: '2027-03-31' })).edit(
    { endDate: null },
    { countFromToday: true },
  );
  expect(swimming.activity.pastPauses).toEqual([{ from: '2027-04-01', to: '2027-08-31' }]);
});

test('an activity for a member who is gone is refused', () => {
  expect(() =>
    new Scenario(TODAY).do(saveActivity, { fields: anActivity({ memberId: 'leo' }) }),
  ).toThrow('gone');
});

test('one activity more than the limit is refused', () => {
  const activities = Array.from({ length: MAX_ACTIVITIES }, (_, index) =>
    anActivity({ id: `activity-${index}` }),
  );
  expect(() =>
    new Scenario(TODAY, null, { activities }).do(saveActivity, { fields: anActivity() }),
  ).toThrow('activityLimit');
});
