import {
  cursorCharLeft,
  cursorCharRight,
  defaultKeymap,
  history,
  historyKeymap,
  isolateHistory,
  redo,
  redoDepth,
  undo,
  undoDepth,
} from '@codemirror/commands';
import { bracketMatching, indentService } from '@codemirror/language';
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import { EditorView, highlightSpecialChars, keymap, lineNumbers, placeholder, type ViewUpdate } from '@codemirror/view';
import type { EditorChange, EditorCommand, EditorDocument, EditorOptions } from '../../CodeEditor';
import { createLanguageExtension } from './createLanguageExtension';
import { createThemeExtension } from './createThemeExtension';
import { formatStatements } from './formatStatements';
import { errorMark, retainedSelectionMark, setErrorRange } from './marks';
import type { PageEvent, PageRequest, TextEdit } from './pageMessages';

// With EditContext, Android's WebView misplaces the cursor and does not scroll it into view.
Object.assign(EditorView, { EDIT_CONTEXT: false });

/** On iOS, `spellcheck="false"` is also what turns off Smart Punctuation. */
const VERBATIM_INPUT_ATTRIBUTES = { autocapitalize: 'none', autocorrect: 'off', spellcheck: 'false' };
const KEY_COMMANDS = { moveLeft: cursorCharLeft, moveRight: cursorCharRight, undo, redo };

function describeState(id: string, state: EditorState): Omit<EditorChange, 'text'> {
  const selection = { start: state.selection.main.from, end: state.selection.main.to };
  return { id, selection, canUndo: undoDepth(state) > 0, canRedo: redoDepth(state) > 0 };
}

function listEdits({ changes }: ViewUpdate): TextEdit[] {
  const edits: TextEdit[] = [];
  changes.iterChanges((oldStart, oldEnd, start, _end, insertedText) => {
    edits.push({ start, end: start + oldEnd - oldStart, text: insertedText.toString() });
  });
  return edits;
}

/** Owns the CodeMirror view inside the page. Each document keeps its own undo history. */
export class EditorPageController {
  private readonly view: EditorView;
  private readonly emitEvent: (event: PageEvent) => void;
  private readonly resizeObserver = new ResizeObserver(() => this.revealCursor());
  private readonly optionsCompartment = new Compartment();
  private readonly inactiveStates = new Map<string, EditorState>();
  private optionsExtension: Extension = [];
  private documentId: string | null = null;
  private contentHeight = 0;

  constructor(parent: HTMLElement, emitEvent: (event: PageEvent) => void) {
    this.emitEvent = emitEvent;
    this.view = new EditorView({ parent, extensions: EditorView.editable.of(false) });
    this.resizeObserver.observe(parent);
  }

  destroy(): void {
    this.resizeObserver.disconnect();
    this.view.destroy();
  }

  setOptions(options: EditorOptions): void {
    this.optionsExtension = [
      createLanguageExtension(options.language),
      createThemeExtension(options),
      placeholder(options.placeholder),
      EditorView.contentAttributes.of({ ...VERBATIM_INPUT_ATTRIBUTES, 'aria-label': options.accessibilityLabel }),
    ];
    this.applyOptions();
  }

  handleRequest(request: PageRequest): void {
    if (request.type === 'open') {
      this.openDocument(request.document);
    } else if (request.type === 'markError') {
      this.view.dispatch({ effects: setErrorRange.of(request.range) });
    } else if (request.type === 'formatSql') {
      this.emitEvent({ type: 'formatted', layouts: formatStatements(request.statements, request.languageName) });
    } else {
      this.executeCommand(request);
    }
  }

