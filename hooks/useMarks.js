import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findRecord } from '../domain/records';
import { useAttempt } from './useAttempt';
import { useActions, useServices } from './useCore';
import { useShowToast } from './useLayers';

/** Every way to change a session. Each says what it did in a toast that offers Undo. */
export function useMarks() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const actions = useActions();
  const attempt = useAttempt();
  const showToast = useShowToast();

  return useMemo(() => {
    const withUndo = (action, input, outcome) =>
      attempt(async () => {
        const { before, after } = await action(input);
        if (after === before) return;
        const { session } = input;
        if (findRecord(after, session)?.status === 'attended') haptics.confirm();
        const undo = () => actions.undoMark({ session, record: findRecord(before, session) });
        showToast({
          text: t(`sessions.done.${outcome}`),
          action: { label: t('common.undo'), onPress: () => attempt(undo) },
        });
      });

    return {
      mark: (session, status) => withUndo(actions.markSession, { session, status }, status),
      clear: (session) => withUndo(actions.clearSession, { session }, 'cleared'),
      addVisit: (session) => withUndo(actions.addVisit, { session }, 'visitAdded'),
      removeVisit: (session) => withUndo(actions.removeVisit, { session }, 'visitRemoved'),
    };
  }, [t, haptics, actions, attempt, showToast]);
}
