import type { Terminal as HeadlessTerminal } from '@xterm/headless';
import type { Terminal } from '@xterm/xterm';

const CURSOR_VISIBILITY_MODE = 25;
const SGR_MOUSE_MODE = 1006;

/**
 * Follows the state that the serialize addon omits: cursor visibility, mouse encoding and the scroll region.
 * Returns a function that gives the sequences that restore it.
 */
export function trackUnserializedState(terminal: Terminal | HeadlessTerminal): () => string {
  const modeSequences = new Map<number, string>();
  let scrollRegion = '';

  // A handler that returns false passes the sequence on to xterm.js.
  for (const final of ['h', 'l']) {
    terminal.parser.registerCsiHandler({ prefix: '?', final }, (modes) => {
      for (const mode of [CURSOR_VISIBILITY_MODE, SGR_MOUSE_MODE]) {
        if (modes.includes(mode)) modeSequences.set(mode, `\x1b[?${mode}${final}`);
      }
      return false;
    });
  }
  terminal.parser.registerCsiHandler({ final: 'r' }, ([top, bottom]) => {
    scrollRegion = `\x1b[${top || 1};${bottom || terminal.rows}r`;
    return false;
  });
  terminal.parser.registerCsiHandler({ intermediates: '!', final: 'p' }, () => {
    modeSequences.delete(CURSOR_VISIBILITY_MODE);
    scrollRegion = '';
    return false;
  });
  terminal.parser.registerEscHandler({ final: 'c' }, () => {
    modeSequences.delete(SGR_MOUSE_MODE);
    scrollRegion = '';
    return false;
  });
  terminal.onResize(() => (scrollRegion = ''));
  terminal.buffer.onBufferChange(() => (scrollRegion = ''));

  return () => {
    const { cursorX, cursorY } = terminal.buffer.active;
    // Setting the region moves the cursor home.
    const regionSequence = scrollRegion && `${scrollRegion}\x1b[${cursorY + 1};${cursorX + 1}H`;
    return [...modeSequences.values(), regionSequence].join('');
  };
}
