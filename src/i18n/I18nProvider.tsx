import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import type { Settings } from '../storage/createSettingsStore';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';
import { readTexts } from './readTexts';
import { resolveLocale } from './resolveLocale';
import { FormattersContext } from './useFormatters';

interface I18nProviderProps {
  preference: Settings['language'];
  children: ReactNode;
}

export function I18nProvider({ preference, children }: I18nProviderProps): ReactNode {
  const { device, lifecycle, readBundledJson } = useServices();
  const [deviceTags, setDeviceTags] = useState(() => device.getLanguageTags());
  // Android keeps the app running when the user changes the device's language.
  useEffect(() => lifecycle.subscribeToAppStatus(() => setDeviceTags(device.getLanguageTags())), [device, lifecycle]);

  const { language, formatTag } = resolveLocale(preference, deviceTags);
  const { i18n, formatters } = useMemo(() => {
    const i18n = createI18n(language, readTexts(language, readBundledJson));
    const formatters = createFormatters({ language, formatTag }, i18n.getFixedT(language));
    // Makes `{{count, number}}` follow the device's region too.
    i18n.services.formatter?.add('number', (value: number) => formatters.formatDecimal(value));
    return { i18n, formatters };
  }, [language, formatTag, readBundledJson]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
