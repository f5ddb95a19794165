export interface Completion {
  label: string;
  /** Shown after the label, such as a column's type. */
  detail?: string;
  insertText: string;
  /** Where the cursor lands in `insertText`. The default is its end. */
  cursorIndex?: number;
}

/** Each item replaces the text from `start` to `end`. The best item comes first. */
export interface CompletionList {
  start: number;
  end: number;
  items: Completion[];
}
