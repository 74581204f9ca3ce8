import { createListeners } from './createListeners';

/** A clock that runs with `baseClock`, and can be set to any time. */
export function createMovableClock(baseClock) {
  const moved = createListeners();
  let offsetMs = 0;
  return {
    ...baseClock,
    now: () => new Date(baseClock.now().getTime() + offsetMs),

    onTick(listener) {
      const stops = [baseClock.onTick(listener), moved.add(listener)];
      return () => stops.forEach((stop) => stop());
    },

    set(date) {
      offsetMs = date - baseClock.now();
      return moved.emit();
    },
  };
}
