import { useState } from 'react';
import { useCore } from '../../hooks/useCore';
import { useSubmit } from '../../hooks/useSubmit';
import RestoreConfirmation from './RestoreConfirmation';

/** Call `pickBackup`, and render `restoreSheet`, which asks before anything is replaced. */
export function useRestore() {
  const { backups } = useCore();
  const { submit, isBusy } = useSubmit();
  const [lists, setLists] = useState(null);

  return {
    pickBackup: () => submit(async () => setLists(await backups.pick())),
    isPicking: isBusy,
    restoreSheet: lists && <RestoreConfirmation lists={lists} onClose={() => setLists(null)} />,
  };
}
