import { useNavigation } from '@react-navigation/native';
import { useAttempt } from './useAttempt';
import { useCore } from './useCore';

/** Gives `openForm(open)`. A lapsed plan leads to the Paywall before the typing, not after it. */
export function useOpenForm() {
  const { plan } = useCore();
  const attempt = useAttempt();
  return (open) =>
    attempt(() => {
      plan.requireActive();
      open();
    });
}

export function useOpenEditor() {
  const navigation = useNavigation();
  const openForm = useOpenForm();
  return (params = {}) => openForm(() => navigation.navigate('ActivityEditor', params));
}
