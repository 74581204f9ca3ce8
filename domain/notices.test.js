import { anActivity, aRecord, aRemindedActivity, aWeeklyActivity } from '../tests/builders';
import { Scenario } from '../tests/scenario';
import { endActivity, keepActivity, pauseActivity } from './activities';
import { needsDecision, noticesFor } from './notices';

const neverAttended = (fields) => aWeeklyActivity({ nextBillingDate: '2027-02-20', ...fields });
const unused = (now, fields) => new Scenario(now, neverAttended(fields));

describe('“Keep it?”', () => {
  test.each([
    ['2027-02-05', false],
    ['2027-02-06', true],
    ['2027-02-20', true],
    ['2027-02-21', false],
  ])('for a renewal on 20 Feb is asked on %s: %s', (now, isAsked) => {
    expect(unused(now).ask(needsDecision)).toBe(isAsked);
  });

  test.each([
    ['2027-01-26', false],
    ['2027-01-27', true],
    ['2027-02-11', false],
  ])('for a cancel-by day of 10 Feb is asked on %s: %s', (now, isAsked) => {
    expect(unused(now, { noticeDays: 10 }).ask(needsDecision)).toBe(isAsked);
  });

  test.each([
    ['that is free', { costAmount: 0 }],
    ['with no billing date', { nextBillingDate: null }],
  ])('is not asked of an activity %s', (_, fields) => {
    expect(unused('2027-02-10', fields).ask(needsDecision)).toBe(false);
  });

  test.each([
    ['30 days ago', [aRecord('2027-01-11', { visit: true })], true],
    ['29 days ago', [aRecord('2027-01-12', { visit: true })], false],
    ['never', [], false],
  ])('for a pass depends on its last visit, here %s', (_, sessions, isAsked) => {
    expect(
      new Scenario('2027-02-10', anActivity({ nextBillingDate: '2027-02-20' }), { sessions }).ask(
        needsDecision,
      ),
    ).toBe(isAsked);
  });

  test.each([
    ['Keep', keepActivity],
    ['Pause', pauseActivity],
    ['End', endActivity],
  ])('is settled by %s, even on the billing day', (_, decide) => {
    expect(unused('2027-02-20').do(decide, 'swimming').ask(needsDecision)).toBe(false);
  });

  test('is not asked of a class whose last month was all days off', () => {
    const daysOff = [{ id: 'break', from: '2027-01-06', to: '2027-02-28' }];
    const swimming = new Scenario('2027-02-10', neverAttended(), {
      sessions: [aRecord('2027-01-05')],
      daysOff,
    });
    expect(swimming.ask(needsDecision)).toBe(false);
  });

  test('is asked again for the renewal after the one that was kept', () => {
    expect(
      unused('2027-02-10').do(keepActivity, 'swimming').goTo('2027-03-10').ask(needsDecision),
    ).toBe(true);
  });
});

test('decisions lead the notices, the most pressing first, and none is repeated as a renewal', () => {
  const activities = [
    aRemindedActivity({ id: 'television', nextBillingDate: '2027-02-19' }),
    neverAttended({ id: 'judo', nextBillingDate: '2027-02-25' }),
    neverAttended({ reminderEnabled: true }),
  ];
  const { household, now } = new Scenario('2027-02-19', null, { activities });
  expect(noticesFor(household, now).map(({ kind, key }) => `${kind} ${key}`)).toEqual([
    'decision swimming',
    'decision judo',
    'renewal television',
    'catchUp catchUp',
  ]);
});
