import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const MINUTE_MS = 60_000;

const currentZone = () => getCalendars()[0].timeZone;

export function createClock() {
  const zoneAtLaunch = currentZone();
  return {
    now: () => new Date(),

    /** Calls back as each minute begins. Timers stop in the background. */
    onTick(listener) {
      let timer;
      function waitForNextMinute() {
        timer = setTimeout(
          () => {
            waitForNextMinute();
            listener();
          },
          MINUTE_MS - (Date.now() % MINUTE_MS),
        );
      }
      waitForNextMinute();
      return () => clearTimeout(timer);
    },

    hasZoneChanged: () => currentZone() !== zoneAtLaunch,
    restartApp: () => reloadAppAsync('The time zone changed'),
  };
}
