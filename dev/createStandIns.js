import { createMovableClock } from './createMovableClock';
import { FakeEntitlements } from './FakeEntitlements';
import { FakeFiles } from './FakeFiles';
import { FakeNotifier } from './FakeNotifier';

/** The stand-ins of a fresh install, all on one clock that can be moved. */
export function createStandIns(baseClock) {
  const clock = createMovableClock(baseClock);
  return {
    clock,
    notifier: new FakeNotifier({ clock }),
    entitlements: new FakeEntitlements({ clock }),
    files: new FakeFiles({ clock }),
  };
}
