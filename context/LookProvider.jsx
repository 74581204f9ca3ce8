import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices, useSettings } from '../hooks/useCore';
import { createPaperTheme } from './paperTheme';

export default function LookProvider({ children }) {
  const { systemTheme } = useServices();
  const choice = useSettings().theme ?? 'system';
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? phoneScheme : choice;
  const reducesMotion = useReducedMotion();
  const theme = useMemo(() => createPaperTheme(scheme, reducesMotion), [scheme, reducesMotion]);

  useEffect(() => {
    systemTheme.setChoice(choice);
    systemTheme.setBackground(theme.palette.page);
  }, [systemTheme, choice, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {/* PaperProvider resets the theme's animation scale, and this puts it back. */}
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
