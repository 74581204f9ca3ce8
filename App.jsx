import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CoreProvider from './context/CoreProvider';
import LanguageProvider from './context/LanguageProvider';
import LookProvider from './context/LookProvider';
import Root from './navigation/Root';

export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <CoreProvider services={services}>
          <LanguageProvider>
            <LookProvider>
              <Root />
            </LookProvider>
          </LanguageProvider>
        </CoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
