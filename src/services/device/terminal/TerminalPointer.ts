import { WebLinksAddon } from '@xterm/addon-web-links';
import type { Terminal } from '@xterm/xterm';
import type { ScrollMotion, ViewPoint } from '../../TerminalView';

/** The share of its velocity that a fling keeps each millisecond, as in a `UIScrollView`. */
const DECELERATION_RATE = 0.998;
const MIN_VELOCITY = 40;

/** Turns touch gestures, which xterm.js 6 does not handle, into scrolling and into the mouse events that it does. */
export class TerminalPointer {
  private readonly terminal: Terminal;
  private readonly screen: Element;
  private readonly onEventDispatched: () => void;
  private activatedUrl: string | null = null;
  private remainingDistance = 0;
  private flingFrameId = 0;

  constructor(terminal: Terminal, onEventDispatched: () => void) {
    const screen = terminal.element?.querySelector('.xterm-screen');
    if (!screen) throw new Error('terminal must be open');
    this.terminal = terminal;
    this.screen = screen;
    this.onEventDispatched = onEventDispatched;

    // Both report only http and https URLs: the addon those in the text, and `linkHandler` OSC 8 hyperlinks.
    const activate = (_event: MouseEvent, url: string): void => void (this.activatedUrl = url);
    terminal.loadAddon(new WebLinksAddon(activate));
    terminal.options.linkHandler = { activate };
  }

  tapPoint(point: ViewPoint): string | null {
    const url = this.findLink(point);
    if (url === null && this.isMouseTracked()) {
      for (const type of ['mousedown', 'mouseup']) this.dispatchMouseEvent(type, point, { bubbles: true });
    }
    return url;
  }

  scrollBy({ point, distance, velocity }: ScrollMotion): void {
    this.stopFling();
    const rowHeight = this.screen.clientHeight / this.terminal.rows;
    if (rowHeight === 0) return;
    const totalDistance = this.remainingDistance + distance;
    this.remainingDistance = totalDistance % rowHeight;
    this.scrollRows(Math.trunc(totalDistance / rowHeight), point);
    if (Math.abs(velocity) < MIN_VELOCITY) return;

    const startTime = performance.now();
    this.flingFrameId = requestAnimationFrame(() => {
      const elapsedMs = performance.now() - startTime;
      const nextVelocity = velocity * DECELERATION_RATE ** elapsedMs;
      this.scrollBy({ point, distance: (nextVelocity * elapsedMs) / 1000, velocity: nextVelocity });
    });
  }

  stopFling(): void {
    cancelAnimationFrame(this.flingFrameId);
  }

  private isMouseTracked(): boolean {
    return this.terminal.modes.mouseTrackingMode !== 'none';
  }

  /** Events that do not bubble reach the link detector, but not xterm's selection or mouse reporting. */
  private findLink(point: ViewPoint): string | null {
    this.activatedUrl = null;
    // The detector caches a row's links until the mouse visits another row.
    for (const y of [0, this.screen.clientHeight]) this.dispatchMouseEvent('mousemove', { x: 0, y });
    for (const type of ['mousemove', 'mousedown', 'mouseup', 'mouseleave']) this.dispatchMouseEvent(type, point);
    return this.activatedUrl;
  }

  /** In a full-screen program, xterm.js encodes each wheel event as a mouse report or a cursor key. */
  private scrollRows(rowCount: number, point: ViewPoint): void {
    if (this.terminal.buffer.active.type === 'normal' && !this.isMouseTracked()) {
      this.terminal.scrollLines(rowCount);
      return;
    }
    const wheel = { deltaY: Math.sign(rowCount), deltaMode: WheelEvent.DOM_DELTA_LINE };
    for (let index = 0; index < Math.abs(rowCount); index++) {
      this.terminal.element?.dispatchEvent(new WheelEvent('wheel', { ...wheel, ...this.getClientPosition(point) }));
    }
    this.onEventDispatched();
  }

  private dispatchMouseEvent(type: string, point: ViewPoint, options?: MouseEventInit): void {
    this.screen.dispatchEvent(new MouseEvent(type, { ...options, ...this.getClientPosition(point) }));
    this.onEventDispatched();
  }

  private getClientPosition({ x, y }: ViewPoint): MouseEventInit {
    const { left, top } = this.screen.getBoundingClientRect();
    return { clientX: left + x, clientY: top + y };
  }
}
