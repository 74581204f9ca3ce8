import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PLACES, visit } from '../everyScreen';
import { button } from '../person';

const STATE_OF_ROLE = {
  tab: 'selected',
  menuitem: 'selected',
  radio: 'checked',
  checkbox: 'checked',
  switch: 'checked',
};

const isHost = (element) => typeof element.type === 'string';
const isField = (element) => element.type === 'TextInput';

function controlsOnScreen() {
  const controls = screen.root.findAll(
    (element) =>
      isHost(element) &&
      (element.props.onClick || isField(element)) &&
      !isHiddenFromAccessibility(element),
  );
  if (controls.length === 0) throw new Error('No controls were found');
  return controls;
}

function isDescribed(control) {
  const {
    accessibilityLabel,
    accessibilityRole,
    role = accessibilityRole,
    accessibilityState,
  } = control.props;
  const hasState =
    !STATE_OF_ROLE[role] || typeof accessibilityState[STATE_OF_ROLE[role]] === 'boolean';
  return accessibilityLabel && (role || isField(control)) && hasState;
}

/** The least height that the styles of a control, or of its parts, hold it to. */
function leastHeight(control) {
  const heights = control.findAll(isHost).map(({ props }) => {
    const {
      minHeight = 0,
      height = 0,
      lineHeight = 0,
      marginVertical = 0,
    } = StyleSheet.flatten(props.style) ?? {};
    return Math.max(minHeight, Number(height) || 0, lineHeight + 2 * marginVertical);
  });
  return Math.max(...heights);
}

const isBackdrop = ({ props }) => ['Dismiss', 'Close menu'].includes(props.accessibilityLabel);
const namesOf = (controls) =>
  controls.map(({ props }) => props.accessibilityLabel ?? props.testID ?? 'unnamed');

describe.each(PLACES)('on %s', (place) => {
  beforeEach(() => visit(place));

  test('every control has a role, a label and its state', () => {
    expect(namesOf(controlsOnScreen().filter((control) => !isDescribed(control)))).toEqual([]);
  });

  test('every target is 48 dp or more', () => {
    expect(
      namesOf(
        controlsOnScreen().filter((control) => !isBackdrop(control) && leastHeight(control) < 48),
      ),
    ).toEqual([]);
  });
});

test('a sheet hides the screen behind it from a screen reader', async () => {
  await visit('the member sheet');
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, a press starts %i animations', async (isReduced, count) => {
  useReducedMotion.mockReturnValue(isReduced);
  await visit('Dashboard');
  const timing = jest.spyOn(Animated, 'timing').mockClear();
  fireEvent(button('Next week'), 'pressIn');
  expect(timing).toHaveBeenCalledTimes(count);
});
