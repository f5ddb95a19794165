import type { TerminalSize } from '../../../modules/database-driver/src';
import type { OutputSegment } from '../../services/TerminalView';
import { OutputGap } from './OutputGap';

/** Lengths are in UTF-16 code units. */
export const MAX_LOG_LENGTH = 2 * 1024 * 1024;
export const COMPACTION_LENGTH = 512 * 1024;
const MERGED_SEGMENT_LENGTH = 32 * 1024;
const MAX_MOVED_SEQUENCE_LENGTH = 256;

const UNFINISHED_SEQUENCE = /\x1b(\[[0-?]*[ -/]*|[\]P][^\x07\x1b]*|[ -/]*)$/;

export function isSameSize(first: TerminalSize, second: TerminalSize): boolean {
  return first.columnCount === second.columnCount && first.rowCount === second.rowCount;
}

/** What rebuilds a shell's terminal: its last snapshot and the output since, within a fixed amount of memory. */
export class OutputLog {
  private snapshot: OutputSegment | null = null;
  private segments: OutputSegment[] = [];
  private length = 0;
  private isCompacting = false;
  /** Null while no output has been discarded since the snapshot. */
  private gap: OutputGap | null = null;

  get hasGap(): boolean {
    return this.gap !== null;
  }

  append({ text, size }: OutputSegment): void {
    const lastSegment = this.segments.at(-1);
    if (lastSegment && lastSegment.text.length < MERGED_SEGMENT_LENGTH && isSameSize(lastSegment.size, size)) {
      lastSegment.text += text;
    } else {
      this.segments.push({ text, size });
    }
    this.length += text.length;
    while (this.length > MAX_LOG_LENGTH) this.discardOldestSegment();
  }

  listSegments(): OutputSegment[] {
    const gapText = this.gap?.getReplacementText() ?? '';
    const segments = this.segments.map(({ text, size }, index) => ({
      text: index === 0 ? gapText + text : text,
      size,
    }));
    return this.snapshot ? [this.snapshot, ...segments] : segments;
  }

  /** Replaces a long log with a snapshot. `createSnapshot` must cover exactly the output appended so far. */
  async compact(createSnapshot: () => Promise<OutputSegment | null>): Promise<void> {
    const lastSegment = this.segments.at(-1);
    if (!lastSegment || this.isCompacting || this.length < COMPACTION_LENGTH) return;
    // A snapshot lacks the parser's state, so the rest of the sequence would be replayed as text.
    if (UNFINISHED_SEQUENCE.test(lastSegment.text)) return;

    const firstNewSegment = { text: '', size: lastSegment.size };
    this.segments.push(firstNewSegment);
    this.isCompacting = true;
    const snapshot = await createSnapshot();
    this.isCompacting = false;

    const firstNewIndex = this.segments.indexOf(firstNewSegment);
    if (!snapshot || firstNewIndex === -1) return;
    this.snapshot = snapshot;
    this.gap = null;
    this.segments = this.segments.slice(firstNewIndex);
    this.length = this.segments.reduce((sum, { text }) => sum + text.length, 0);
  }

  /** A sequence that continues in the next segment moves there, so that it stays whole. */
  private discardOldestSegment(): void {
    const text = this.segments.shift()?.text ?? '';
    this.length -= text.length;
    this.gap ??= new OutputGap();
    this.gap.addOutput(text);

    const [nextSegment] = this.segments;
    const [sequenceStart] = UNFINISHED_SEQUENCE.exec(text.slice(-MAX_MOVED_SEQUENCE_LENGTH)) ?? [];
    if (!nextSegment || !sequenceStart) return;
    nextSegment.text = sequenceStart + nextSegment.text;
    this.length += sequenceStart.length;
  }
}
