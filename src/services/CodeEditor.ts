import type { Ref } from 'react';

/** UTF-16 offsets, with `start` at or before `end`. */
export interface TextRange {
  start: number;
  end: number;
}

export interface EditorDocument {
  id: string;
  text: string;
  selection: TextRange;
}

export type SqlLanguageName = 'postgresql' | 'mysql' | 'mariadb' | 'sqlite';

export interface EditorLanguage {
  /** `commandLine` is a command word followed by arguments that may be quoted. */
  name: SqlLanguageName | 'json' | 'commandLine';
  keywords: string[];
  functionNames: string[];
}

type EditorColorName =
  | 'text'
  | 'textMuted'
  | 'accent'
  | 'accentSoft'
  | 'danger'
  | 'syntaxKeyword'
  | 'syntaxString'
  | 'syntaxNumber'
  | 'syntaxFunction';

export interface EditorOptions {
  language: EditorLanguage;
  colors: Record<EditorColorName, string>;
  isDark: boolean;
  fontSize: number;
  accessibilityLabel: string;
  placeholder: string;
}

export type EditorCommand =
  /** Replaces `range`, or else the selection. The cursor lands at `cursorIndex` in `text`, or else after it. */
  | { type: 'insert'; text: string; range?: TextRange; cursorIndex?: number }
  /** Does nothing if the user has typed since `expectedText` was read. */
  | { type: 'replaceText'; expectedText: string; text: string }
  | { type: 'setCursor'; index: number }
  /** Releases the text and undo history of a document that will not be opened again. */
  | { type: 'close'; documentId: string }
  | { type: 'moveLeft' | 'moveRight' | 'undo' | 'redo' | 'blur' };

export interface CodeEditorHandle {
  executeCommand(command: EditorCommand): void;
  /** Returns a layout for each statement, or null for one that the formatter cannot parse. */
  formatSql(statements: string[], languageName: SqlLanguageName): Promise<(string | null)[]>;
}

export interface EditorChange extends EditorDocument {
  canUndo: boolean;
  canRedo: boolean;
}

export interface CodeEditorProps {
  ref: Ref<CodeEditorHandle>;
  /** Loaded when its id changes and when the view restarts. In between, the view owns the text and reports changes. */
  document: EditorDocument;
  /** Keep its identity stable: each new object is sent to the view. */
  options: EditorOptions;
  errorRange: TextRange | null;
  onChange(change: EditorChange): void;
  onFocus?(): void;
  /** Cmd+Enter or Ctrl+Enter. */
  onRunShortcut?(modifiers: { isShiftPressed: boolean }): void;
  onContentHeightChange?(height: number): void;
}
