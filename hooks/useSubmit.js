import { useRef, useState } from 'react';
import { useAttempt } from './useAttempt';

/** An attempt that a second tap cannot start again while it runs. */
export function useSubmit() {
  const attempt = useAttempt();
  // A ref as well as state, since both taps can land before the next render.
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function submit(work) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    await attempt(work);
    isRunning.current = false;
    setIsBusy(false);
  }

  return { submit, isBusy };
}
