import { useTranslation } from 'react-i18next';
import { useCore } from './useCore';
import { useShowToast } from './useLayers';
import { useSubmit } from './useSubmit';

export function useBackUp() {
  const { t } = useTranslation();
  const { backups } = useCore();
  const showToast = useShowToast();
  const { submit, isBusy } = useSubmit();

  const backUp = () =>
    submit(async () => {
      const name = await backups.backUp();
      if (name) showToast({ text: t('backup.saved', { name }) });
    });

  return { backUp, isBusy };
}
