export const palettes = {
  light: {
    page: '#FDFBFD',
    surface: '#FFFFFF',
    inset: '#F5F5F5',
    // The primary wash made solid, for Paper's controls, whose ground iOS paints twice.
    tint: '#F0E8FB',
    text: '#1E293B',
    secondary: '#475569',
    muted: '#637185',
    primary: '#7C3AED',
    onPrimary: '#FFFFFF',
    success: '#067A54',
    error: '#CE1D28',
    warning: '#826800',
    outline: '#8E8E8E',
    hairline: '#1E293B14',
    backdrop: '#0F071A7A',
    onSwatch: '#FFFFFF',
  },
  dark: {
    page: '#0F071A',
    surface: '#1A1A2E',
    inset: '#16213E',
    tint: '#2A2447',
    text: '#F1F5F9',
    secondary: '#A1AFC4',
    muted: '#7D8CA0',
    primary: '#A78BFA',
    onPrimary: '#0F071A',
    success: '#10B981',
    error: '#F84D4B',
    warning: '#F1C40F',
    outline: '#6A6A7C',
    hairline: '#FFFFFF1A',
    backdrop: '#000000B3',
    onSwatch: '#FFFFFF',
  },
};

export const swatches = {
  red: '#E7152D',
  green: '#277800',
  purple: '#9F48EA',
  teal: '#09847E',
  pink: '#DE1884',
  blue: '#4E78A2',
  olive: '#84754E',
  brown: '#875D60',
};

/** A 10% tint of a colour, for the ground behind its icon or figure. */
export const wash = (colour) => `${colour}1A`;
export const nearlyOpaque = (colour) => `${colour}F7`;
export const seeThrough = (colour) => `${colour}B3`;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { chip: 10, control: 16, card: 24, sheet: 32, round: 999 };
export const size = { target: 48, input: 52, tabBar: 56 };

export const shadow = {
  card: '0 2px 12px #8B5CF60F',
  floating: '0 6px 20px #8B5CF62E',
};

// On Android a loaded font ignores `fontWeight`, so each weight is a family of its own.
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

/** Text that is already large, or that cannot wrap, grows only this much with the phone's setting. */
export const LIMITED_TEXT_SCALE = 1.4;
