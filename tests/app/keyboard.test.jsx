import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { visit } from '../everyScreen';
import { button } from '../person';
import { wait } from '../renderApp';

const layout = (height) => ({
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
});

async function moveKeyboard(way) {
  const events =
    Platform.OS === 'ios' ? [`keyboardWill${way}`, `keyboardDid${way}`] : [`keyboardDid${way}`];
  act(() =>
    events.forEach((name) =>
      DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 544, height: 300 } }),
    ),
  );
  await wait();
}

function nearest(type, element) {
  return element.type === type ? element : nearest(type, element.parent);
}

afterEach(() => moveKeyboard('Hide'));

describe.each(['a new activity', 'the member sheet'])('on %s', (place) => {
  test('Save is lifted above the keyboard', async () => {
    await visit(place);
    const lifted = nearest(KeyboardAvoidingView, button('Save')).find(
      ({ type }) => type === 'View',
    );
    await act(() => lifted.props.onLayout(layout(844)));
    await moveKeyboard('Show');
    expect(lifted).toHaveStyle({ paddingBottom: 300 });
  });

  test('a focused field that the keyboard would cover is scrolled into view', async () => {
    await visit(place);
    const farDown = { measureLayout: (content, report) => report(0, 400, 390, 52) };
    const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(farDown);
    fireEvent(nearest(ScrollView, screen.getByLabelText('Name')), 'layout', layout(300));
    await moveKeyboard('Show');
    focus.mockRestore();
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 360 });
  });
});

test('a sheet is no taller than the room that the keyboard leaves', async () => {
  await visit('the member sheet');
  fireEvent(screen.getByTestId('modal'), 'layout', layout(300));
  expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: 284 });
});
