import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createObjectId } from '../../../engines/mongodb/edit/createObjectId';
import { formatExactJson } from '../../../engines/mongodb/json/formatExactJson';
import type { JsonObject, JsonPath } from '../../../engines/mongodb/json/JsonValue';
import { useServices } from '../../../services/ServicesContext';
import type { DocumentDraft } from '../../../storage/createDocumentDraftStore';
import { useToast } from '../../../ui/useToast';
import type { DocumentActions } from '../documents/DocumentActions';
import { useMongodbScope } from '../useMongodbScope';
import { formatDraftText } from './draftText';
import { useDeleteDocument } from './useDeleteDocument';

/** A native text input stops responding on longer text. */
const MAX_TEXT_LENGTH = 200_000;

interface DocumentEditing {
  openDraft: DocumentDraft | null;
  setOpenDraft: (draft: DocumentDraft | null) => void;
  insertDocument: () => void;
  actions: DocumentActions;
}

export function useDocumentEditing(collectionName: string): DocumentEditing {
  const { t } = useTranslation('mongodb');
  const { session, databaseName } = useMongodbScope();
  const { createUuid } = useServices();
  const toast = useToast();
  const deleteDocument = useDeleteDocument(collectionName);
  const [openDraft, setOpenDraft] = useState<DocumentDraft | null>(null);

  function startDraft(content: Pick<DocumentDraft, 'originalJson' | 'path' | 'text'>): void {
    if (content.text.length > MAX_TEXT_LENGTH) toast.showInfo(t('editor.tooLarge'));
    else setOpenDraft({ id: createUuid(), profileId: session.profile.id, databaseName, collectionName, ...content });
  }

  function startEdit(document: JsonObject, path: JsonPath): void {
    startDraft({ originalJson: formatExactJson(document), path, text: formatDraftText(document, path) });
  }

  /** With its `_id` chosen here, an insert that is repeated after a lost reply cannot add a second document. */
  function startInsert(template: JsonObject): void {
    const document = new Map(template).set('_id', createObjectId(createUuid()));
    startDraft({ originalJson: null, path: [], text: formatDraftText(document, []) });
  }

  return {
    openDraft,
    setOpenDraft,
    insertDocument: () => startInsert(new Map()),
    actions: {
      editDocument: (document) => startEdit(document, []),
      editField: (document, { path }) => startEdit(document, path),
      duplicateDocument: startInsert,
      deleteDocument,
    },
  };
}
