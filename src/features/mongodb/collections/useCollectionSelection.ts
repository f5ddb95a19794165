import { useSessionState, useWorkspace } from '../../workspace/WorkspaceContext';

interface CollectionSelection {
  /** Shows the collection in the Data tab. */
  openCollection: (name: string) => void;
  /** Stays on the current tab. */
  selectCollection: (name: string) => void;
}

export function useCollectionSelection(): CollectionSelection {
  const { openObject, selectObject } = useWorkspace();
  const schemaName = useSessionState().database;
  return {
    openCollection: (name) => openObject({ schemaName, name }),
    selectCollection: (name) => selectObject({ schemaName, name }),
  };
}
