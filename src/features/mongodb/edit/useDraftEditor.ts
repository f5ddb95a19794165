import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { insertDocument, saveDocument, type SaveOutcome } from '../../../engines/mongodb/edit/writeDocument';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import { parseJsonObject } from '../../../engines/mongodb/json/parseJsonObject';
import { useServices } from '../../../services/ServicesContext';
import type { DocumentDraft } from '../../../storage/createDocumentDraftStore';
import { dismissKeyboard } from '../../../ui/dismissKeyboard';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getBrowseDatabase } from '../MongodbScope';
import { useRefresh } from '../useRefresh';
import { parseDraftText } from './draftText';

interface DraftEditor {
  original: JsonObject | null;
  text: string;
  hasUnsavedChanges: boolean;
  /** True for a new document, and for one that someone else has deleted. */
  isInsert: boolean;
  isSaving: boolean;
  /** Why the last save wrote nothing. Saving again accepts it. */
  conflict: SaveOutcome | null;
  error: unknown;
  changeText(text: string): void;
  saveDraft(): void;
  closeDraft(): void;
}

/** Stores the text as it is typed, until it is written to the server or the user discards it. */
export function useDraftEditor(draft: DocumentDraft, onClose: () => void): DraftEditor {
  const { id, databaseName, collectionName, originalJson, path } = draft;
  const { t } = useTranslation('mongodb');
  const { session } = useWorkspace();
  const { documentDrafts } = useStores();
  const { playHaptic } = useServices();
  const toast = useToast();
  const { refreshDatabase } = useRefresh();
  const [text, setText] = useState(draft.text);
  const [isRestored] = useState(() => documentDrafts.find(id) !== undefined);
  const [conflict, setConflict] = useState<SaveOutcome | null>(null);
  const original = useMemo(() => (originalJson === null ? null : parseJsonObject(originalJson)), [originalJson]);
  const isInsert = original === null || conflict?.status === 'missing';

  function closeDraft(): void {
    documentDrafts.remove(id);
    onClose();
  }

  async function writeDraft(): Promise<SaveOutcome> {
    const target = { database: getBrowseDatabase({ session, databaseName }), collectionName };
    const edited = parseDraftText(original, path, text);
    if (!isInsert)
      return saveDocument(target, original, edited, conflict?.status === 'changed' ? conflict.changes : []);
    await insertDocument(target, edited);
    return { status: 'saved' };
  }

  function handleOutcome(outcome: SaveOutcome): void {
    void refreshDatabase();
    if (outcome.status === 'saved') {
      toast.showSuccess(t(isInsert ? 'editor.inserted' : 'editor.saved'));
      closeDraft();
    } else {
      playHaptic('error');
      dismissKeyboard();
      setConflict(outcome);
    }
  }

  const write = useMutation({ mutationFn: writeDraft, onSuccess: handleOutcome, onError: () => playHaptic('error') });

  function changeText(nextText: string): void {
    setText(nextText);
    if (write.isError) write.reset();
    try {
      documentDrafts.save({ ...draft, text: nextText });
    } catch (error) {
      toast.showError(error);
    }
  }

  return {
    original,
    text,
    hasUnsavedChanges: isRestored || text !== draft.text,
    isInsert,
    isSaving: write.isPending,
    conflict,
    error: write.error,
    changeText,
    saveDraft: () => write.mutate(),
    closeDraft,
  };
}
