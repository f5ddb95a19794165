import type { DocumentDraft } from '../../../storage/createDocumentDraftStore';
import { useStores } from '../../StoresContext';
import { type OpenDraft, useOpenDraft } from '../../workspace/useOpenDraft';
import { useMongodbScope } from '../useMongodbScope';

/** Without `collectionName`, the banner offers a draft of any collection in the database. */
export function useOpenDocumentDraft(collectionName: string | undefined): OpenDraft<DocumentDraft> {
  const { databaseName } = useMongodbScope();
  return useOpenDraft(
    useStores().documentDrafts,
    (draft) =>
      draft.databaseName === databaseName && (collectionName === undefined || draft.collectionName === collectionName),
  );
}
