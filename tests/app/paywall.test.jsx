import { screen } from '@testing-library/react-native';
import { entitlements as productionEntitlements } from '../../services/entitlements';
import { aWeeklyActivity } from '../builders';
import { button, openTab, openWith, returnToApp, startActivity, tap } from '../person';
import { wait } from '../renderApp';

const SESSION = /^Swimming, Mia, Tuesday/;
const openDuringSession = (prepare) =>
  openWith({ activities: [aWeeklyActivity()] }, '2027-01-05 17:10', prepare);
const openLapsed = () => openDuringSession(({ entitlements }) => entitlements.setState('lapsed'));

test('a check-in while lapsed opens the Paywall and stores nothing', async () => {
  const { storage } = await openLapsed();
  await tap(SESSION);
  expect(screen.getByText('Your plan has lapsed')).toBeOnTheScreen();
  expect(await storage.getItem('sessions')).toBe('[]');
});

test('Add opens the Paywall before anything is typed', async () => {
  await openLapsed();
  await openTab('Add');
  expect(screen.getByText('Your plan has lapsed')).toBeOnTheScreen();
});

test('the chosen plan is the one that is bought', async () => {
  const { storage } = await openLapsed();
  await openTab('Add');
  await tap(/^Annual/, 'radio');
  await tap('Subscribe');
  expect(JSON.parse(await storage.getItem('entitlement'))).toMatchObject({
    active: true,
    productId: 'wewent.annual',
    checkedAt: new Date().toISOString(),
  });
});

test('a draft outlives a plan that lapses and is bought again', async () => {
  const { entitlements } = await openDuringSession();
  await startActivity('Judo');
  entitlements.setState('lapsed');
  await returnToApp();
  await tap('Save');
  await tap('Subscribe');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Judo');
});

test('restoring a purchase unlocks', async () => {
  const { entitlements } = await openLapsed();
  await tap(SESSION);
  entitlements.setState('active');
  await tap('Restore purchases');
  await tap(SESSION);
  expect(button(SESSION)).toHaveAccessibleName(/attended$/);
});

test.each([
  [{ state: 'refusing' }, /^The store refused/],
  [{ cancelsPurchase: true }, /^Cancelled/],
  [{ isReachable: false }, /^Couldn’t reach the store/],
])('with %j, a purchase leaves the plan lapsed and says why', async (behaviour, message) => {
  const { entitlements } = await openLapsed();
  await tap(SESSION);
  Object.assign(entitlements, behaviour);
  await tap('Subscribe');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Your plan has lapsed')).toBeOnTheScreen();
});

test('a slow store shows a spinner, and an error at 10 seconds', async () => {
  const { entitlements } = await openLapsed();
  entitlements.delayMs = 60_000;
  await tap(SESSION);
  await wait(9_999);
  expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
  await wait(1);
  expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
});

test('the plans load on a second try', async () => {
  const { entitlements } = await openLapsed();
  entitlements.isReachable = false;
  await tap(SESSION);
  entitlements.isReachable = true;
  await tap('Try again');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

describe('a production build', () => {
  const openProduction = () =>
    openDuringSession((services) =>
      Object.assign(services, { entitlements: productionEntitlements }),
    );

  test('is not locked a year after install', async () => {
    await openProduction();
    await returnToApp('2028-01-05');
    await tap(SESSION);
    expect(button(SESSION)).toHaveAccessibleName(/attended$/);
  });

  test('says that everything is included, as its status and on Restore purchases', async () => {
    await openProduction();
    await openTab('Settings');
    await tap('Restore purchases');
    expect(screen.getAllByText(/^Everything is included/)).toHaveLength(2);
  });
});
