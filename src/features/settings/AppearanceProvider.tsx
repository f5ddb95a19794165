import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { I18nProvider } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesContext';
import { ThemeProvider } from '../../ui/theme/ThemeProvider';
import { useStores } from '../StoresContext';

/** Applies the theme and the language that Settings holds. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { theme, language } = useStore(useStores().settings);
  useEffect(() => services.setColorScheme(theme), [services, theme]);
  return (
    <ThemeProvider preference={theme}>
      <I18nProvider preference={language}>{children}</I18nProvider>
    </ThemeProvider>
  );
}
