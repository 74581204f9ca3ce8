import { readAmount, readWholeNumber } from './typedNumbers';

test.each([
  ['12,50', 12.5],
  ['12.5', 12.5],
  [' 12.50 ', 12.5],
  ['£12.50', 12.5],
  ['12,50 €', 12.5],
  ['CHF 12.50', 12.5],
  ['١٢٫٥٠', 12.5],
  ['۱۲٫۵', 12.5],
  ['１２．５０', 12.5],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
  ['1\u202f200,50', 1200.5],
  ['1’200.50', 1200.5],
  ['1 200', 1200],
  ['1,00,000', 100000],
  ['12,-', 12],
  ['12.', 12],
  ['.5', 0.5],
  ['0', 0],
  ['100000', 100000],
])('"%s" is read as %d', (typed, amount) => {
  expect(readAmount(typed)).toEqual({ amount });
});

test.each(['kr 99', '99 kr'])('the household’s own symbol is passed over in "%s"', (typed) => {
  expect(readAmount(typed, 'kr')).toEqual({ amount: 99 });
});

test.each([
  ['1,200', 'amountUnclear'],
  ['12.345', 'amountUnclear'],
  ['0.125', 'amountDecimals'],
  ['1,200.505', 'amountDecimals'],
  ['1e3', 'amountNotANumber'],
  ['50p', 'amountNotANumber'],
  ['12 50', 'amountNotANumber'],
  ['1.2.3', 'amountNotANumber'],
  ['.', 'amountNotANumber'],
  ['-5', 'amountNegative'],
  ['-£5', 'amountNegative'],
  ['100000.01', 'amountTooLarge'],
  ['', 'amountRequired'],
  ['  ', 'amountRequired'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(readAmount(typed)).toEqual({ problem });
});

test.each([
  [' 45 ', 45],
  ['٤٥', 45],
  ['4.5', NaN],
  ['', NaN],
])('"%s" as a whole number is %d', (typed, number) => {
  expect(readWholeNumber(typed)).toBe(number);
});
