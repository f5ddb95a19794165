import type { ComponentType, ReactNode } from 'react';
import type { CompletionList } from '../../engines/Completion';
import type { CodeEditorHandle, EditorLanguage, TextRange } from '../../services/CodeEditor';
import type { CodeSpan } from '../../ui/CodeText';
import type { QueryRunner } from './run/QueryRunner';
import type { CompletedRun, RunPreparer } from './run/Run';

export interface QueryTemplate {
  title: string;
  text: string;
}

export interface OutputViewProps<Output> {
  output: Output;
  run: CompletedRun<Output>;
  runner: QueryRunner<Output>;
  /** Null unless the run also failed. The view decides where it goes. */
  failureCard: ReactNode;
}

/** How the editor treats the text of one family of engines. */
export interface EditorTextSupport {
  editorLabel: string;
  placeholder: string;
  /** Keep its identity stable: a new object reconfigures the editor. */
  language: EditorLanguage;
  /** The keys of the symbol bar. */
  symbols: string[];
  /** Offered while a query tab is empty. */
  templates: QueryTemplate[];
  getCompletions(text: string, cursorIndex: number): CompletionList;
  /** Replaces each secret with `PASSWORD_MASK` before text goes into the key-value store or an AI draft. */
  maskSecrets(text: string): string;
  /** Colors the entries of the history and the saved queries. */
  highlightText?(text: string): CodeSpan[];
  formatText?(text: string, editor: CodeEditorHandle): Promise<string>;
  /** Present when a text can hold several statements. */
  findStatementRange?(text: string, cursorIndex: number): Promise<TextRange | undefined>;
  /** Matches a text that may hold several statements. The default looks for a semicolon. */
  secondStatementPattern?: RegExp;
}

export interface EditorFamily<Output> extends EditorTextSupport {
  prepareRun: RunPreparer<Output>;
  OutputView: ComponentType<OutputViewProps<Output>>;
}
