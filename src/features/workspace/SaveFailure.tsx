import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../errors/hasErrorCode';
import { getErrorDetail } from '../../i18n/getErrorText';
import { useErrorText } from '../../i18n/useErrorText';
import { Banner } from '../../ui/Banner';
import { useSessionState, useWorkspace } from './WorkspaceContext';

/** The error of a sheet that writes. The sheet covers the workspace's offline banner, so this one offers Reconnect. */
export function SaveFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { session } = useWorkspace();
  const isOffline = useSessionState().status === 'offline';
  const detail = hasErrorCode(error, 'invalidRequest') ? getErrorDetail(error) : null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={getErrorText(error)}
      message={detail ?? undefined}
      action={isOffline ? { label: t('reconnect'), onPress: () => void session.reconnect() } : undefined}
    />
  );
}
