import type { ReactElement } from 'react';
import { ErrorBoundary } from '../ui/ErrorBoundary';

interface ScreenLayoutProps {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

/** The `screenLayout` of every navigator: a render error stays inside its screen. */
export function renderScreenLayout({ navigation, children }: ScreenLayoutProps): ReactElement {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>{children}</ErrorBoundary>
  );
}
