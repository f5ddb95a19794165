import type { KeyPress } from '../../../services/KeyboardCapture';
import type { InputModes } from '../../../services/TerminalView';

const ESC = '\x1b';

const CURSOR_KEY_FINALS: Record<string, string> = {
  ArrowUp: 'A',
  ArrowDown: 'B',
  ArrowRight: 'C',
  ArrowLeft: 'D',
  Home: 'H',
  End: 'F',
};
const FUNCTION_KEY_FINALS: Record<string, string> = { F1: 'P', F2: 'Q', F3: 'R', F4: 'S' };
const TILDE_KEY_CODES: Record<string, number> = {
  Insert: 2,
  Delete: 3,
  PageUp: 5,
  PageDown: 6,
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
};
const KEY_CHARACTERS: Record<string, string> = { Escape: ESC, Tab: '\t', Enter: '\r', Backspace: '\x7f' };
/** What Ctrl makes of the keys outside `@`, the letters and `[\]^_`. */
const CONTROL_ALIASES: Record<string, string> = {
  ' ': '\x00',
  '2': '\x00',
  '3': ESC,
  '4': '\x1c',
  '5': '\x1d',
  '6': '\x1e',
  '7': '\x1f',
  '-': '\x1f',
  '/': '\x1f',
  '8': '\x7f',
  '?': '\x7f',
  '\x7f': '\b',
};

function applyCtrl(character: string): string {
  if (/^[@-_a-z]$/.test(character)) return String.fromCharCode(character.charCodeAt(0) & 0x1f);
  return CONTROL_ALIASES[character] ?? character;
}

/** Returns what xterm sends for a key press. */
export function encodeKey(
  { key, hasCtrl = false, hasAlt = false, hasShift = false }: KeyPress,
  { hasApplicationCursorKeys }: Pick<InputModes, 'hasApplicationCursorKeys'>,
): string {
  const modifierCode = 1 + Number(hasShift) + 2 * Number(hasAlt) + 4 * Number(hasCtrl);
  const isModified = modifierCode > 1;

  const final = CURSOR_KEY_FINALS[key] ?? FUNCTION_KEY_FINALS[key];
  if (final !== undefined) {
    if (isModified) return `${ESC}[1;${modifierCode}${final}`;
    return hasApplicationCursorKeys || key in FUNCTION_KEY_FINALS ? `${ESC}O${final}` : `${ESC}[${final}`;
  }

  const code = TILDE_KEY_CODES[key];
  if (code !== undefined) return isModified ? `${ESC}[${code};${modifierCode}~` : `${ESC}[${code}~`;
  if (key === 'Tab' && hasShift) return `${ESC}[Z`;

  const character = KEY_CHARACTERS[key] ?? key;
  return (hasAlt ? ESC : '') + (hasCtrl ? applyCtrl(character) : character);
}
