import type { EditorChange, EditorCommand, EditorDocument, SqlLanguageName, TextRange } from '../../CodeEditor';

export type PageRequest =
  | EditorCommand
  | { type: 'open'; document: EditorDocument }
  | { type: 'markError'; range: TextRange | null }
  | { type: 'formatSql'; statements: string[]; languageName: SqlLanguageName };

/** Replaces a range of the text that the preceding edits left. */
export interface TextEdit extends TextRange {
  text: string;
}

export type PageEvent =
  | { type: 'ready' }
  | { type: 'focused' }
  /** The text crosses the bridge whole only here, so that a keystroke in a long script is a short message. */
  | { type: 'opened'; change: EditorChange }
  | { type: 'changed'; change: Omit<EditorChange, 'text'>; edits: TextEdit[] }
  | { type: 'runShortcut'; isShiftPressed: boolean }
  | { type: 'resized'; contentHeight: number }
  | { type: 'formatted'; layouts: (string | null)[] };
