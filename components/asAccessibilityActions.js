/** Props that offer a screen reader the `choices` behind a swipe or a long press. */
export function asAccessibilityActions(choices) {
  return {
    // iOS speaks an action's name, so the name is its label too.
    accessibilityActions: choices.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      choices.find(({ label }) => label === nativeEvent.actionName)?.onChoose(),
  };
}
