import { useTranslation } from 'react-i18next';
import { createObjectId } from '../../../engines/mongodb/edit/createObjectId';
import { formatExactJson } from '../../../engines/mongodb/json/formatExactJson';
import type { JsonObject, JsonPath } from '../../../engines/mongodb/json/JsonValue';
import { useServices } from '../../../services/ServicesContext';
import type { DocumentDraft } from '../../../storage/createDocumentDraftStore';
import { useToast } from '../../../ui/useToast';
import { isTooLargeToEdit } from '../../data-grid/editors/ValueDraft';
import type { OpenDraft } from '../../workspace/useOpenDraft';
import type { DocumentActions } from '../documents/DocumentActions';
import { useMongodbScope } from '../useMongodbScope';
import { formatDraftText } from './draftText';
import { useDeleteDocument } from './useDeleteDocument';
import { useOpenDocumentDraft } from './useOpenDocumentDraft';

interface DocumentEditing extends Omit<OpenDraft<DocumentDraft>, 'setOpenDraft'> {
  insertDocument: () => void;
  actions: DocumentActions;
}

export function useDocumentEditing(collectionName: string): DocumentEditing {
  const { t } = useTranslation('mongodb');
  const { session, databaseName } = useMongodbScope();
  const { createUuid } = useServices();
  const toast = useToast();
  const deleteDocument = useDeleteDocument(collectionName);
  const { setOpenDraft, ...draftState } = useOpenDocumentDraft(collectionName);

  function startDraft(content: Pick<DocumentDraft, 'originalJson' | 'path' | 'text' | 'defaultId'>): void {
    if (isTooLargeToEdit(content.text)) toast.showInfo(t('editor.tooLarge'));
    else setOpenDraft({ id: createUuid(), profileId: session.profile.id, databaseName, collectionName, ...content });
  }

  function startEdit(document: JsonObject, path: JsonPath): void {
    startDraft({ originalJson: formatExactJson(document), path, text: formatDraftText(document, path) });
  }

  /** With its `_id` chosen here, an insert that is repeated after a lost reply cannot add a second document. */
  function startInsert(template: JsonObject): void {
    const defaultId = createObjectId(createUuid());
    const document = new Map(template).set('_id', new Map([['$oid', defaultId]]));
    startDraft({ originalJson: null, path: [], text: formatDraftText(document, []), defaultId });
  }

  return {
    ...draftState,
    insertDocument: () => startInsert(new Map()),
    actions: {
      editDocument: (document) => startEdit(document, []),
      editField: (document, { path }) => startEdit(document, path),
      duplicateDocument: startInsert,
      deleteDocument,
    },
  };
}
