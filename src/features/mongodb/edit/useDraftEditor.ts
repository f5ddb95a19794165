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
import { useExclusiveMutation } from '../../useExclusiveMutation';
import type { DraftControls } from '../../workspace/DraftSheetFrame';
import { useStoredDraft } from '../../workspace/useStoredDraft';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getBrowseDatabase } from '../MongodbScope';
import { useRefresh } from '../useRefresh';
import { parseDraftText } from './draftText';

export interface DraftEditor extends DraftControls {
  draft: DocumentDraft;
  original: JsonObject | null;
  /** Why the last save wrote nothing. Saving again accepts it. */
  conflict: SaveOutcome | null;
  changeText: (text: string) => void;
}

export function useDraftEditor(initialDraft: DocumentDraft, onClose: () => void): DraftEditor {
  const { t } = useTranslation(['mongodb', 'shared']);
  const { session } = useWorkspace();
  const { playHaptic } = useServices();
  const toast = useToast();
  const { refreshDatabase } = useRefresh();
  const { changeDraft, ...storedDraft } = useStoredDraft(useStores().documentDrafts, initialDraft, onClose);
  const { databaseName, collectionName, originalJson, path, text, defaultId } = storedDraft.draft;
  const [conflict, setConflict] = useState<SaveOutcome | null>(null);
  const original = useMemo(() => (originalJson === null ? null : parseJsonObject(originalJson)), [originalJson]);
  const isInsert = original === null || conflict?.status === 'missing';
  const saveLabel = t(conflict ? 'editor.applyEdit' : 'shared:save');

  async function writeDraft(): Promise<SaveOutcome> {
    const target = { database: getBrowseDatabase({ session, databaseName }), collectionName };
    const edited = parseDraftText(original, path, text);
    const acceptedChanges = conflict?.status === 'changed' ? conflict.changes : [];
    if (!isInsert) return saveDocument(target, original, edited, acceptedChanges);
    await insertDocument(target, edited, defaultId ? new Map([['$oid', defaultId]]) : original?.get('_id'));
    return { status: 'saved' };
  }

  function handleOutcome(outcome: SaveOutcome): void {
    void refreshDatabase();
    if (outcome.status === 'saved') {
      toast.showSuccess(t(isInsert ? 'editor.inserted' : 'editor.saved'));
      storedDraft.closeDraft();
    } else {
      playHaptic('error');
      setConflict(outcome);
    }
  }

  const write = useExclusiveMutation({
    mutationFn: writeDraft,
    onSuccess: handleOutcome,
    onError: () => playHaptic('error'),
  });

  function changeText(nextText: string): void {
    changeDraft({ text: nextText });
    if (write.isError) write.reset();
  }

  function saveDraft(): void {
    // Text typed during the write would be lost when the sheet closes.
    dismissKeyboard();
    write.mutate();
  }

  return {
    ...storedDraft,
    original,
    conflict,
    isSaving: write.isPending,
    error: write.error,
    mainAction: { label: isInsert ? t('editor.insert') : saveLabel, onPress: saveDraft },
    changeText,
  };
}
