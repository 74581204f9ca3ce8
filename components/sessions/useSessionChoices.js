import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MARKS } from '../../domain/schema';
import { useMarks } from '../../hooks/useMarks';
import { STATUS_LOOKS } from './statusLooks';

/** Gives `choicesFor(session)`: what can be done to it, for a menu or for accessibility actions. */
export function useSessionChoices() {
  const { t } = useTranslation();
  const marks = useMarks();

  return useCallback(
    (session) => {
      const choice = (name, icon, onChoose) => ({
        label: t(`sessions.choices.${name}`),
        icon,
        onChoose,
      });
      if (session.visit) return [choice('removeVisit', Trash, () => marks.removeVisit(session))];
      return [
        ...MARKS.map((status) =>
          choice(status, STATUS_LOOKS[status].icon, () => marks.mark(session, status)),
        ),
        choice('clear', Eraser, () => marks.clear(session)),
      ];
    },
    [t, marks],
  );
}
