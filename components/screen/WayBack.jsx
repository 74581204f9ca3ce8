import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { EDGE_SWIPE_WIDTH } from '../../constants/tabs';

const SWIPE_BACK_DISTANCE = 64;

/** Sends Android's back and a swipe from the left edge to `onBack`, which the drawer would not. */
export default function WayBack({ onBack, children }) {
  const isFocused = useIsFocused();

  // Subscribing only on focus leaves a sheet, which subscribes later, first in line.
  const onAndroidBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onAndroidBack());
    return () => subscription.remove();
  }, [isFocused]);

  const edgeSwipe = Gesture.Pan()
    .withTestId('edge-swipe')
    .runOnJS(true)
    .hitSlop({ left: 0, width: EDGE_SWIPE_WIDTH })
    .activeOffsetX(16)
    .failOffsetY([-24, 24])
    .onEnd(({ translationX }, wasCompleted) => {
      if (wasCompleted && translationX > SWIPE_BACK_DISTANCE) onBack();
    });

  return <GestureDetector gesture={edgeSwipe}>{children}</GestureDetector>;
}
