import type { TerminalSize } from '../../modules/database-driver/src';

/** Shell output, with the size that the terminal had when it arrived. */
export interface OutputSegment {
  text: string;
  size: TerminalSize;
}

/** The modes with which a program changes how input is encoded. */
export interface InputModes {
  hasApplicationCursorKeys: boolean;
  hasBracketedPaste: boolean;
}

export interface WriteResult {
  /** The terminal's answers to the queries in the segment, such as a cursor position report. */
  reply: string;
  modes: InputModes;
}

/** Calls run in order. Each resolves null if the view is unmounted or reloaded before it answers. */
export interface TerminalDisplay {
  write(segment: OutputSegment): Promise<WriteResult | null>;
  /** Returns output that rebuilds the screen, the scrollback and the modes on a reset terminal. */
  createSnapshot(): Promise<OutputSegment | null>;
}

/** In points from the view's top left corner. */
export interface ViewPoint {
  x: number;
  y: number;
}

/** Positive values move toward newer output. */
export interface ScrollMotion {
  point: ViewPoint;
  distance: number;
  /** In points a second. Scrolling continues at this speed and slows down. */
  velocity: number;
}

/** `viewport` is the visible rows and a limited number of rows before them. */
export type TextScope = 'all' | 'viewport';

export type SearchDirection = 'previous' | 'next';

export interface SearchResult {
  /** -1 when the selected match is not among the counted ones. */
  matchIndex: number;
  matchCount: number;
}

export interface TerminalViewHandle extends TerminalDisplay {
  readText(scope: TextScope): Promise<string | null>;
  /** An empty `query` clears the highlights. */
  findText(query: string, direction: SearchDirection): Promise<SearchResult | null>;
  /** Returns the URL of the link at `point`. Without one, a program that tracks the mouse receives a click. */
  tapPoint(point: ViewPoint): Promise<string | null>;
  scrollBy(motion: ScrollMotion): void;
  scrollToBottom(): void;
}

type AnsiColorName = 'black' | 'red' | 'green' | 'yellow' | 'blue' | 'magenta' | 'cyan' | 'white';

export interface TerminalAppearance {
  fontSize: number;
  colors: Record<'background' | 'text' | 'textMuted' | 'accent' | 'onAccent' | 'warning' | 'warningSoft', string>;
  ansiColors: Record<AnsiColorName | `bright${Capitalize<AnsiColorName>}`, string>;
}

/** The view only draws. Its owner handles touches and keys, so the web view never takes the focus from the input. */
export interface TerminalViewProps {
  /** Keep its identity stable: each new object is sent to the view. */
  appearance: TerminalAppearance;
  /** Called with a new handle each time that the view has loaded, which leaves it blank. */
  onReady(view: TerminalViewHandle): void;
  /** Reports how many whole rows and columns fit. The terminal takes that size with the next segment that has it. */
  onMeasure(size: TerminalSize): void;
  /** Receives the mouse reports and cursor keys that `tapPoint` and `scrollBy` produce in a full-screen program. */
  onInput(text: string): void;
}
