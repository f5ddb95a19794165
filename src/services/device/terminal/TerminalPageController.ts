import { FitAddon } from '@xterm/addon-fit';
import { type ISearchOptions, SearchAddon } from '@xterm/addon-search';
import { Terminal } from '@xterm/xterm';
import type { SearchDirection, SearchResult, TerminalAppearance } from '../../TerminalView';
import { measureTextZoom } from '../dom/measureTextZoom';
import { PAGE_FONT_FAMILY } from '../dom/usePageFont';
import type { PageCall, PageEvent, PageRequest } from './pageMessages';
import { EMULATOR_OPTIONS, TerminalEmulator } from './TerminalEmulator';
import { TerminalPointer } from './TerminalPointer';

const NO_MATCHES: SearchResult = { matchIndex: -1, matchCount: 0 };

/** Owns xterm.js inside the page, and answers the native side's requests. */
export class TerminalPageController {
  private readonly terminal = new Terminal({
    ...EMULATOR_OPTIONS,
    fontFamily: `"${PAGE_FONT_FAMILY}", monospace`,
    lineHeight: 1.07,
    cursorInactiveStyle: 'block',
    minimumContrastRatio: 4.5,
    // Also the width of the scrollbar.
    overviewRuler: { width: 4 },
  });
  private readonly emulator = new TerminalEmulator(this.terminal);
  private readonly fitAddon = new FitAddon();
  private readonly searchAddon = new SearchAddon();
  private readonly resizeObserver = new ResizeObserver(() => this.emitSize());
  private readonly pointer: TerminalPointer;
  private readonly container: HTMLElement;
  private readonly emitEvent: (event: PageEvent) => void;
  private searchOptions: ISearchOptions = {};
  private searchQuery = '';
  private searchResult = NO_MATCHES;

  constructor(container: HTMLElement, emitEvent: (event: PageEvent) => void) {
    const { terminal } = this;
    this.container = container;
    this.emitEvent = emitEvent;
    terminal.loadAddon(this.fitAddon);
    terminal.loadAddon(this.searchAddon);
    terminal.open(container);
    // Input is native, so xterm's own field must never take the focus.
    terminal.textarea?.remove();
    // xterm.js draws no cursor until it has had the focus or a buffer has been selected.
    terminal.write('\x1b[?1047l');

    this.pointer = new TerminalPointer(terminal, () => this.emitInput());
    this.searchAddon.onDidChangeResults(({ resultIndex, resultCount }) => {
      this.searchResult = { matchIndex: resultIndex, matchCount: resultCount };
    });
    this.resizeObserver.observe(container);
  }

  setAppearance({ fontSize, colors, ansiColors }: TerminalAppearance): void {
    this.terminal.options.fontSize = fontSize / measureTextZoom();
    this.terminal.options.theme = {
      ...ansiColors,
      background: colors.background,
      foreground: colors.text,
      cursor: colors.accent,
      cursorAccent: colors.onAccent,
      selectionBackground: colors.accent,
      selectionForeground: colors.onAccent,
      overviewRulerBorder: colors.background,
      scrollbarSliderBackground: colors.textMuted,
    };
    const decorations = {
      matchBackground: colors.warningSoft,
      matchBorder: colors.warning,
      matchOverviewRuler: colors.warning,
      activeMatchBackground: colors.accent,
      activeMatchBorder: colors.accent,
      activeMatchColorOverviewRuler: colors.accent,
    };
    this.searchOptions = { decorations };
    // Highlights keep the colors that they were created with.
    this.searchAddon.clearDecorations();
    this.findText(this.searchQuery, 'previous');
    this.emitSize();
  }

  async handleRequest(request: PageRequest): Promise<void> {
    let result: unknown = null;
    try {
      result = await this.executeCall(request);
    } finally {
      // A write without a response would pause the shell for good.
      if (request.id !== undefined) this.emitEvent({ type: 'response', id: request.id, result });
    }
  }

  destroy(): void {
    this.pointer.stopFling();
    this.resizeObserver.disconnect();
    this.terminal.dispose();
  }

  private executeCall(call: PageCall): unknown {
    switch (call.type) {
      case 'write':
        return this.emulator.write(call.segment);
      case 'createSnapshot':
        return this.emulator.createSnapshot();
      case 'readText':
        return this.emulator.readText(call.scope);
      case 'findText':
        return this.findText(call.query, call.direction);
      case 'tapPoint':
        return this.pointer.tapPoint(call.point);
      case 'scrollBy':
        return this.pointer.scrollBy(call.motion);
      case 'scrollToBottom':
        this.pointer.stopFling();
        return this.terminal.scrollToBottom();
    }
  }

  private findText(query: string, direction: SearchDirection): SearchResult {
    this.pointer.stopFling();
    this.searchQuery = query;
    if (query === '') {
      this.searchAddon.clearDecorations();
      this.terminal.clearSelection();
      return NO_MATCHES;
    }
    if (direction === 'next') this.searchAddon.findNext(query, this.searchOptions);
    else this.searchAddon.findPrevious(query, this.searchOptions);
    return this.searchResult;
  }

  private emitInput(): void {
    const text = this.emulator.takeEmittedData();
    if (text !== '') this.emitEvent({ type: 'input', text });
  }

  private emitSize(): void {
    const dimensions = this.fitAddon.proposeDimensions();
    if (!dimensions || this.container.clientHeight === 0) return;
    this.emitEvent({ type: 'measured', size: { columnCount: dimensions.cols, rowCount: dimensions.rows } });
  }
}
