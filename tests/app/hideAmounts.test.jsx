import { screen } from '@testing-library/react-native';
import { PLACES, visit } from '../everyScreen';
import { openTab, tap } from '../person';

const AMOUNT = /\d\.\d\d|£\d/;

const amountsOnScreen = () =>
  [
    screen.queryAllByText,
    screen.queryAllByLabelText,
    screen.queryAllByHintText,
    screen.queryAllByDisplayValue,
  ].flatMap((query) => query(AMOUNT, { includeHiddenElements: true }));

// The Paywall's prices are the store's, and must be seen before buying.
test.each(PLACES.filter((place) => place !== 'the Paywall'))(
  'no amount is shown or spoken on %s',
  async (place) => {
    await visit(place, { hideAmounts: true });
    expect(amountsOnScreen().length).toBe(0);
  },
);

test('a hidden amount survives a save, and shows again when the switch is turned off', async () => {
  await visit('the Activity Editor', { hideAmounts: true });
  await tap('Save');
  await openTab('Settings');
  await tap('Hide amounts', 'switch');
  await openTab('Spend');
  expect(screen.getByLabelText('Annualised total, £80.00')).toBeOnTheScreen();
});
