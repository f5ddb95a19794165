import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DocumentDraft } from '../../../storage/createDocumentDraftStore';
import { useStores } from '../../StoresContext';
import { UnsavedEditBanner } from '../../workspace/UnsavedEditBanner';
import { useMongodbScope } from '../useMongodbScope';

interface DraftBannerProps {
  collectionName: string;
  onContinue: (draft: DocumentDraft) => void;
}

/** Offers an edit that was still open when the app ended. */
export function DraftBanner({ collectionName, onContinue }: DraftBannerProps): ReactNode {
  const { session, databaseName } = useMongodbScope();
  const draft = useStore(useStores().documentDrafts).find(
    (candidate) =>
      candidate.profileId === session.profile.id &&
      candidate.databaseName === databaseName &&
      candidate.collectionName === collectionName,
  );
  return draft && <UnsavedEditBanner onContinue={() => onContinue(draft)} />;
}
