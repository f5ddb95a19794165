import { TextDecoder } from '@exodus/bytes/encoding.js';
import { createStore } from 'zustand/vanilla';
import {
  type DatabaseDriver,
  DriverError,
  type Shell,
  type ShellEnd,
  type TerminalSize,
} from '../../../modules/database-driver/src';
import { decodeBase64 } from '../../encoding/bytes';
import type { ReadableStore } from '../../storage/ReadableStore';
import { isNetworkError } from '../isNetworkError';
import type { SshLease } from '../SshLease';
import { buildTmuxCommand } from './buildTmuxCommand';
import { isSameSize } from './OutputLog';
import { ShellOutput } from './ShellOutput';

/**
 * Undoes what the previous channel's program left on and keeps the scrollback. Entering the alternate screen first
 * saves the cursor, so that leaving it is right from either screen. Then follow DECSTR and the mouse modes.
 */
const RECONNECT_RESET = '\x18\x1b[?1049h\x1b[?1049l\x1b[!p\x1b[?1000;1006l\r\n';
const HIDE_CURSOR = '\x1b[?25l';
/** Long enough for a program to notice the first of two size changes. */
const REDRAW_DELAY_MS = 200;

interface ShellState {
  status: 'connecting' | 'connected' | 'reconnecting' | 'offline' | 'exited';
  hasConnected: boolean;
  /** Why the shell is offline. */
  error: unknown;
  exit: Extract<ShellEnd, { reason: 'exited' }> | null;
}

interface ShellSessionOptions {
  profileId: string;
  /** Tells apart the shells of one profile, starting at 1. */
  number: number;
  driver: DatabaseDriver;
  acquireLease(): SshLease;
  isReadOnly(): boolean;
}

interface Channel extends Shell {
  connectionId: number;
}

/** One terminal's shell. It outlives the screen that shows it, and each reconnect gives it a new SSH channel. */
export class ShellSession {
  private readonly store = createStore<ShellState>(() => ({
    status: 'connecting',
    hasConnected: false,
    error: null,
    exit: null,
  }));
  readonly state: ReadableStore<ShellState> = this.store;
  readonly output = new ShellOutput({
    onReply: (reply) => this.sendInput(reply),
    onIncompleteReplay: () => this.requestRedraw(),
  });
  readonly profileId: string;
  readonly number: number;
  private readonly options: ShellSessionOptions;
  private size: TerminalSize = { columnCount: 0, rowCount: 0 };
  private resolveFirstSize: (() => void) | null = null;
  private readonly firstSize = new Promise<void>((resolve) => (this.resolveFirstSize = resolve));
  private lease: SshLease | null = null;
  private channel: Channel | null = null;
  /** Aborted when the channel ends, after which its late events are ignored. */
  private channelController = new AbortController();
  private attempt: Promise<void> | null = null;

  constructor(options: ShellSessionOptions) {
    this.options = options;
    this.profileId = options.profileId;
    this.number = options.number;
  }

  /** Logs in at once, and opens the channel when `resize` has given it a size. A failure goes to `state`. */
  async connect(): Promise<void> {
    if (this.channel || this.store.getState().status === 'exited') return;
    this.attempt ??= this.runConnectAttempt().finally(() => (this.attempt = null));
    await this.attempt;
  }

  /** Checks the connection, and reconnects if the network has ended it. */
  async resume(): Promise<void> {
    await this.attempt;
    await this.checkChannel();
    const { status, error } = this.store.getState();
    if (status === 'offline' && isNetworkError(error)) await this.connect();
  }

  /** The only path to the server's input. Without a channel the text is dropped, never queued for the next one. */
  sendInput(text: string): void {
    if (text !== '' && !this.options.isReadOnly()) this.channel?.write(text);
  }

  resize(size: TerminalSize): void {
    if (isSameSize(size, this.size)) return;
    this.size = size;
    void this.appendOutput('');
    this.channel?.resize(size);
    this.resolveFirstSize?.();
  }

  async close(): Promise<void> {
    const { channel, lease } = this;
    this.endChannel({ status: 'exited' });
    await Promise.allSettled([channel?.close(), lease?.release()]);
  }

  private async runConnectAttempt(): Promise<void> {
    const { status, hasConnected } = this.store.getState();
    this.channelController = new AbortController();
    const { signal } = this.channelController;
    this.store.setState({ status: hasConnected ? 'reconnecting' : 'connecting', error: null });
    try {
      const lease = this.renewLease();
      if (status === 'offline') await lease.checkConnection();
      const [connectionId] = await Promise.all([lease.connect(), this.firstSize]);
      if (signal.aborted) return;
      if (hasConnected) void this.appendOutput(RECONNECT_RESET);

      const { size } = this;
      const shell = await this.openShell(connectionId, lease.profile.tmuxSessionName, signal);
      if (signal.aborted) return await shell.close();
      if (!isSameSize(size, this.size)) shell.resize(this.size);
      this.channel = { ...shell, connectionId };
      this.store.setState({ status: 'connected', hasConnected: true });
    } catch (error) {
      if (!signal.aborted) this.endChannel({ status: 'offline', error });
    }
  }

  /** A new lease picks up edits to the profile. The old one is released last, which keeps a shared connection open. */
  private renewLease(): SshLease {
    const previousLease = this.lease;
    this.lease = this.options.acquireLease();
    void previousLease?.release();
    return this.lease;
  }

  private openShell(connectionId: number, tmuxSessionName: string | null, signal: AbortSignal): Promise<Shell> {
    const { driver, number } = this.options;
    const isReadOnly = this.options.isReadOnly();
    // xterm.js 6 drops a character whose bytes are split after 0x80, so it receives text.
    const decoder = new TextDecoder();
    return driver.openShell(connectionId, {
      size: this.size,
      command: tmuxSessionName === null ? undefined : buildTmuxCommand(tmuxSessionName, { number, isReadOnly }),
      onOutput: async (base64Data) => {
        if (!signal.aborted) await this.appendOutput(decoder.decode(decodeBase64(base64Data), { stream: true }));
      },
      onEnd: (end) => {
        if (!signal.aborted) this.handleEnd(end);
      },
    });
  }

  private appendOutput(text: string): Promise<void> {
    return this.output.append({ text, size: this.size });
  }

  /** The lease's check closes a connection that does not answer, which makes the ping fail. */
  private async checkChannel(): Promise<void> {
    const { channel, lease } = this;
    if (!channel) return;
    const [ping] = await Promise.allSettled([this.options.driver.ping(channel.connectionId), lease?.checkConnection()]);
    if (ping.status === 'rejected' && this.channel === channel) this.handleEnd({ reason: 'closed' });
  }

  private handleEnd(end: ShellEnd): void {
    void this.appendOutput(HIDE_CURSOR);
    if (end.reason === 'exited') {
      this.endChannel({ status: 'exited', hasConnected: true, exit: end });
      void this.lease?.release();
      return;
    }
    const message = end.reason === 'disconnected' ? end.error.message : 'the SSH connection was closed';
    this.endChannel({ status: 'offline', error: new DriverError({ code: 'connectionLost', message }) });
  }

  private endChannel(state: Partial<ShellState>): void {
    this.channel = null;
    this.channelController.abort();
    this.store.setState(state);
  }

  /** A full-screen program repaints when its window changes size. */
  private requestRedraw(): void {
    this.channel?.resize({ ...this.size, columnCount: this.size.columnCount - 1 });
    setTimeout(() => this.channel?.resize(this.size), REDRAW_DELAY_MS);
  }
}
