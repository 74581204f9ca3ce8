import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyView from '../../../components/EmptyView';
import Screen from '../../../components/screen/Screen';
import ScreenBody from '../../../components/screen/ScreenBody';
import { planKind } from '../../../domain/planKind';
import { useCore, usePlan } from '../../../hooks/useCore';
import { useShowToast } from '../../../hooks/useLayers';
import { useLeaveWhen } from '../../../hooks/useLeaveWhen';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';
import { useSubmit } from '../../../hooks/useSubmit';
import PlanChoices from '../components/PlanChoices';
import { useProducts } from '../components/useProducts';

export default function PaywallScreen() {
  const { t } = useTranslation();
  const { plan } = useCore();
  const kind = planKind(usePlan().entitlement);
  const showToast = useShowToast();
  const { submit, isBusy } = useSubmit();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const catalogue = useProducts();
  const [pickedId, setPickedId] = useState(null);
  const productId = pickedId ?? catalogue.products?.[0]?.id;
  useLeaveWhen(kind === 'subscribed');

  async function subscribe() {
    const entitlement = await plan.purchase(productId);
    showToast({ text: t(entitlement.active ? 'plan.thanks' : 'plan.notActiveYet') });
  }

  const buttons = (
    <>
      <Button
        label={t('plan.subscribe')}
        disabled={!productId}
        busy={isBusy}
        onPress={() => submit(subscribe)}
      />
      <Button
        small
        kind="plain"
        label={t('plan.restore')}
        busy={isRestoring}
        onPress={restorePurchases}
      />
    </>
  );

  return (
    <Screen title={t('plan.choose')} footer={buttons}>
      <ScreenBody>
        <EmptyView
          icon={Sparkles}
          discSize={96}
          title={t(kind === 'lapsed' ? 'plan.lapsedTitle' : 'plan.trialTitle')}
          line={t('plan.line')}
        />
        <PlanChoices {...catalogue} value={productId} onChange={setPickedId} />
      </ScreenBody>
    </Screen>
  );
}
