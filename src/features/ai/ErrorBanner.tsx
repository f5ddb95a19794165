import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AppError } from '../../errors/AppError';
import { useErrorText } from '../../i18n/useErrorText';
import { Banner } from '../../ui/Banner';
import type { Action } from '../../ui/Button';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** Shows an error with its `detail` value, which is the service's or the library's own explanation. */
export function ErrorBanner({ error, action }: { error: unknown; action?: Action }): ReactNode {
  const getErrorText = useErrorText();
  const title = getErrorText(error);
  const detail = error instanceof AppError ? error.values.detail?.toString() : undefined;
  useAnnouncement(title);
  return <Banner tone="danger" icon={CircleAlert} title={title} message={detail} action={action} />;
}
