import type { Socket } from 'node:net';
import { performance } from 'node:perf_hooks';
import { clearTimeout, setTimeout } from 'node:timers';

const UNLIMITED_WINDOW_BYTE_COUNT = 4 * 1024 * 1024;

export interface LinkOptions {
  roundTripMs: number;
  /** Null for no bandwidth limit. */
  bitsPerSecond: number | null;
}

interface Packet {
  byteCount: number;
  arrivalTime: number;
  deliver(): void;
}

/**
 * One direction of a connection. It delivers packets in order after their transmission time and half a round trip,
 * and stops reading `source` while one bandwidth-delay product is in flight or `destination` is full.
 */
export class Link {
  private readonly packets: Packet[] = [];
  private inFlightByteCount = 0;
  private timer: NodeJS.Timeout | undefined;
  private idleTime: number;

  constructor(
    private readonly source: Socket,
    private readonly destination: Socket,
    private readonly options: LinkOptions,
    startDelayMs: number,
  ) {
    this.idleTime = performance.now() + startDelayMs;
    destination.on('drain', () => this.deliverArrivedPackets());
  }

  send(byteCount: number, deliver: () => void): void {
    const { roundTripMs, bitsPerSecond } = this.options;
    const transmissionMs = bitsPerSecond === null ? 0 : (byteCount * 8 * 1000) / bitsPerSecond;
    this.idleTime = Math.max(this.idleTime, performance.now()) + transmissionMs;
    this.inFlightByteCount += byteCount;
    this.packets.push({ byteCount, arrivalTime: this.idleTime + roundTripMs / 2, deliver });
    this.deliverArrivedPackets();
  }

  /** Discards the packets in flight. */
  clear(): void {
    this.packets.length = 0;
    this.inFlightByteCount = 0;
    this.deliverArrivedPackets();
  }

  private deliverArrivedPackets(): void {
    clearTimeout(this.timer);
    let packet = this.packets[0];
    while (packet && packet.arrivalTime <= performance.now()) {
      this.packets.shift();
      this.inFlightByteCount -= packet.byteCount;
      packet.deliver();
      packet = this.packets[0];
    }
    if (packet) {
      const delayMs = Math.max(0, packet.arrivalTime - performance.now());
      this.timer = setTimeout(() => this.deliverArrivedPackets(), delayMs);
    }

    if (this.inFlightByteCount >= this.getWindowByteCount() || this.destination.writableNeedDrain) this.source.pause();
    else this.source.resume();
  }

  private getWindowByteCount(): number {
    const { roundTripMs, bitsPerSecond } = this.options;
    if (bitsPerSecond === null) return UNLIMITED_WINDOW_BYTE_COUNT;
    return Math.max(1, (bitsPerSecond * roundTripMs) / 8 / 1000);
  }
}
