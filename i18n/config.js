// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as limits from '../constants/limits';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

const resources = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  de: { translation: de },
};

export const LANGUAGES = Object.keys(resources);

export const i18n = createInstance();

i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {
    escapeValue: false,
    // Any message can state a limit by name, so the words and the rule cannot drift apart.
    defaultVariables: {
      ...limits,
      FIRST_YEAR: limits.FIRST_DAY.slice(0, 4),
      LAST_YEAR: limits.LAST_DAY.slice(0, 4),
      MAX_BACKUP_MB: limits.MAX_BACKUP_BYTES / 1_000_000,
    },
  },
});
