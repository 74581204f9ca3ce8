import { add } from 'date-fns/add';
import { toBackupText } from '../../domain/backupFile';
import { fromLists } from '../../domain/household';
import { createDisk } from '../../store/createDisk';
import { extremeFamily } from '../samples/extremeFamily';
import { sampleFamily } from '../samples/sampleFamily';

/** The panel's rows of buttons. Those that the app reads only at launch end in `relaunch`. */
export function controlsFor({ storage, files, clock, notifier, entitlements }, relaunch) {
  const disk = createDisk(storage);
  const thenRelaunch = (work) => async () => {
    await work();
    relaunch();
  };
  const load = (family) =>
    thenRelaunch(async () => {
      await files.clearCache();
      await disk.replace(fromLists(family(clock.now())));
    });
  const empty = thenRelaunch(async () => {
    await files.clearCache();
    await disk.removeHousehold();
    await disk.removeLeftovers();
  });
  const setting = (target, key, value, label = value) => ({
    label,
    isOn: target[key] === value,
    run: thenRelaunch(() => Object.assign(target, { [key]: value })),
  });
  const moveBy = (label, duration) => ({
    label,
    run: () => notifier.advanceTo(add(clock.now(), duration)),
  });
  const offer = (label, getText) => ({
    label,
    run: () => Object.assign(files, { nextPick: getText() }),
  });

  return {
    Data: [
      { label: 'sample family', run: load(sampleFamily) },
      { label: 'extremes', run: load(extremeFamily) },
      { label: 'corrupt', run: thenRelaunch(() => storage.setItem('members', '{')) },
      { label: 'fresh install', run: empty },
    ],
    Plan: ['trial', 'active', 'lapsed', 'refusing'].map((state) =>
      setting(entitlements, 'state', state),
    ),
    Store: [
      setting(entitlements, 'delayMs', 0, 'quick'),
      setting(entitlements, 'delayMs', 15_000, 'slow'),
      setting(entitlements, 'isReachable', true, 'online'),
      setting(entitlements, 'isReachable', false, 'unreachable'),
    ],
    Permission: ['undetermined', 'granted', 'denied'].map((answer) =>
      setting(notifier, 'permission', answer),
    ),
    Clock: [
      moveBy('+1 hour', { hours: 1 }),
      moveBy('+1 day', { days: 1 }),
      moveBy('+1 week', { weeks: 1 }),
      { label: 'real time', run: thenRelaunch(() => clock.set(new Date())) },
    ],
    'Next pick': [
      offer('sample backup', () => toBackupText(fromLists(sampleFamily(clock.now())))),
      offer('last backup', () => files.saved.at(-1)?.text),
      offer('a CSV', () => 'name,cost\nSwimming,40'),
    ],
  };
}
