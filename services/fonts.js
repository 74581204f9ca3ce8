// Each weight comes by its own path. The package's index would ship all eighteen files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';

export const fonts = {
  // The app is still usable in the phone's own typeface.
  load: () => loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }).catch(() => {}),
};
