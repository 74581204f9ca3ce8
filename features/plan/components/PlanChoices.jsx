import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Note from '../../../components/Note';
import Row from '../../../components/Row';
import { useFormat } from '../../../hooks/useFormat';
import { usePalette } from '../../../hooks/usePalette';
import { refusalSentence } from '../../../i18n/sentences';

export default function PlanChoices({ products, refusal, onRetry, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();

  if (refusal) {
    return (
      <Card padded>
        <Note icon={CircleAlert} tone="error" accessibilityRole="alert">
          {refusalSentence(format, refusal)}
        </Note>
        <Button small kind="soft" label={t('common.tryAgain')} onPress={onRetry} />
      </Card>
    );
  }
  if (!products) return <ActivityIndicator accessibilityLabel={t('plan.loading')} />;

  return products.map(({ id, period, price }) => {
    const isPicked = id === value;
    return (
      <Card key={id} style={isPicked && { borderColor: palette.primary }}>
        <Row
          role="radio"
          state={{ checked: isPicked }}
          label={t(`cycles.${period}.name`)}
          details={[t(`cycles.${period}.price`, { amount: price })]}
          trailing={
            <Icon
              icon={isPicked ? CircleCheck : Circle}
              tone={isPicked ? 'primary' : 'muted'}
              size={26}
            />
          }
          onPress={() => onChange(id)}
        />
      </Card>
    );
  });
}
