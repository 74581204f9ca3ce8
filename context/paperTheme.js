// Both schemes start from DefaultTheme. Importing MD3DarkTheme would bundle the whole of Paper.
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { fonts, palettes } from '../constants/theme';

/** Paper's theme in our tokens. It also carries the `palette`, for the parts that we draw. */
export function createPaperTheme(scheme, reducesMotion) {
  const palette = palettes[scheme];
  const opposite = palettes[scheme === 'dark' ? 'light' : 'dark'];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    palette,
    animation: { scale: reducesMotion ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      secondaryContainer: palette.tint,
      onSecondaryContainer: palette.primary,
      background: palette.page,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.hairline,
      onSurfaceDisabled: palette.muted,
      outline: palette.outline,
      error: palette.error,
      backdrop: palette.backdrop,
      inverseSurface: opposite.surface,
      inverseOnSurface: opposite.text,
      inversePrimary: opposite.primary,
    },
  };
}
