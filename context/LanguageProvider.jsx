import { createContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useRegion, useSettings, useToday } from '../hooks/useCore';
import { i18n } from '../i18n/config';
import { createFormat } from '../i18n/createFormat';

export const FormatContext = createContext(null);

export default function LanguageProvider({ children }) {
  const region = useRegion();
  const settings = useSettings();
  const today = useToday();
  const translations = useMemo(
    () => i18n.cloneInstance({ lng: region.language }),
    [region.language],
  );
  const format = useMemo(
    () => createFormat({ region, settings, today }),
    [region, settings, today],
  );

  return (
    <I18nextProvider i18n={translations}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}
