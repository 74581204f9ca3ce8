import { act, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createStandIns } from '../dev/createStandIns';
import { fromLists } from '../domain/household';
import { basicServices } from '../services/basicServices';
import { createClock } from '../services/clock';
import { createDisk } from '../store/createDisk';
import { at, completeLists } from './builders';

/** Lets every promise settle, and `ms` pass on the clock. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

async function launch(services) {
  render(<App services={services} />);
  await wait();
  // Once more, for what the first screen sets off as it appears.
  await wait();
}

/**
 * Mounts the whole app on the stand-ins at the time `now`, with permission granted, and waits for
 * it to start. With no `household` it is a fresh install. `prepare` is handed the services first.
 * Gives the services, and `relaunch`, which starts the app again on what was stored.
 */
export async function renderApp({ household, now = at('2027-01-10'), prepare } = {}) {
  jest.useFakeTimers({ now });
  const services = { ...basicServices, ...createStandIns(createClock()) };
  services.notifier.setPermission('granted');
  await services.storage.clear();
  if (household) await createDisk(services.storage).replace(fromLists(completeLists(household)));
  await prepare?.(services);
  await launch(services);

  async function relaunch() {
    screen.unmount();
    await launch(services);
  }
  return { ...services, relaunch };
}
