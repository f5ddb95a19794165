import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { createQueryClient } from './createQueryClient';
import { ModelManagerProvider } from './features/ai/model/ModelManagerProvider';
import { SessionsProvider } from './features/connections/SessionsProvider';
import { AppLockGate } from './features/settings/app-lock/AppLockGate';
import { AppearanceProvider } from './features/settings/AppearanceProvider';
import { UnreadableRecordsNotice } from './features/settings/UnreadableRecordsNotice';
import { StoresContext } from './features/StoresContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { deleteTemporaryFiles } from './services/temporaryFiles';
import { createStores } from './storage/createStores';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { OverlayProvider } from './ui/OverlayProvider';
import { RootView } from './ui/RootView';
import { MONO_FONT_FAMILY } from './ui/theme/typography';

const FONTS = { [MONO_FONT_FAMILY]: require('../assets/fonts/JetBrainsMono-Regular.ttf') };

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [stores] = useState(() => createStores(services));
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  // A file that cannot be deleted now is retried at the next launch.
  useEffect(() => void Promise.allSettled([deleteTemporaryFiles(services.files)]), [services]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          <AppearanceProvider>
            <RootView>
              <AppLockGate>
                <ErrorBoundary>
                  <OverlayProvider>
                    <SessionsProvider>
                      <ModelManagerProvider>
                        <RootNavigator />
                      </ModelManagerProvider>
                    </SessionsProvider>
                    <UnreadableRecordsNotice />
                  </OverlayProvider>
                </ErrorBoundary>
              </AppLockGate>
            </RootView>
          </AppearanceProvider>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
