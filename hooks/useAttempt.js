import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { Refusal } from '../domain/Refusal';
import { refusalSentence } from '../i18n/sentences';
import { useFormat } from './useFormat';
import { useShowToast } from './useLayers';

/**
 * Gives `attempt(work)`. If the work is refused it stops there and the person is told why, or is
 * taken to the Paywall when the plan has lapsed.
 */
export function useAttempt() {
  const navigation = useNavigation();
  const format = useFormat();
  const showToast = useShowToast();

  return useCallback(
    async (work) => {
      try {
        await work();
      } catch (error) {
        const refusal =
          error instanceof Refusal ? error : new Refusal('unexpected', { reason: error.message });
        Keyboard.dismiss();
        if (refusal.code === 'planLapsed') navigation.navigate('Paywall');
        else showToast({ text: refusalSentence(format, refusal) });
      }
    },
    [navigation, format, showToast],
  );
}
