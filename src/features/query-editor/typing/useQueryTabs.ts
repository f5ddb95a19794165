import { useState } from 'react';
import { useStore } from 'zustand';
import type { EditorChange } from '../../../services/CodeEditor';
import { useServices } from '../../../services/ServicesContext';
import type { QueryDraft } from '../../../storage/createQueryDraftStore';
import { useStores } from '../../StoresContext';
import { useDraftSaver } from './useDraftSaver';

export interface QueryTabs {
  drafts: QueryDraft[];
  /** The active tab as the editor last reported it. */
  document: EditorChange;
  applyChange(change: EditorChange): void;
  activateTab(draft: QueryDraft): void;
  addTab(): void;
  closeTab(draft: QueryDraft): void;
  /** Shows `text` in a tab of its own, so that it never replaces or joins what the user has typed. */
  openText(text: string, title?: string): void;
}

function getNextValue(drafts: QueryDraft[], field: 'number' | 'activationOrder'): number {
  return Math.max(0, ...drafts.map((draft) => draft[field])) + 1;
}

export function useQueryTabs(profileId: string, maskSecrets: (text: string) => string): QueryTabs {
  const { createUuid } = useServices();
  const { queryDrafts } = useStores();
  const saver = useDraftSaver(maskSecrets);
  const [lastChange, setLastChange] = useState<EditorChange | null>(null);
  const [blankDraftId, setBlankDraftId] = useState(createUuid);

  const storedDrafts = useStore(queryDrafts).filter((draft) => draft.profileId === profileId);
  const blankDraft = { id: blankDraftId, profileId, number: 1, title: null, text: '', activationOrder: 0 };
  const drafts = storedDrafts.length > 0 ? storedDrafts : [blankDraft];
  const activeDraft = drafts.reduce((latest, draft) =>
    draft.activationOrder > latest.activationOrder ? draft : latest,
  );
  const { id, text } = activeDraft;
  const storedDocument = {
    id,
    text,
    selection: { start: text.length, end: text.length },
    canUndo: false,
    canRedo: false,
  };
  const document = lastChange?.id === id ? lastChange : storedDocument;

  function activateTab(draft: QueryDraft): void {
    saver.saveDraft({ ...draft, activationOrder: getNextValue(drafts, 'activationOrder') });
  }

  function createTab(fields: Partial<QueryDraft>): void {
    activateTab({ ...blankDraft, id: createUuid(), number: getNextValue(drafts, 'number'), ...fields });
  }

  function closeTab(draft: QueryDraft): void {
    queryDrafts.remove(draft.id);
    if (draft.id === blankDraftId) setBlankDraftId(createUuid());
  }

  return {
    drafts,
    document,
    activateTab,
    closeTab,
    applyChange(change) {
      setLastChange(change);
      const draft = queryDrafts.find(change.id) ?? (change.id === blankDraftId ? blankDraft : undefined);
      if (draft && draft.text !== change.text) saver.saveText(draft, change.text);
    },
    addTab() {
      if (storedDrafts.length === 0) saver.saveDraft(blankDraft);
      createTab({});
    },
    openText(newText, title) {
      const identicalDraft = drafts.find((draft) => draft.text === newText);
      if (identicalDraft) return activateTab(identicalDraft);
      const fields = { text: newText, title: title ?? null };
      if (document.text !== '') return createTab(fields);
      createTab({ ...fields, number: activeDraft.number });
      closeTab(activeDraft);
    },
  };
}
