import { getCalendars, getLocales } from 'expo-localization';
import { MAX_CURRENCY_SYMBOL } from '../constants/limits';
import { LANGUAGES } from '../i18n/config';

export const region = {
  /** `regionCode` and `uses24HourClock` are null when the phone does not say. */
  read() {
    const locales = getLocales();
    const spoken = locales.find(({ languageCode }) => LANGUAGES.includes(languageCode));
    return {
      language: spoken?.languageCode ?? 'en',
      regionCode: locales[0].regionCode,
      currencySymbol: locales[0].currencySymbol?.slice(0, MAX_CURRENCY_SYMBOL) || '$',
      uses24HourClock: getCalendars()[0].uses24hourClock,
    };
  },
};