  private executeCommand(command: EditorCommand): void {
    const { view } = this;
    const { doc, selection } = view.state;
    switch (command.type) {
      case 'blur':
        view.contentDOM.blur();
        return;
      case 'close':
        this.inactiveStates.delete(command.documentId);
        if (this.documentId === command.documentId) this.documentId = null;
        return;
      case 'replaceText':
        if (doc.toString() !== command.expectedText) return;
        view.dispatch({
          changes: { from: 0, to: doc.length, insert: command.text },
          selection: { anchor: command.text.length },
          annotations: isolateHistory.of('full'),
        });
        return;
      case 'insert': {
        const from = Math.min(command.range?.start ?? selection.main.from, doc.length);
        const to = Math.min(command.range?.end ?? selection.main.to, doc.length);
        view.dispatch({
          changes: { from, to, insert: command.text },
          selection: { anchor: from + (command.cursorIndex ?? command.text.length) },
          scrollIntoView: true,
          userEvent: 'input.complete',
        });
        break;
      }
      case 'setCursor':
        view.dispatch({ selection: { anchor: Math.min(command.index, doc.length) }, scrollIntoView: true });
        break;
      default:
        KEY_COMMANDS[command.type](view);
    }
    view.focus();
  }

  private openDocument(document: EditorDocument): void {
    if (this.documentId !== null) this.inactiveStates.set(this.documentId, this.view.state);
    this.documentId = document.id;
    const state = this.inactiveStates.get(document.id) ?? this.createState(document);
    this.view.setState(state);
    this.emitEvent({ type: 'opened', change: { ...describeState(document.id, state), text: state.doc.toString() } });
    this.applyOptions();
    this.view.dispatch({ scrollIntoView: true });
  }

  private createState({ text, selection }: EditorDocument): EditorState {
    const emitRunShortcut = (isShiftPressed: boolean): boolean => {
      this.emitEvent({ type: 'runShortcut', isShiftPressed });
      return true;
    };
    // Android's Back closes the keyboard but keeps the focus, so the next tap has no focus event.
    const emitFocused = (): void => this.emitEvent({ type: 'focused' });

    return EditorState.create({
      doc: text,
      selection: { anchor: selection.start, head: selection.end },
      extensions: [
        // By default CodeMirror drops each carriage return, which would change a pasted string literal.
        EditorState.lineSeparator.of('\n'),
        keymap.of([
          { key: 'Ctrl-Enter', run: () => emitRunShortcut(false), shift: () => emitRunShortcut(true) },
          { key: 'Cmd-Enter', run: () => emitRunShortcut(false), shift: () => emitRunShortcut(true) },
          ...defaultKeymap,
          ...historyKeymap,
        ]),
        // A new line keeps the indentation of the line above, instead of indenting every clause after the first.
        indentService.of(() => null),
        history(),
        lineNumbers(),
        bracketMatching(),
        highlightSpecialChars({ addSpecialChars: /\u00a0/ }),
        errorMark,
        retainedSelectionMark,
        EditorView.lineWrapping,
        EditorView.domEventObservers({ focus: emitFocused, click: emitFocused }),
        EditorView.updateListener.of((update) => this.handleUpdate(update)),
        this.optionsCompartment.of([]),
      ],
    });
  }

  private applyOptions(): void {
    this.view.dispatch({ effects: this.optionsCompartment.reconfigure(this.optionsExtension) });
  }

  private handleUpdate(update: ViewUpdate): void {
    if (this.documentId !== null && (update.docChanged || update.selectionSet)) {
      this.emitEvent({
        type: 'changed',
        change: describeState(this.documentId, update.state),
        edits: listEdits(update),
      });
    }
    const contentHeight = Math.ceil(this.view.contentHeight);
    if (contentHeight === this.contentHeight) return;
    this.contentHeight = contentHeight;
    this.emitEvent({ type: 'resized', contentHeight });
  }

  private revealCursor(): void {
    if (!this.view.hasFocus) return;
    // iOS scrolls the whole page for the keyboard before the native layout has made the editor smaller.
    window.scrollTo(0, 0);
    this.view.dispatch({ scrollIntoView: true });
  }
}
