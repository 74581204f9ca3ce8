import { anActivity } from '../tests/builders';
import { chargesByMonth, chargesSoon, totalOf, undatedActivities } from './charges';

const TODAY = '2027-01-10';
const billed = (nextBillingDate, fields) => anActivity({ nextBillingDate, ...fields });
const datesSoon = (...activities) => chargesSoon(activities, TODAY).map(({ date }) => date);

test('a quarterly 90 that falls due is charged as 90', () => {
  expect(
    totalOf(
      chargesSoon([billed('2027-01-20', { costAmount: 90, billingCycle: 'quarterly' })], TODAY),
    ),
  ).toBe(9000);
});

test('the next 30 days are today and the 29 after, soonest first', () => {
  const annual = ['2027-02-09', '2027-02-08', '2027-01-10', '2027-01-09'].map((day) =>
    billed(day, { billingCycle: 'annual' }),
  );
  expect(datesSoon(...annual)).toEqual(['2027-01-10', '2027-02-08']);
});

test('a weekly bill is charged every week', () => {
  expect(datesSoon(billed('2027-01-15', { billingCycle: 'weekly' }))).toEqual([
    '2027-01-15',
    '2027-01-22',
    '2027-01-29',
    '2027-02-05',
  ]);
});

test.each([
  ['free', { costAmount: 0 }],
  ['paused', { status: 'paused' }],
  ['ending first', { endDate: '2027-01-19' }],
])('an activity that is %s is not charged', (_, fields) => {
  expect(datesSoon(billed('2027-01-20', fields))).toEqual([]);
});

test('a yearly bill makes its own month dear, and charges already made are left out', () => {
  const activities = [
    billed('2027-01-05'),
    billed('2027-09-30', { costAmount: 300, billingCycle: 'annual' }),
  ];
  const totals = chargesByMonth(activities, TODAY).map(({ charges }) => totalOf(charges) / 100);
  expect(totals).toEqual([0, 40, 40, 40, 40, 40, 40, 40, 340, 40, 40, 40]);
});

test('only a paid, active activity is named for having no billing date', () => {
  const undated = anActivity();
  const others = [
    anActivity({ costAmount: 0 }),
    anActivity({ status: 'paused' }),
    billed('2027-01-20'),
  ];
  expect(undatedActivities([undated, ...others], TODAY)).toEqual([undated]);
});
