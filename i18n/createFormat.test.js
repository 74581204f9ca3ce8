import { aFormat } from '../tests/formats';

const inRegion = (tag, settings) => {
  const [language, regionCode] = tag.split('-');
  return aFormat({ language, regionCode, uses24HourClock: null }, settings);
};

test.each([
  ['en-GB', '£', '£1,200.50'],
  ['en-GB', 'CHF', 'CHF\u00a01,200.50'],
  ['de-DE', '€', '1.200,50\u00a0€'],
  ['fr-FR', '€', '1\u202f200,50\u00a0€'],
  ['es-MX', '$', '$1,200.50'],
])('in %s, an amount in %s is written %s', (tag, currencySymbol, text) => {
  expect(inRegion(tag, { currencySymbol }).money(120050)).toBe(text);
});

test.each([
  ['en-GB', '1200.50'],
  ['de-DE', '1200,50'],
])('in %s, the amount field holds %s with no grouping', (tag, text) => {
  expect(inRegion(tag).typedAmount(1200.5)).toBe(text);
});

test.each([
  ['en-GB', '1 Mar'],
  ['en-US', 'Mar 1'],
  ['de-DE', '1. März'],
  ['fr-FR', '1 mars'],
  ['es-ES', '1 mar'],
])('in %s, 1 March is written %s', (tag, text) => {
  expect(inRegion(tag).date('2027-03-01')).toBe(text);
});

test('a date in another year says which', () => {
  expect(aFormat().date('2028-02-29')).toBe('29 Feb 2028');
});

test.each([
  ['en-GB', '17:00'],
  ['en-US', '5:00 PM'],
])('when the phone does not say, %s writes the time as %s', (tag, text) => {
  expect(inRegion(tag).time('17:00')).toBe(text);
});

test('the phone’s own clock setting wins over its region', () => {
  expect(aFormat({ uses24HourClock: false }).time('17:00')).toBe('5:00 PM');
});

test('a rate of exactly half a percent rounds up', () => {
  expect(aFormat().percent(23, 40)).toBe('58%');
});

test('a hidden amount shows no digits', () => {
  expect(aFormat({}, { hideAmounts: true }).money(4000)).toBe('••••');
});
