import type { CodeEditorHandle, CodeEditorProps, EditorCommand, SqlLanguageName } from '../../CodeEditor';
import type { PageHandle } from '../dom/usePageRequests';
import type { PageEvent, PageRequest, TextEdit } from './pageMessages';

type EditorState = Omit<CodeEditorProps, 'ref' | 'options'>;

function applyEdit(text: string, edit: TextEdit): string {
  return text.slice(0, edit.start) + edit.text + text.slice(edit.end);
}

/**
 * The native end of the editor's page. The page loads late and reloads whenever the system ends its process, so
 * commands wait for `ready`, and each `ready` restores the page from the state held here.
 */
export class EditorPageClient implements CodeEditorHandle {
  readonly pageProps = {
    ref: { current: null as PageHandle | null },
    onEvent: (event: PageEvent): void => this.handleEvent(event),
  };
  private state: EditorState;
  private isReady = false;
  private pageText = '';
  private readonly queuedRequests: PageRequest[] = [];
  /** The page answers in the order of the requests. */
  private readonly formatResolvers: ((layouts: (string | null)[]) => void)[] = [];

  constructor(state: EditorState) {
    this.state = state;
  }

  setState(state: EditorState): void {
    this.state = state;
  }

  openDocument(): void {
    if (this.isReady) this.sendRequest({ type: 'open', document: this.state.document });
  }

  markError(): void {
    if (this.isReady) this.sendRequest({ type: 'markError', range: this.state.errorRange });
  }

  executeCommand(command: EditorCommand): void {
    this.sendRequest(command);
  }

  formatSql(statements: string[], languageName: SqlLanguageName): Promise<(string | null)[]> {
    return new Promise((resolve) => {
      this.formatResolvers.push(resolve);
      this.sendRequest({ type: 'formatSql', statements, languageName });
    });
  }

  private sendRequest(request: PageRequest): void {
    if (this.isReady) this.pageProps.ref.current?.handleRequest(JSON.stringify(request));
    else this.queuedRequests.push(request);
  }

  private handleEvent(event: PageEvent): void {
    switch (event.type) {
      case 'ready':
        return this.restorePage();
      case 'opened':
        this.pageText = event.change.text;
        return this.state.onChange(event.change);
      case 'changed':
        this.pageText = event.edits.reduce(applyEdit, this.pageText);
        return this.state.onChange({ ...event.change, text: this.pageText });
      case 'focused':
        return this.state.onFocus?.();
      case 'runShortcut':
        return this.state.onRunShortcut?.(event);
      case 'resized':
        return this.state.onContentHeightChange?.(event.contentHeight);
      case 'formatted':
        return this.formatResolvers.shift()?.(event.layouts);
    }
  }

  private restorePage(): void {
    // A reloaded page never answers the requests that its predecessor received.
    if (this.isReady) this.formatResolvers.splice(0).forEach((resolve) => resolve([]));
    this.isReady = true;
    this.openDocument();
    this.markError();
    this.queuedRequests.splice(0).forEach((request) => this.sendRequest(request));
  }
}
