import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { toDay } from '../../../domain/days';
import { planKind } from '../../../domain/planKind';
import { usePlan } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';

export default function PlanSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { entitlement, isChecking } = usePlan();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const kind = planKind(entitlement);
  const until =
    entitlement?.active &&
    entitlement.expiresAt &&
    t('plan.until', { date: format.date(toDay(new Date(entitlement.expiresAt))) });
  const canBuy = kind === 'trial' || kind === 'lapsed';

  return (
    <RowGroup>
      <Row
        icon={BadgeCheck}
        label={t('plan.title')}
        details={[t(`plan.status.${kind}`), until]}
        busy={isChecking}
        onPress={canBuy ? () => navigation.navigate('Paywall') : undefined}
      />
      <Row
        icon={RefreshCw}
        label={t('plan.restore')}
        busy={isRestoring}
        onPress={restorePurchases}
      />
    </RowGroup>
  );
}
