import { useState } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { size } from '../constants/theme';
import { usePressScale } from '../hooks/usePressScale';

const ScalablePressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control that Paper does not supply. `label` is what a screen reader says. */
export default function Touchable({ label, role = 'button', state, style, ...props }) {
  const { pressStyle, pressHandlers } = usePressScale();
  // Dimming also shows a press to someone who has turned motion off.
  const [isPressed, setIsPressed] = useState(false);

  return (
    <ScalablePressable
      accessibilityRole={role}
      accessibilityLabel={label}
      accessibilityState={state}
      onPressIn={() => {
        setIsPressed(true);
        pressHandlers.onPressIn();
      }}
      onPressOut={() => {
        setIsPressed(false);
        pressHandlers.onPressOut();
      }}
      style={[styles.target, style, pressStyle, isPressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.7 },
});
