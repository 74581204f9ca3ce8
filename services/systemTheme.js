import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Dresses what the phone draws itself, such as keyboards and dialogs, to match the app. */
export const systemTheme = {
  setChoice: (choice) => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
  setBackground: (colour) => setBackgroundColorAsync(colour),
};
