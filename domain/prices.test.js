import { anActivity } from '../tests/builders';
import { Scenario } from '../tests/scenario';

const at40 = (now = '2027-02-01') => new Scenario(now, anActivity());
const OLD_PRICE = { costAmount: 40, billingCycle: 'monthly', until: '2027-01-31' };

test.each([{ costAmount: 50 }, { billingCycle: 'annual' }])(
  'changing to %j keeps the old price until yesterday',
  (change) => {
    expect(at40().edit(change).activity.pastPrices).toEqual([OLD_PRICE]);
  },
);

test('an edit that leaves the price alone adds no history', () => {
  expect(at40().edit({ name: 'Diving' }).activity.pastPrices).toBeUndefined();
});

test('a correction leaves no history', () => {
  expect(
    at40().edit({ costAmount: 4 }, { correctPrice: true }).activity.pastPrices,
  ).toBeUndefined();
});

test('a price that is changed again the same day leaves no trace', () => {
  expect(at40().edit({ costAmount: 500 }).edit({ costAmount: 50 }).activity.pastPrices).toEqual([
    OLD_PRICE,
  ]);
});

test('a change that is corrected back never happened', () => {
  const swimming = at40()
    .edit({ costAmount: 500 })
    .goTo('2027-02-10')
    .edit({ costAmount: 40 }, { correctPrice: true });
  expect(swimming.activity.pastPrices).toEqual([]);
});

test('a price changed on the start date has no past', () => {
  expect(at40('2027-01-01').edit({ costAmount: 50 }).activity.pastPrices).toBeUndefined();
});
