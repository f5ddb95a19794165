import { SerializeAddon } from '@xterm/addon-serialize';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import type { Terminal as HeadlessTerminal } from '@xterm/headless';
import type { Terminal } from '@xterm/xterm';
import type { OutputSegment, TerminalDisplay, TextScope, WriteResult } from '../../TerminalView';
import { trackUnserializedState } from './trackUnserializedState';

export const EMULATOR_OPTIONS = { scrollback: 5000, allowProposedApi: true };

const VIEWPORT_TEXT_ROW_COUNT = 400;

/**
 * The part of the terminal that needs no DOM. xterm.js handles OSC 52 only with its clipboard addon, which is not
 * loaded, so a server can neither read nor write the clipboard.
 */
export class TerminalEmulator implements TerminalDisplay {
  private readonly terminal: Terminal | HeadlessTerminal;
  private readonly serializer = new SerializeAddon();
  private readonly serializeRemainingState: () => string;
  private lastTask: Promise<unknown> = Promise.resolve();
  private emittedData = '';

  constructor(terminal: Terminal | HeadlessTerminal) {
    this.terminal = terminal;
    terminal.loadAddon(this.serializer);
    terminal.loadAddon(new Unicode11Addon());
    terminal.unicode.activeVersion = '11';
    terminal.onData((data) => (this.emittedData += data));
    this.serializeRemainingState = trackUnserializedState(terminal);
  }

  write({ text, size }: OutputSegment): Promise<WriteResult> {
    const { terminal } = this;
    return this.enqueueTask(async () => {
      terminal.resize(size.columnCount, size.rowCount);
      await new Promise<void>((resolve) => terminal.write(text, resolve));
      const { applicationCursorKeysMode, bracketedPasteMode } = terminal.modes;
      const modes = { hasApplicationCursorKeys: applicationCursorKeysMode, hasBracketedPaste: bracketedPasteMode };
      return { reply: this.takeEmittedData(), modes };
    });
  }

  createSnapshot(): Promise<OutputSegment> {
    return this.enqueueTask(() => ({
      text: this.serializer.serialize() + this.serializeRemainingState(),
      size: { columnCount: this.terminal.cols, rowCount: this.terminal.rows },
    }));
  }

  /** Joins the rows of a wrapped line. */
  readText(scope: TextScope): string {
    const buffer = this.terminal.buffer.active;
    const endIndex = scope === 'all' ? buffer.length : buffer.viewportY + this.terminal.rows;
    const startIndex = scope === 'all' ? 0 : Math.max(0, endIndex - VIEWPORT_TEXT_ROW_COUNT);
    let text = '';
    for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
      const row = buffer.getLine(rowIndex);
      if (rowIndex > startIndex && !row?.isWrapped) text += '\n';
      text += row?.translateToString(true) ?? '';
    }
    return text.trimEnd();
  }

  /** Returns what the terminal has produced for the shell since the last call. */
  takeEmittedData(): string {
    const data = this.emittedData;
    this.emittedData = '';
    return data;
  }

  /** xterm.js parses asynchronously but resizes and serializes at once, so each task waits for the previous one. */
  private enqueueTask<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
