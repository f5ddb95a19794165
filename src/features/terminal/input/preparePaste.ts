import type { InputModes } from '../../../services/TerminalView';

/** ESC could end a bracketed paste early, and characters such as Ctrl-O run a line without Enter. */
const CONTROL_CHARACTERS = /[\x00-\x08\x0b-\x1f\x7f-\x9f]/g;

interface Paste {
  data: string;
  /** The lines that the program receives, without an empty last one. */
  lines: string[];
  /** True when the program will take a line break as Enter. */
  runsImmediately: boolean;
}

export function preparePaste(text: string, { hasBracketedPaste }: Pick<InputModes, 'hasBracketedPaste'>): Paste {
  const printableText = text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '');
  const body = printableText.replaceAll('\n', '\r');
  return {
    data: hasBracketedPaste ? `\x1b[200~${body}\x1b[201~` : body,
    lines: printableText.replace(/\n$/, '').split('\n'),
    runsImmediately: !hasBracketedPaste && printableText.includes('\n'),
  };
}
