import type { ReactNode } from 'react';
import { AppError } from '../../errors/AppError';
import { useErrorText } from '../../i18n/useErrorText';
import type { Action } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** Shows an error with its `detail` value, which is the service's or the library's own explanation. */
export function AiErrorBanner({ error, action }: { error: unknown; action?: Action }): ReactNode {
  const getErrorText = useErrorText();
  const detail = error instanceof AppError ? error.values.detail?.toString() : undefined;
  useAnnouncement(getErrorText(error));
  return <ErrorBanner error={error} detail={detail} action={action} />;
}
