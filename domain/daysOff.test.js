import { aRecord, aSlot, aWeeklyActivity, leo } from '../tests/builders';
import { Scenario } from '../tests/scenario';
import { isLowUse, recentAttendance } from './attendance';
import { addDaysOff, removeDaysOff } from './daysOff';
import { deleteMember } from './members';

const FIRST_WEEK = { from: '2027-01-04', to: '2027-01-10' };

function tuesdays(now) {
  const scenario = new Scenario(now, aWeeklyActivity());
  const piano = aWeeklyActivity({ id: 'piano' });
  return scenario.do((household) => ({
    ...household,
    members: [...household.members, leo],
    activities: [...household.activities, piano],
  }));
}

describe('days off over two of four automatic misses, beside two attended', () => {
  const swimming = () =>
    new Scenario('2027-01-22', aWeeklyActivity({ schedule: [aSlot(), aSlot({ weekday: 4 })] }), {
      sessions: [aRecord('2027-01-05'), aRecord('2027-01-07')],
    }).do(addDaysOff, { from: '2027-01-12', to: '2027-01-14' });

  test('give 50%', () => {
    expect(swimming().ask(recentAttendance).rate).toBe(0.5);
  });

  test('take it off low use', () => {
    expect(swimming().ask(isLowUse)).toBe(false);
  });
});

test.each([
  ['everyone', {}, 'noSession'],
  ['its member', { memberId: 'mia' }, 'noSession'],
  ['the activity', { activityId: 'swimming' }, 'noSession'],
  ['another member', { memberId: 'leo' }, 'missed'],
  ['the member’s other activity', { memberId: 'mia', activityId: 'piano' }, 'missed'],
])('days off for %s (%j) leave a session as %s', (_, scope, status) => {
  expect(
    tuesdays('2027-01-06')
      .do(addDaysOff, { ...FIRST_WEEK, ...scope })
      .sessions(),
  ).toEqual([`01-05 17:00 ${status}`]);
});

test.each(['attended', 'missed'])('a session that a person marked as %s stays so', (status) => {
  expect(
    tuesdays('2027-01-06').mark('2027-01-05', status).do(addDaysOff, FIRST_WEEK).sessions(),
  ).toEqual([`01-05 17:00 ${status}`]);
});

test('days off entered ahead still hold once they have passed', () => {
  expect(tuesdays('2027-01-01').do(addDaysOff, FIRST_WEEK).goTo('2027-01-11').sessions()).toEqual([
    '01-05 17:00 noSession',
  ]);
});

test('removing days off brings the misses back', () => {
  const swimming = tuesdays('2027-01-06').do(addDaysOff, FIRST_WEEK);
  expect(swimming.do(removeDaysOff, swimming.household.daysOff[0].id).sessions()).toEqual([
    '01-05 17:00 missed',
  ]);
});

test('an activity keeps its days off when it passes to another member', () => {
  const swimming = tuesdays('2027-01-06').do(addDaysOff, {
    ...FIRST_WEEK,
    memberId: 'mia',
    activityId: 'swimming',
  });
  expect(swimming.edit({ memberId: 'leo' }).do(deleteMember, 'mia').sessions()).toEqual([
    '01-05 17:00 noSession',
  ]);
});

test('a member’s days off go with the member', () => {
  expect(
    tuesdays('2027-01-06')
      .do(addDaysOff, { ...FIRST_WEEK, memberId: 'leo' })
      .do(deleteMember, 'leo').household.daysOff,
  ).toEqual([]);
});

test('a 501st range is refused', () => {
  const daysOff = Array.from({ length: 500 }, (_, index) => ({
    id: `range-${index}`,
    ...FIRST_WEEK,
  }));
  expect(() => new Scenario('2027-01-06', null, { daysOff }).do(addDaysOff, FIRST_WEEK)).toThrow(
    'daysOffLimit',
  );
});
