import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { LIMITED_TEXT_SCALE, radius, size, space, textStyles } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import { usePressScale } from '../hooks/usePressScale';

const KINDS = {
  primary: { mode: 'contained' },
  soft: { mode: 'contained-tonal' },
  plain: { mode: 'text' },
  danger: { mode: 'contained', ground: 'error' },
  plainDanger: { mode: 'text', ink: 'error' },
};

export default function Button({
  label,
  kind = 'primary',
  icon: Glyph,
  small = false,
  busy = false,
  style,
  ...props
}) {
  const palette = usePalette();
  const { pressStyle, pressHandlers } = usePressScale();
  const { mode, ground, ink } = KINDS[kind];

  return (
    <PaperButton
      compact
      mode={mode}
      buttonColor={palette[ground]}
      textColor={palette[ink]}
      icon={Glyph && (({ color }) => <Glyph color={color} size={18} />)}
      loading={busy}
      accessibilityLabel={label}
      maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
      style={[styles.button, style, pressStyle]}
      contentStyle={[styles.content, small && styles.small]}
      labelStyle={small ? textStyles.label : textStyles.strong}
      {...pressHandlers}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control, maxWidth: '100%' },
  content: { minHeight: size.input, minWidth: size.target, paddingHorizontal: space.sm },
  small: { minHeight: size.target, paddingHorizontal: space.xs },
});
