import { appState } from './appState';
import { datePicker } from './datePicker';
import { fonts } from './fonts';
import { haptics } from './haptics';
import { ids } from './ids';
import { region } from './region';
import { splash } from './splash';
import { storage } from './storage';
import { systemSettings } from './systemSettings';
import { systemTheme } from './systemTheme';

/** Every entry starts from these, and adds its own clock, notifier, entitlements and files. */
export const basicServices = {
  appState,
  datePicker,
  fonts,
  haptics,
  ids,
  region,
  splash,
  storage,
  systemSettings,
  systemTheme,
};
