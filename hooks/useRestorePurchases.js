import { useTranslation } from 'react-i18next';
import { planKind } from '../domain/planKind';
import { useCore } from './useCore';
import { useShowToast } from './useLayers';
import { useSubmit } from './useSubmit';

export function useRestorePurchases() {
  const { t } = useTranslation();
  const { plan } = useCore();
  const showToast = useShowToast();
  const { submit, isBusy } = useSubmit();

  const restorePurchases = () =>
    submit(async () => {
      const entitlement = await plan.restore();
      showToast({ text: t(`plan.restored.${planKind(entitlement)}`) });
    });

  return { restorePurchases, isRestoring: isBusy };
}
