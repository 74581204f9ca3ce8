import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { findById } from '../domain/household';
import { useCore, useNow } from '../hooks/useCore';
import { useHasOpenSheet } from '../hooks/useLayers';
import { openRouteNames } from '../hooks/useOpenRoutes';

function useReminderTaps() {
  const navigation = useNavigation();
  const { services, store } = useCore();
  useEffect(
    () =>
      services.notifier.onOpened(({ activityId }) => {
        const { activities } = store.state.getState().household;
        if (findById(activities, activityId)) {
          navigation.navigate('ActivityDetail', { activityId, fromReminder: true });
        } else {
          navigation.navigate('Dashboard');
        }
      }),
    [navigation, services, store],
  );
}

/** Looks at the zone whenever the time is read. A restart waits while anything is being typed. */
function useZoneChanges() {
  const navigation = useNavigation();
  const { restartIfZoneChanged } = useCore();
  const now = useNow();
  const hasOpenSheet = useHasOpenSheet();
  useEffect(() => {
    const isEditing =
      hasOpenSheet || openRouteNames(navigation.getRootState()).includes('ActivityEditor');
    if (!isEditing) restartIfZoneChanged();
  }, [navigation, restartIfZoneChanged, now, hasOpenSheet]);
}

/** Answers the phone's events that depend on where the person is. Mount it after the navigator. */
export default function PhoneEvents() {
  useReminderTaps();
  useZoneChanges();
  return null;
}
