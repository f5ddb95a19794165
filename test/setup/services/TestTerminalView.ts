import { createElement, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { TerminalViewProps } from '../../../src/services/TerminalView';
import { createHeadlessEmulator } from '../terminal/createHeadlessEmulator';

/** Stands in for the xterm.js page and renders its buffer as text. Browser tests cover search, links and scrolling. */
export function TestTerminalView({ onReady, onMeasure }: TerminalViewProps): ReactElement {
  const [text, setText] = useState('');

  const loadView = useEffectEvent(() => {
    const { emulator, terminal } = createHeadlessEmulator();
    const subscription = terminal.onWriteParsed(() => setText(emulator.readText('all')));
    onReady({
      write: (segment) => emulator.write(segment),
      createSnapshot: () => emulator.createSnapshot(),
      readText: async (scope) => emulator.readText(scope),
      findText: async () => null,
      tapPoint: async () => null,
      scrollBy() {},
      scrollToBottom() {},
    });
    onMeasure({ columnCount: 50, rowCount: 20 });
    return () => subscription.dispose();
  });
  useEffect(() => loadView(), []);

  return createElement('Text', { testID: 'terminal-text' }, text);
}
