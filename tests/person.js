// What a person does with the app. Controls are found as a screen reader finds them.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { aMember, at } from './builders';
import { renderApp, wait } from './renderApp';
import { androidDialog } from './setup/androidDialog';

/** Opens the app on a household whose one member is Mia, unless `members` says otherwise. */
export const openWith = (lists, now = '2027-01-10', prepare = undefined) =>
  renderApp({ household: { members: [aMember()], ...lists }, now: at(now), prepare });

export const button = (name) => screen.getByRole('button', { name });

async function fire(element, ...event) {
  fireEvent(element, ...event);
  await wait();
}

export const tap = (name, role = 'button') => fire(screen.getByRole(role, { name }), 'press');
export const hold = (name) => fire(button(name), 'longPress');
export const type = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);
export const openTab = (name) => tap(name, 'tab');

export const runAccessibilityAction = (name, actionName) =>
  fire(button(name), 'accessibilityAction', { nativeEvent: { actionName } });

/** Picks a day or a time, as `at` reads it, in the platform's own picker. */
export async function pick(name, when) {
  const timestamp = at(when).getTime();
  if (Platform.OS === 'android') {
    androidDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp, utcOffset: 0 });
    return tap(name);
  }
  await tap(name);
  await fire(screen.getByTestId('date-picker'), 'change', {
    nativeEvent: { timestamp, utcOffset: 0 },
  });
  await tap('Done');
}

export async function openMember(name = 'Mia') {
  await openTab('Members');
  await tap(new RegExp(`^${name},`));
}

export async function openActivity(name = 'Swimming', member = undefined) {
  await openMember(member);
  await tap(new RegExp(`^${name},`));
}

export async function openEditor() {
  await openActivity();
  await tap('Edit activity');
}

export async function startActivity(name = 'Swimming', amount = '40') {
  await openTab('Add');
  await type('Name', name);
  await type('Cost (£)', amount);
}

export async function returnToApp(now) {
  if (now) jest.setSystemTime(at(now));
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  act(() => listener('active'));
  await wait();
}

/** Makes the next write to storage fail. */
export const failNextWrite = ({ storage }) =>
  storage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
