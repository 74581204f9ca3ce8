import { anActivity, aRecord, aWeeklyActivity } from '../tests/builders';
import { Scenario } from '../tests/scenario';
import { pauseActivity, resumeActivity } from './activities';
import { addDays } from './days';
import { addVisit, visitAt } from './marks';
import { saveActivity } from './saveActivity';
import { usageOf } from './usage';

const TODAY = '2027-06-29';
const daysAgo = (count) => addDays(TODAY, -count);
const visits = (count, lastDaysAgo = 0) =>
  Array.from({ length: count }, (_, index) => aRecord(daysAgo(lastDaysAgo + index)));
const pass = (now, fields, sessions) => new Scenario(now, anActivity(fields), { sessions });
const costToday = (scenario) => scenario.goTo(TODAY).ask(usageOf).centsPerSession;

test('40 a month over all 90 days, with 10 attended, is 12.00', () => {
  expect(costToday(pass(TODAY, {}, visits(10)))).toBe(1200);
});

test('40 a month on its 15th day, with 2 attended, is 10.00', () => {
  expect(costToday(pass(TODAY, { startDate: daysAgo(14) }, visits(2)))).toBe(1000);
});

test('there is no figure when the last session attended was 90 days ago', () => {
  expect(costToday(pass(TODAY, {}, visits(1, 90)))).toBeNull();
});

test('30 a month for 60 days and then 60 for 30, with 10 attended, is 12.00', () => {
  expect(
    costToday(pass(daysAgo(29), { costAmount: 30 }, visits(10)).edit({ costAmount: 60 })),
  ).toBe(1200);
});

test('the days of a past pause cost nothing', () => {
  const gym = pass(daysAgo(60), {}, visits(10))
    .do(pauseActivity, 'swimming')
    .goTo(daysAgo(30))
    .do(resumeActivity, 'swimming');
  expect(costToday(gym)).toBe(800);
});

test('the days of a pause that goes on cost nothing', () => {
  expect(costToday(pass(daysAgo(29), {}, visits(10, 30)).do(pauseActivity, 'swimming'))).toBe(800);
});

test('the days after the end date cost nothing', () => {
  expect(costToday(pass(TODAY, { endDate: daysAgo(30) }, visits(10, 30)))).toBe(800);
});

describe('an activity that started long before it was entered', () => {
  const old = { startDate: '2024-01-01', costAmount: 30 };

  test('costs only from today when it counts from today', () => {
    const swimming = new Scenario(`${TODAY} 17:00`).do(saveActivity, {
      fields: aWeeklyActivity(old),
      answers: { countFromToday: true },
    });
    expect(costToday(swimming.mark(TODAY, 'attended'))).toBe(100);
  });

  test('costs from its first visit when it is a pass', () => {
    const gym = new Scenario(TODAY).do(saveActivity, { fields: anActivity(old) });
    expect(
      costToday(gym.do(addVisit, { session: visitAt(gym.activity.id, daysAgo(9), '10:00') })),
    ).toBe(1000);
  });
});

test('a future start that is moved into the past costs from the day it counts from', () => {
  const swimming = new Scenario(
    daysAgo(5),
    aWeeklyActivity({ startDate: '2027-09-01', costAmount: 30 }),
  )
    .edit({ startDate: '2026-09-01' }, { countFromToday: true })
    .goTo(`${TODAY} 17:00`);
  expect(costToday(swimming.mark(TODAY, 'attended'))).toBe(600);
});
