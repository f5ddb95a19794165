export interface TrafficStatistics {
  /** The longest chain of exchanges in which each was sent after the reply to the one before had arrived. */
  roundTripCount: number;
  /** From the clients to the server. */
  sentByteCount: number;
  receivedByteCount: number;
  connectionCount: number;
}

/**
 * Counts the traffic of all connections through a proxy. Round trips are counted with a logical clock: a request has
 * the depth of the deepest reply that the client has received, and its reply is one deeper. So requests that are
 * pipelined, or sent in parallel on several connections, count once.
 */
export class TrafficMeter {
  clientDepth = 0;
  private startDepth = 0;
  private counts = { sentByteCount: 0, receivedByteCount: 0, connectionCount: 0 };
  private sentChunks: Buffer[] = [];

  constructor(private readonly shouldRecord: boolean) {}

  addConnection(): void {
    this.counts.connectionCount += 1;
  }

  addRequest(chunk: Buffer): void {
    this.counts.sentByteCount += chunk.length;
    if (this.shouldRecord) this.sentChunks.push(chunk);
  }

  addReply(chunk: Buffer, depth: number): void {
    this.counts.receivedByteCount += chunk.length;
    this.clientDepth = Math.max(this.clientDepth, depth);
  }

  getStatistics(): TrafficStatistics {
    return { ...this.counts, roundTripCount: this.clientDepth - this.startDepth };
  }

  getSentBytes(): Buffer {
    if (!this.shouldRecord) throw new Error('getSentBytes needs a proxy with shouldRecord: true');
    return Buffer.concat(this.sentChunks);
  }

  clear(): void {
    this.startDepth = this.clientDepth;
    this.counts = { sentByteCount: 0, receivedByteCount: 0, connectionCount: 0 };
    this.sentChunks = [];
  }
}
