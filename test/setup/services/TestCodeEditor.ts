import { createElement, type ReactElement, useImperativeHandle } from 'react';
import type { CodeEditorProps, EditorCommand, TextRange } from '../../../src/services/CodeEditor';

/**
 * Stands in for the CodeMirror page, which Jest cannot render; the browser tests cover the real one. It renders the
 * `TextInput` host element by name, so that plain Node tests can import the services without React Native.
 */
export function TestCodeEditor({
  ref,
  document,
  options,
  errorRange,
  onChange,
  onFocus,
}: CodeEditorProps): ReactElement {
  function emitChange(text: string, selection: TextRange = { start: text.length, end: text.length }): void {
    onChange({ id: document.id, text, selection, canUndo: false, canRedo: false });
  }

  function executeCommand(command: EditorCommand): void {
    if (command.type === 'setCursor') emitChange(document.text, { start: command.index, end: command.index });
    if (command.type !== 'insert') return;
    const { start, end } = command.range ?? document.selection;
    const cursorIndex = start + (command.cursorIndex ?? command.text.length);
    const text = document.text.slice(0, start) + command.text + document.text.slice(end);
    emitChange(text, { start: cursorIndex, end: cursorIndex });
  }

  useImperativeHandle(ref, () => ({ executeCommand, formatSql: async (statements) => statements }));

  return createElement('TextInput', {
    'aria-label': options.accessibilityLabel,
    multiline: true,
    value: document.text,
    selection: document.selection,
    errorRange,
    onFocus,
    onChangeText: (text: string) => emitChange(text),
    onSelectRange: (selection: TextRange) => emitChange(document.text, selection),
  });
}
