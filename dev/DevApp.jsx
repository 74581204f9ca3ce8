import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import DevPanel from './panel/DevPanel';

/** The app, with the dev panel above it and never over it. */
export default function DevApp({ services }) {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <SafeAreaProvider>
      <DevPanel services={services} onRelaunch={() => setLaunchCount((count) => count + 1)} />
      <App key={launchCount} services={services} />
    </SafeAreaProvider>
  );
}
