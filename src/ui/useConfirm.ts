import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequiredContext } from '../services/createRequiredContext';
import type { MessageProps } from './Message';

export interface Confirmation extends Omit<MessageProps, 'illustration'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Is shown under the message. It sees the app's providers, but no context of the caller's screen. */
  content?: ReactNode;
}

/** Resolves to false when the user cancels or dismisses the sheet. */
export type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('ConfirmContext');

/** Returns a function that asks whether unsaved input may be dropped. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        icon: TriangleAlert,
        tone: 'warning',
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('discard'),
        cancelLabel: t('discardChanges.keepEditing'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}
