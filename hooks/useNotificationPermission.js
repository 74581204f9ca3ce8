import { useStore } from 'zustand';
import { useCore, useSettings } from './useCore';

/** granted, denied or undetermined. */
export function useNotificationPermission() {
  const permission = useStore(useCore().reminders.state, (state) => state.permission);
  const { notificationsAsked } = useSettings();
  // After one "no", Android answers as it does on a fresh install.
  if (permission === 'undetermined' && notificationsAsked) return 'denied';
  return permission ?? 'undetermined';
}
