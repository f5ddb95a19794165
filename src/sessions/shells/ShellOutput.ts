import type { Unsubscribe } from '../../services/Services';
import type { InputModes, OutputSegment, TerminalDisplay } from '../../services/TerminalView';
import { OutputLog } from './OutputLog';

const DEFAULT_MODES: InputModes = { hasApplicationCursorKeys: false, hasBracketedPaste: false };
/** CAN and RIS, then what RIS leaves as it is in xterm.js: cursor visibility (DECSTR) and changed colors. */
const FULL_RESET = '\x18\x1bc\x1b[!p\x1b]104\x07\x1b]110\x07\x1b]111\x07\x1b]112\x07';
const BLANK_SIZE = { columnCount: 80, rowCount: 24 };

interface ShellOutputListeners {
  /** The terminal has answered a query in live output. */
  onReply(reply: string): void;
  /** A display was rebuilt from a log that lacks some output. */
  onIncompleteReplay(): void;
}

/** Logs a shell's output and mirrors it to the attached display, which can come and go. */
export class ShellOutput {
  private readonly log = new OutputLog();
  private readonly listeners: ShellOutputListeners;
  private readonly pendingAcknowledgements = new Set<() => void>();
  private display: TerminalDisplay | null = null;
  private displayModes = DEFAULT_MODES;
  private isDisplaySuspended = false;
  private isDisplayStale = false;

  constructor(listeners: ShellOutputListeners) {
    this.listeners = listeners;
  }

  get modes(): InputModes {
    return this.displayModes;
  }

  attachDisplay(display: TerminalDisplay): Unsubscribe {
    this.display = display;
    this.replayLog(display);
    return () => {
      if (this.display !== display) return;
      this.display = null;
      this.acknowledgePendingOutput();
    };
  }

  /** The system stops a web view in the background, so a suspended display is not waited for. */
  setDisplaySuspended(isSuspended: boolean): void {
    this.isDisplaySuspended = isSuspended;
    if (isSuspended) this.acknowledgePendingOutput();
    else if (this.display && this.isDisplayStale) this.replayLog(this.display);
  }

  /** Resolves when the display has taken `segment`, and at once without one, so a hidden shell never blocks. */
  append(segment: OutputSegment): Promise<void> {
    const { display } = this;
    this.log.append(segment);
    if (!display || this.isDisplaySuspended) {
      this.isDisplayStale = true;
      return Promise.resolve();
    }

    return new Promise((acknowledge) => {
      this.pendingAcknowledgements.add(acknowledge);
      void this.writeSegment(display, segment).then((reply) => {
        if (this.pendingAcknowledgements.delete(acknowledge) && reply !== '') this.listeners.onReply(reply);
        acknowledge();
      });
      void this.log.compact(() => display.createSnapshot());
    });
  }

  /** Drops the replies: the program that asked has stopped waiting, and they would arrive as typed text. */
  private replayLog(display: TerminalDisplay): void {
    const segments = this.log.listSegments();
    const reset = { text: FULL_RESET, size: segments[0]?.size ?? BLANK_SIZE };
    this.displayModes = DEFAULT_MODES;
    for (const segment of [reset, ...segments]) void this.writeSegment(display, segment);
    this.isDisplayStale = false;
    if (this.log.hasGap) this.listeners.onIncompleteReplay();
  }

  /** Resolves the terminal's reply. */
  private async writeSegment(display: TerminalDisplay, segment: OutputSegment): Promise<string> {
    const result = await display.write(segment);
    if (result) this.displayModes = result.modes;
    return result?.reply ?? '';
  }

  private acknowledgePendingOutput(): void {
    for (const acknowledge of this.pendingAcknowledgements) acknowledge();
    this.pendingAcknowledgements.clear();
  }
}
