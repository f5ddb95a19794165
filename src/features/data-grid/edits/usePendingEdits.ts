import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useServices } from '../../../services/ServicesContext';
import type { PendingEdit } from '../../../storage/createPendingEditStore';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { useCatalog } from '../catalogQuery';
import { useDatabaseScope } from '../useDatabaseScope';
import { EditQueue } from './EditQueue';

export function useEditQueue(): EditQueue {
  const { pendingEdits } = useStores();
  const { createUuid } = useServices();
  const scope = useDatabaseScope();
  const profileId = scope.session.profile.id;
  // The session has no name for the server's default database, which can also be opened by its name.
  const databaseName = useCatalog().data?.databaseName ?? scope.databaseName;
  return useMemo(
    () => new EditQueue(pendingEdits, { profileId, databaseName }, createUuid),
    [createUuid, databaseName, pendingEdits, profileId],
  );
}

export function usePendingEdits(): PendingEdit[] {
  const queue = useEditQueue();
  return useStore(
    useStores().pendingEdits,
    useShallow(() => queue.listEdits()),
  );
}

/** Returns a function that runs a change of the queue, and shows the error if the change cannot be persisted. */
export function useChangeEdits(): (change: (queue: EditQueue) => void, onSuccess?: () => void) => void {
  const queue = useEditQueue();
  const { showError } = useToast();
  return (change, onSuccess) => {
    try {
      change(queue);
      onSuccess?.();
    } catch (error) {
      showError(error);
    }
  };
}
