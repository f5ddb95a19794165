import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { CollectionStore } from '../../storage/createCollectionStore';
import { UnsavedEditBanner } from './UnsavedEditBanner';
import { useWorkspace } from './WorkspaceContext';

export interface OpenDraft<Draft> {
  /** The draft whose sheet is open. */
  openDraft: Draft | null;
  setOpenDraft: (draft: Draft) => void;
  closeDraft: () => void;
  /** While no draft is open, offers a stored one, such as an edit that was open when the app ended. */
  banner: ReactNode;
}

/** `isInScope` selects, among the stored drafts of the workspace's profile, those that the banner may offer. */
export function useOpenDraft<Draft extends { profileId: string; isOutcomeUnknown?: boolean }>(
  store: CollectionStore<Draft>,
  isInScope: (draft: Draft) => boolean,
): OpenDraft<Draft> {
  const { profile } = useWorkspace();
  const [openDraft, setOpenDraft] = useState<Draft | null>(null);
  const storedDraft = useStore(store, (drafts) =>
    openDraft ? undefined : drafts.find((draft) => draft.profileId === profile.id && isInScope(draft)),
  );
  return {
    openDraft,
    setOpenDraft,
    closeDraft: () => setOpenDraft(null),
    banner: storedDraft && (
      <UnsavedEditBanner isOutcomeUnknown={storedDraft.isOutcomeUnknown} onContinue={() => setOpenDraft(storedDraft)} />
    ),
  };
}
