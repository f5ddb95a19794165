import type { TerminalSize } from '../../../../modules/database-driver/src';
import type { OutputSegment, ScrollMotion, SearchDirection, TextScope, ViewPoint } from '../../TerminalView';

/** One for each method of `TerminalViewHandle`, which gives the type of its result. */
export type PageCall =
  | { type: 'write'; segment: OutputSegment }
  | { type: 'createSnapshot' }
  | { type: 'readText'; scope: TextScope }
  | { type: 'findText'; query: string; direction: SearchDirection }
  | { type: 'tapPoint'; point: ViewPoint }
  | { type: 'scrollBy'; motion: ScrollMotion }
  | { type: 'scrollToBottom' };

/** A request without an id gets no response. */
export type PageRequest = PageCall & { id?: number };

export type PageEvent =
  | { type: 'ready' }
  | { type: 'measured'; size: TerminalSize }
  | { type: 'input'; text: string }
  | { type: 'response'; id: number; result: unknown };
