import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

/** Returns a function that copies text and reports the outcome in a toast. */
export function useCopyToClipboard(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showSuccess, showError } = useToast();
  return useCallback(
    (text) => {
      clipboard.setText(text).then(() => showSuccess(t('copied')), showError);
    },
    [clipboard, showSuccess, showError, t],
  );
}
