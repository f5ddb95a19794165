import { useMutation } from '@tanstack/react-query';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import type { StopAction, StopOperation } from '../../engines/activity/Activity';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/useConfirm';
import { useToast } from '../../ui/useToast';
import { ProductionBanner } from '../data-grid/commit/ProductionBanner';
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
  const confirm = useConfirm();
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
    const isConfirmed = await confirm({
      icon: STOP_ICONS[action],
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.action`),
      cancelLabel: t('keep'),
      isDestructive: true,
      content: (
        <>
          <Card>
            <OperationRow engine={profile.engine} operation={operation} />
          </Card>
          <ProductionBanner profile={profile} />
        </>
      ),
    });
    if (isConfirmed) mutation.mutate({ action, stop });
  }

  return { requestStop, pendingAction: mutation.isPending ? mutation.variables.action : null };
}
