import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { DocumentDraft } from '../../../storage/createDocumentDraftStore';
import { useStores } from '../../StoresContext';
import { UnsavedEditBanner } from '../../workspace/UnsavedEditBanner';
import { useMongodbScope } from '../useMongodbScope';
import { DocumentEditorSheet } from './DocumentEditorSheet';

/**
 * Offers an edit that was still open when the app ended or its collection was dropped. Without `collectionName`, the
 * edit may belong to any collection of the database.
 */
export function DraftBanner({ collectionName }: { collectionName?: string }): ReactNode {
  const { session, databaseName } = useMongodbScope();
  const [openDraft, setOpenDraft] = useState<DocumentDraft | null>(null);
  const draft = useStore(useStores().documentDrafts).find(
    (candidate) =>
      candidate.profileId === session.profile.id &&
      candidate.databaseName === databaseName &&
      (collectionName === undefined || candidate.collectionName === collectionName),
  );
  if (openDraft) return <DocumentEditorSheet initialDraft={openDraft} onClose={() => setOpenDraft(null)} />;
  return draft && <UnsavedEditBanner onContinue={() => setOpenDraft(draft)} />;
}
