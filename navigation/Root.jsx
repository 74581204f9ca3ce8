import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTheme } from 'react-native-paper';
import Stage from '../components/Stage';
import LayersProvider from '../context/LayersProvider';
import CrashScreen from '../features/recovery/screens/CrashScreen';
import LoadProblemScreen from '../features/recovery/screens/LoadProblemScreen';
import { useLoadStatus, useServices } from '../hooks/useCore';
import Navigator from './Navigator';

/** Keeps the splash screen up until the fonts and the household are both in. */
function useHasLaunched(status) {
  const { fonts, splash } = useServices();
  const [hasFonts, setHasFonts] = useState(false);
  const hasLaunched = hasFonts && status !== 'loading';

  useEffect(() => {
    fonts.load().then(() => setHasFonts(true));
  }, [fonts]);
  useEffect(() => {
    if (hasLaunched) splash.hide();
  }, [hasLaunched, splash]);
  return hasLaunched;
}

function useNavigationTheme() {
  const { palette, dark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: palette.page, card: palette.surface },
    }),
    [palette, dark],
  );
}

export default function Root() {
  const status = useLoadStatus();
  const theme = useNavigationTheme();
  // A new container forgets the route that crashed.
  const [crashCount, setCrashCount] = useState(0);
  if (!useHasLaunched(status)) return null;

  return (
    <LayersProvider>
      <NavigationContainer key={crashCount} theme={theme}>
        <Stage>
          <ErrorBoundary fallback={<CrashScreen onRestart={() => setCrashCount(crashCount + 1)} />}>
            {status === 'ready' ? <Navigator /> : <LoadProblemScreen status={status} />}
          </ErrorBoundary>
        </Stage>
      </NavigationContainer>
    </LayersProvider>
  );
}
