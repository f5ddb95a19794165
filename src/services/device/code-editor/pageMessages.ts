import type { EditorChange, EditorCommand, EditorDocument, SqlLanguageName, TextRange } from '../../CodeEditor';

export type PageRequest =
  | EditorCommand
  | { type: 'open'; document: EditorDocument }
  | { type: 'markError'; range: TextRange | null }
  | { type: 'formatSql'; statements: string[]; languageName: SqlLanguageName };

export type PageEvent =
  | { type: 'ready' }
  | { type: 'focused' }
  /** `text` is null when only the selection moved, so that a long script does not cross the bridge again. */
  | { type: 'changed'; change: Omit<EditorChange, 'text'>; text: string | null }
  | { type: 'runShortcut'; isShiftPressed: boolean }
  | { type: 'resized'; contentHeight: number }
  | { type: 'formatted'; layouts: (string | null)[] };
