import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable from './Touchable';

// Which of a row's label and value stands out.
const STRESSES = {
  label: { labelVariant: 'strong', valueVariant: 'body', valueTone: 'secondary' },
  value: { labelVariant: 'body', valueVariant: 'strong', valueTone: 'text' },
  both: { labelVariant: 'strong', valueVariant: 'strong', valueTone: 'text' },
  neither: { labelVariant: 'body', valueVariant: 'body', valueTone: 'secondary' },
};

/**
 * One line of a list: an `icon` or `leading` view, a label with its value, and `details` beneath.
 * A screen reader hears it as one sentence. With `onPress` it is a button, and shows a chevron.
 */
export default function Row({
  icon,
  leading,
  label,
  value,
  details = [],
  tone,
  stress = 'label',
  busy = false,
  trailing,
  children,
  ...control
}) {
  const palette = usePalette();
  const { labelVariant, valueVariant, valueTone } = STRESSES[stress];
  const lines = details.filter(Boolean);
  const spoken = [label, value, ...lines].filter(Boolean).join(', ');
  const chevron = control.onPress && <Icon icon={ChevronRight} tone="muted" size={18} />;
  const ending = trailing === undefined ? chevron : trailing;

  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text variant={labelVariant} tone={tone} style={styles.label}>
            {label}
          </Text>
          {value ? (
            <Text variant={valueVariant} tone={valueTone} figure style={styles.label}>
              {value}
            </Text>
          ) : null}
        </View>
        {lines.map((line) => (
          <Text key={line} variant="small" tone="secondary">
            {line}
          </Text>
        ))}
        {children}
      </View>
      {busy ? <ActivityIndicator color={palette.primary} /> : ending}
    </>
  );

  return control.onPress ? (
    <Touchable label={spoken} state={{ busy }} style={styles.row} {...control}>
      {content}
    </Touchable>
  ) : (
    <View accessible accessibilityLabel={spoken} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  words: { flex: 1 },
  // The value drops below the label when both do not fit, so an amount is never cut.
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  label: { maxWidth: '100%' },
});
