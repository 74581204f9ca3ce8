import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { LIMITED_TEXT_SCALE, radius, size, textStyles } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import Icon from '../Icon';

const tick = () => <Icon icon={Check} tone="primary" size={16} strokeWidth={2.5} />;

export default function Chip({ label, isSelected = false, leading, onPress }) {
  const palette = usePalette();
  const colours = isSelected
    ? { backgroundColor: palette.tint, borderColor: palette.primary }
    : { backgroundColor: palette.inset, borderColor: palette.hairline };

  return (
    <PaperChip
      compact
      mode="outlined"
      selected={isSelected}
      icon={isSelected ? tick : leading && (() => leading)}
      accessibilityLabel={label}
      maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
      onPress={onPress}
      style={[styles.chip, colours]}
      textStyle={[styles.label, { color: isSelected ? palette.primary : palette.text }]}
    >
      {label}
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', borderRadius: radius.chip },
  // Paper sizes the chip's target by its label.
  label: {
    ...textStyles.label,
    flexShrink: 1,
    minWidth: 24,
    textAlign: 'center',
    marginVertical: (size.target - textStyles.label.lineHeight) / 2,
  },
});
