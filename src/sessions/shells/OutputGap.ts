/** Set and reset mode, the scroll region, DECSTR, RIS, the keypad mode and the character sets. */
const STATE_SEQUENCE = /\x1b(?:\[(\??)(\d{1,4}(?:;\d{1,4})*)([hl])|\[[\d;]{0,9}r|\[!p|[c=>]|[()][0B])/g;
const SAVE_CURSOR = '\x1b7';
const RESTORE_CURSOR = '\x1b8';
/** Starts with CAN, which ends an unfinished escape sequence. */
const MARKER = '\x18\x1b[m\r\n[…]\r\n';

/** Replaces discarded output with its lasting effects, such as the active screen and the encoding of keys and pastes. */
export class OutputGap {
  /** In the order of their last occurrence, so that replaying them ends in the same state. */
  private readonly sequences = new Map<string, string>();

  addOutput(text: string): void {
    for (const [sequence, prefix, modes, action] of text.matchAll(STATE_SEQUENCE)) {
      if (modes) {
        for (const mode of modes.split(';')) this.addSequence(`\x1b[${prefix}${mode}${action}`);
      } else if (sequence.endsWith('r')) {
        // Setting the region moves the cursor home.
        this.addSequence(SAVE_CURSOR + sequence + RESTORE_CURSOR, 'scrollRegion');
      } else {
        this.addSequence(sequence);
      }
    }
  }

  /** Saves the cursor below the marker, because leaving the alternate screen restores it. */
  getReplacementText(): string {
    return MARKER + SAVE_CURSOR + [...this.sequences.values()].join('');
  }

  private addSequence(sequence: string, key = sequence): void {
    this.sequences.delete(key);
    this.sequences.set(key, sequence);
  }
}
