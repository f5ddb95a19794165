import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorDetail } from '../i18n/getErrorText';
import { useErrorText } from '../i18n/useErrorText';
import { CodeBlock } from './CodeBlock';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  /** Says what failed. The cause comes from `error`. */
  title: string;
  error: unknown;
  onRetry?: () => void;
  children?: ReactNode;
}

export function ErrorState({ title, error, onRetry, children }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const detail = getErrorDetail(error);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      message={getErrorText(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    >
      {detail !== null && <CodeBlock code={detail} />}
      {children}
    </EmptyState>
  );
}
