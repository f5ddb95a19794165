import type { ReactNode } from 'react';
import { DocumentEditorSheet } from './DocumentEditorSheet';
import { useOpenDocumentDraft } from './useOpenDocumentDraft';

/** Offers a stored draft on a screen that shows no collection, also when the draft's collection was dropped. */
export function DraftBanner({ collectionName }: { collectionName?: string }): ReactNode {
  const { openDraft, closeDraft, banner } = useOpenDocumentDraft(collectionName);
  return openDraft ? <DocumentEditorSheet initialDraft={openDraft} onClose={closeDraft} /> : banner;
}
