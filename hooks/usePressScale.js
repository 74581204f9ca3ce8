import { useState } from 'react';
import { Animated } from 'react-native';
import { useTheme } from 'react-native-paper';

const PRESSED_SCALE = 0.97;
const PRESS_MS = 100;

/** Shrinks a control while it is pressed, unless the phone asks for reduced motion. */
export function usePressScale() {
  const reducesMotion = useTheme().animation.scale === 0;
  const [scale] = useState(() => new Animated.Value(1));

  function animateTo(toValue) {
    if (reducesMotion) return;
    Animated.timing(scale, { toValue, duration: PRESS_MS, useNativeDriver: true }).start();
  }

  return {
    pressStyle: { transform: [{ scale }] },
    pressHandlers: { onPressIn: () => animateTo(PRESSED_SCALE), onPressOut: () => animateTo(1) },
  };
}
