import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Steps back from a screen with nothing left to show, such as one whose record was deleted. It
 * waits until the screen is in front, so "back" from a later screen passes straight over it.
 */
export function useLeaveWhen(hasNothingToShow) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (hasNothingToShow && isFocused) navigation.goBack();
  }, [hasNothingToShow, isFocused, navigation]);
}
