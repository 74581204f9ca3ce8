import { screen } from '@testing-library/react-native';
import { aMember, anActivity, leo } from '../builders';
import { button, openTab, openWith, tap } from '../person';

beforeEach(async () => {
  const activities = [
    anActivity({ costAmount: 90, billingCycle: 'quarterly', nextBillingDate: '2027-01-20' }),
    anActivity({
      id: 'judo',
      name: 'Judo',
      memberId: 'leo',
      costAmount: 15,
      nextBillingDate: '2027-02-01',
    }),
    anActivity({ id: 'comic', name: 'Comic', memberId: 'leo', costAmount: 5 }),
  ];
  await openWith({ members: [aMember(), leo], activities });
  await openTab('Spend');
});

test('each member has their share', () => {
  expect(screen.getByLabelText('Mia, £30.00, 60% of the total')).toBeOnTheScreen();
});

test('a quarterly 90 that falls due shows as 90.00', () => {
  expect(screen.getByLabelText('Swimming, £90.00, Wed 20 Jan · Mia')).toBeOnTheScreen();
});

test('the next 30 days have their sum', () => {
  expect(screen.getByRole('header', { name: 'Next 30 days, £105.00' })).toBeOnTheScreen();
});

test('a paid activity with no billing date is named', () => {
  expect(screen.getByText('Left out for having no billing date: Comic (Leo)')).toBeOnTheScreen();
});

test('a screen reader gets each month’s figures by member', () => {
  expect(button('April 2027, £105.00, Mia £90.00, Leo £15.00')).toBeOnTheScreen();
});

test('a tap on a month lists its charges', async () => {
  await tap(/^April 2027/);
  expect(screen.getByLabelText('Swimming, £90.00, Tue 20 Apr · Mia')).toBeOnTheScreen();
});

test('there is no Low use list when nothing is little used', () => {
  expect(screen.queryByText('Low use')).toBeNull();
});
