import type { QueryDraft, QueryDraftStore } from '../../../storage/createQueryDraftStore';

const MAX_IMMEDIATE_TEXT_LENGTH = 20_000;
const SAVE_DELAY_MS = 1_500;

interface DraftSaverOptions {
  maskSecrets(text: string): string;
  onError(error: unknown): void;
}

/**
 * Saves each change as it happens, because the system can end the app without notice. A script too long to mask and
 * write on every keystroke is saved when typing pauses.
 */
export class DraftSaver {
  private readonly drafts: QueryDraftStore;
  private readonly options: DraftSaverOptions;
  private readonly unsavedIds = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(drafts: QueryDraftStore, options: DraftSaverOptions) {
    this.drafts = drafts;
    this.options = options;
  }

  saveDraft(draft: QueryDraft): void {
    try {
      this.drafts.save(draft, this.options.maskSecrets(draft.text));
      this.unsavedIds.delete(draft.id);
    } catch (error) {
      this.stageText(draft.id, draft.text);
      this.options.onError(error);
    }
  }

  saveText(draft: QueryDraft, text: string): void {
    if (Math.min(draft.text.length, text.length) <= MAX_IMMEDIATE_TEXT_LENGTH)
      return this.saveDraft({ ...draft, text });
    this.stageText(draft.id, text);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.flushDrafts(), SAVE_DELAY_MS);
  }

  flushDrafts(): void {
    clearTimeout(this.timer);
    for (const draft of this.drafts.getState()) {
      if (this.unsavedIds.has(draft.id)) this.saveDraft(draft);
    }
  }

  private stageText(id: string, text: string): void {
    this.drafts.stageText(id, text);
    this.unsavedIds.add(id);
  }
}
