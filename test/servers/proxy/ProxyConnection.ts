import { connect, type Socket } from 'node:net';
import type { Address } from '../../../src/storage/Profile';
import { Link, type LinkOptions } from './Link';
import type { TrafficMeter } from './TrafficMeter';

export interface RequestTrigger {
  /** Matched against each chunk that a client sends, read as Latin-1. */
  pattern: RegExp;
  action?(): unknown;
  /** Is sent to the client as if the server had answered with it. */
  reply?: Buffer;
  /** Whether the matching chunk still reaches the server. Its reply never precedes the action. */
  shouldDeliver: boolean;
}

interface ProxyConnectionOptions {
  target: Address;
  link: LinkOptions;
  meter: TrafficMeter;
  takeTrigger(chunk: Buffer): RequestTrigger | undefined;
}

/** Relays one client's bytes to the target and back over a simulated link. */
export class ProxyConnection {
  private readonly server: Socket;
  private readonly uplink: Link;
  private readonly downlink: Link;
  private readonly handshakeDepth: number;
  private serverDepth: number;
  private isDropped = false;

  constructor(
    private readonly client: Socket,
    private readonly options: ProxyConnectionOptions,
  ) {
    const { target, link, meter } = options;
    this.server = connect({ host: target.host, port: target.port, noDelay: true, allowHalfOpen: true });

    // The TCP handshake ends after one round trip for the client, and half a round trip later for the server.
    this.uplink = new Link(client, this.server, link, link.roundTripMs);
    this.downlink = new Link(this.server, client, link, link.roundTripMs * 1.5);
    this.handshakeDepth = meter.clientDepth + 1;
    this.serverDepth = this.handshakeDepth;

    client.on('data', (chunk: Buffer) => this.relayRequest(chunk));
    this.server.on('data', (chunk: Buffer) => this.relayReply(chunk));
    this.relayClosing(client, this.uplink, this.server);
    this.relayClosing(this.server, this.downlink, client);
  }

  /** Sends the client a TCP reset. The server gets what was already delivered to it, and then the end of the stream. */
  reset(): void {
    this.drop();
    resetSocket(this.client);
    this.server.destroySoon();
  }

  /** Discards everything from now on, a close included, and tells neither side. */
  drop(): void {
    this.isDropped = true;
    this.uplink.clear();
    this.downlink.clear();
  }

  isOpen(): boolean {
    return !this.client.destroyed && !this.client.readableEnded;
  }

  private relayRequest(chunk: Buffer): void {
    if (this.isDropped) return;
    const { meter, takeTrigger } = this.options;
    const depth = Math.max(meter.clientDepth, this.handshakeDepth);
    const trigger = takeTrigger(chunk);
    meter.addRequest(chunk);
    this.uplink.send(chunk.length, () => {
      this.serverDepth = depth;
      if (!trigger || trigger.shouldDeliver) this.server.write(chunk);
      if (trigger?.reply) this.client.write(trigger.reply);
      trigger?.action?.();
    });
  }

  private relayReply(chunk: Buffer): void {
    if (this.isDropped) return;
    const depth = this.serverDepth + 1;
    this.downlink.send(chunk.length, () => {
      this.options.meter.addReply(chunk, depth);
      this.client.write(chunk);
    });
  }

  private relayClosing(source: Socket, link: Link, destination: Socket): void {
    source.on('end', () => {
      if (!this.isDropped) link.send(0, () => destination.end());
    });
    source.on('error', () => {
      if (!this.isDropped) link.send(0, () => resetSocket(destination));
    });
  }
}

/** libuv refuses to reset a socket whose shutdown is pending. */
function resetSocket(socket: Socket): void {
  if (socket.destroyed || socket.writableEnded) socket.destroy();
  else socket.resetAndDestroy();
}
