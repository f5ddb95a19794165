import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../errors/hasErrorCode';
import { getErrorDetail } from '../../i18n/getErrorText';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { useSessionState, useWorkspace } from './WorkspaceContext';

/** The error of a sheet that writes. The sheet covers the workspace's offline banner, so this one offers Reconnect. */
export function SaveFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const { session } = useWorkspace();
  const isOffline = useSessionState().status === 'offline';
  const detail = hasErrorCode(error, 'invalidRequest') ? getErrorDetail(error) : null;
  return (
    <ErrorBanner
      error={error}
      detail={detail}
      action={isOffline ? { label: t('reconnect'), onPress: () => void session.reconnect() } : undefined}
    />
  );
}
