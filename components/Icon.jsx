import { usePalette } from '../hooks/usePalette';

export default function Icon({ icon: Glyph, tone = 'secondary', size = 20, strokeWidth = 1.75 }) {
  const palette = usePalette();
  return <Glyph color={palette[tone]} size={size} strokeWidth={strokeWidth} />;
}
