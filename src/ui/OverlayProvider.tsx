import type { ReactNode } from 'react';
import { ConfirmProvider } from './ConfirmProvider';
import { SheetHost } from './sheet/SheetHost';
import { ToastProvider } from './ToastProvider';

/** Provides what is drawn over screens: sheets, confirmations, and toasts above both. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <ToastProvider>
      <SheetHost>
        <ConfirmProvider>{children}</ConfirmProvider>
      </SheetHost>
    </ToastProvider>
  );
}
