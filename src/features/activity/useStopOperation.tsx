import { useMutation } from '@tanstack/react-query';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import type { StopAction, StopOperation } from '../../engines/activity/Activity';
import { Card } from '../../ui/Card';
import { useToast } from '../../ui/useToast';
import { useConfirmWrite } from '../workspace/useConfirmWrite';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { stopOperation } from './activityRequests';
import type { ListedOperation } from './groupOperations';
import { OperationRow } from './OperationRow';

export const STOP_ICONS = { cancel: CircleStop, terminate: Unplug };

interface StopRequest {
  action: StopAction;
  stop: StopOperation;
}

interface StopControls {
  requestStop: (request: StopRequest) => Promise<void>;
  pendingAction: StopAction | null;
}

/** Asks first, then stops `operation`. Calls `onEnded` once it is known to be over. */
export function useStopOperation(operation: ListedOperation, onEnded: () => void): StopControls {
  const { t } = useTranslation('activity');
  const { session, profile } = useWorkspace();
  const confirmWrite = useConfirmWrite();
  const toast = useToast();
  const mutation = useMutation({
    mutationFn: ({ stop }: StopRequest) => stopOperation(session, stop),
    onError: (error) => toast.showError(error),
    onSuccess(wasStopped, { action }) {
      if (wasStopped) toast.showSuccess(t(`${action}.done`));
      else toast.showInfo(t('alreadyEnded'));
      onEnded();
    },
  });

  async function requestStop({ action, stop }: StopRequest): Promise<void> {
    const isConfirmed = await confirmWrite({
      icon: STOP_ICONS[action],
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.action`),
      cancelLabel: t('keep'),
      content: (
        <Card>
          <OperationRow engine={profile.engine} operation={operation} />
        </Card>
      ),
    });
    if (isConfirmed) mutation.mutate({ action, stop });
  }

  return { requestStop, pendingAction: mutation.isPending ? mutation.variables.action : null };
}
