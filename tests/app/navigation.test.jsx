import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { anActivity } from '../builders';
import {
  openActivity,
  openMember,
  openTab,
  openWith,
  returnToApp,
  startActivity,
  tap,
} from '../person';
import { wait } from '../renderApp';

const title = () => screen.getAllByRole('header')[0].props.children;
let backHandlers;

beforeEach(() => {
  backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((name, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

/** As Android does: the newest handler first, until one takes it. */
async function pressAndroidBack() {
  await act(async () => [...backHandlers].findLast((handler) => handler()));
  return title();
}

async function swipeFromEdge() {
  act(() =>
    fireGestureHandler(getByGestureTestId('edge-swipe'), [
      { translationX: 0 },
      { translationX: 120 },
    ]),
  );
  await wait();
}

test('Android’s back closes the sheet, then the screen', async () => {
  await openWith();
  await openMember();
  await tap('Edit member');
  expect([await pressAndroidBack(), await pressAndroidBack()]).toEqual(['Mia', 'Members']);
});

test('back retraces a screen that was visited twice', async () => {
  await openWith({ activities: [anActivity()] });
  await openActivity();
  await openTab('Members');
  expect([await pressAndroidBack(), await pressAndroidBack(), await pressAndroidBack()]).toEqual([
    'Swimming',
    'Mia',
    'Members',
  ]);
});

test('an edge swipe goes back from an inner screen', async () => {
  await openWith();
  await openMember();
  await swipeFromEdge();
  expect(title()).toBe('Members');
});

test.each([
  ['the back button', () => tap('Back')],
  ['Android’s back', pressAndroidBack],
  ['an edge swipe', swipeFromEdge],
])('leaving a changed form by %s asks first', async (_, leave) => {
  await openWith();
  await startActivity();
  await leave();
  expect(title()).toBe('Discard changes?');
});

test('an unchanged form is left without a question', async () => {
  await openWith();
  await openTab('Add');
  await tap('Back');
  expect(title()).toBe('Dashboard');
});

test('the drawer leads to each member', async () => {
  await openWith();
  await tap('Open menu');
  await tap('Mia', 'menuitem');
  expect(title()).toBe('Mia');
});

test('the drawer marks the current place', async () => {
  await openWith();
  await openTab('Spend');
  await tap('Open menu');
  expect(screen.getByRole('menuitem', { selected: true })).toHaveAccessibleName('Spend');
});

describe('after a change of time zone', () => {
  async function openRestartable() {
    const restartApp = jest.fn();
    await openWith({}, '2027-01-10', ({ clock }) => Object.assign(clock, { restartApp }));
    return restartApp;
  }

  function landInLosAngeles() {
    getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles', uses24hourClock: true }]);
    return returnToApp();
  }

  test('the app restarts, to read the new zone', async () => {
    const restartApp = await openRestartable();
    await landInLosAngeles();
    expect(restartApp).toHaveBeenCalledTimes(1);
  });

  test('the restart waits while a form lies under the Paywall', async () => {
    const restartApp = jest.fn();
    const { entitlements } = await openWith({}, '2027-01-10', ({ clock }) =>
      Object.assign(clock, { restartApp }),
    );
    await startActivity();
    entitlements.setState('lapsed');
    await returnToApp();
    await tap('Save');
    await landInLosAngeles();
    expect(restartApp).not.toHaveBeenCalled();
  });

  test('the restart waits while a form is open', async () => {
    const restartApp = await openRestartable();
    await startActivity();
    await landInLosAngeles();
    expect(restartApp).not.toHaveBeenCalled();
  });
});
