import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { CollectionStore } from '../../storage/createCollectionStore';
import { useToast } from '../../ui/useToast';

export interface StoredDraft<Draft> {
  draft: Draft;
  hasUnsavedChanges: boolean;
  changeDraft: (changes: Partial<Draft>) => void;
  /** Removes the draft from its store. */
  closeDraft: () => void;
}

/** Stores a draft as it is typed, until it is written to the server or the user discards it. */
export function useStoredDraft<Draft extends { id: string }>(
  store: CollectionStore<Draft>,
  initialDraft: Draft,
  onClose: () => void,
): StoredDraft<Draft> {
  const { showError } = useToast();
  const [draft, setDraft] = useState(initialDraft);
  const [isRestored] = useState(() => store.find(draft.id) !== undefined);

  return {
    draft,
    hasUnsavedChanges: isRestored || !shallow(draft, initialDraft),
    changeDraft(changes) {
      const changedDraft = { ...draft, ...changes };
      setDraft(changedDraft);
      try {
        store.save(changedDraft);
      } catch (error) {
        showError(error);
      }
    },
    closeDraft() {
      store.remove(draft.id);
      onClose();
    },
  };
}
