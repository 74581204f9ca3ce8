import { Text as NativeText } from 'react-native';
import { LIMITED_TEXT_SCALE, textStyles } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';

const LARGE_VARIANTS = ['display', 'title'];
const TABULAR = { fontVariant: ['tabular-nums'] };

/** `variant` names a text style and `tone` a palette colour. `figure` lines the digits up. */
export default function Text({ variant = 'body', tone = 'text', figure = false, style, ...props }) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LIMITED_TEXT_SCALE : undefined}
      style={[textStyles[variant], { color: palette[tone] }, figure && TABULAR, style]}
      {...props}
    />
  );
}
