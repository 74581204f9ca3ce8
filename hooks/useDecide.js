import { useTranslation } from 'react-i18next';
import { useAttempt } from './useAttempt';
import { useActions } from './useCore';
import { useShowToast } from './useLayers';

/** Gives `decide(activity, decision, onDone)`, where the decision is keep, pause, resume or end. */
export function useDecide() {
  const { t } = useTranslation();
  const { keepActivity, pauseActivity, resumeActivity, endActivity } = useActions();
  const attempt = useAttempt();
  const showToast = useShowToast();
  const actionFor = {
    keep: keepActivity,
    pause: pauseActivity,
    resume: resumeActivity,
    end: endActivity,
  };

  return (activity, decision, onDone) =>
    attempt(async () => {
      await actionFor[decision](activity.id);
      showToast({ text: t(`decisions.${decision}.done`, { activity: activity.name }) });
      onDone?.();
    });
}
