import { renderAsync, userEvent } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nProvider } from '../../src/i18n/I18nProvider';
import { ServicesContext } from '../../src/services/ServicesContext';
import { OverlayProvider } from '../../src/ui/OverlayProvider';
import { RootView } from '../../src/ui/RootView';
import { ThemeProvider } from '../../src/ui/theme/ThemeProvider';
import { createTestServices } from './createTestServices';

/** Renders a component inside the providers that src/ui needs, without stores, sessions or navigation. */
export async function renderWithUi(element: ReactElement) {
  const services = createTestServices();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <ThemeProvider preference="light">
          <I18nProvider preference="en">
            <RootView>
              <OverlayProvider>{children}</OverlayProvider>
            </RootView>
          </I18nProvider>
        </ThemeProvider>
      </ServicesContext>
    );
  }

  await renderAsync(element, { wrapper: Providers });
  return { services, user: userEvent.setup() };
}
