import { createRequiredContext } from '../services/createRequiredContext';

export interface Toaster {
  showSuccess: (message: string) => void;
  showInfo: (message: string) => void;
  /** Shows the translated text of a caught error, or a string as it is. */
  showError: (error: unknown) => void;
}

export const [ToastContext, useToast] = createRequiredContext<Toaster>('ToastContext');
