import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lastDays, toDay } from '../../../domain/days';
import { familySessionsIn } from '../../../domain/sessions';
import { useHousehold, useNow } from '../../../hooks/useCore';

// The header, the total, a decision card, the week switcher, today's heading and the tab bar.
const HEIGHT_AROUND_TODAY = 520;
const SESSION_ROW_HEIGHT = 68;

/** Whether a whole decision card would still leave all of today's sessions on the screen. */
export function useHasRoomForCard() {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const now = useNow();
  const sessionsToday = familySessionsIn(useHousehold(), lastDays(1, toDay(now)), now);
  const needed = HEIGHT_AROUND_TODAY + Math.max(1, sessionsToday.length) * SESSION_ROW_HEIGHT;
  return height - top - bottom >= needed * fontScale;
}
