import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lastDays, toDay } from '../../../domain/days';
import { familySessionsIn } from '../../../domain/sessions';
import { useHousehold, useNow } from '../../../hooks/useCore';

// The header, the total, the week switcher, today's heading and the tab bar.
const HEIGHT_AROUND_TODAY = 310;
const SESSION_ROW_HEIGHT = 68;
const USUAL_CARD_HEIGHT = 210;

/** Whether a whole decision card still leaves all of today's sessions on the screen. */
export function useRoomForCard() {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const now = useNow();
  // Long names and long languages make the card taller, so the guess gives way to a measurement.
  const [cardHeight, setCardHeight] = useState(USUAL_CARD_HEIGHT * fontScale);

  const rows = Math.max(1, familySessionsIn(useHousehold(), lastDays(1, toDay(now)), now).length);
  const room =
    height - top - bottom - (HEIGHT_AROUND_TODAY + rows * SESSION_ROW_HEIGHT) * fontScale;
  return {
    hasRoom: cardHeight <= room,
    onCardLayout: ({ nativeEvent }) => setCardHeight(nativeEvent.layout.height),
  };
}
