import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Address } from '../../src/storage/Profile';
import { registerCleanup } from '../setup/registerCleanup';
import { findFreePort } from './process/findFreePort';
import type { LinkOptions } from './proxy/Link';
import { ProxyConnection, type RequestTrigger } from './proxy/ProxyConnection';
import { TrafficMeter, type TrafficStatistics } from './proxy/TrafficMeter';
import { LOOPBACK_HOST } from './TestServer';

export interface ProxyOptions extends Partial<LinkOptions> {
  /** Keeps the clients' bytes for `getSentBytes`. The default is true. */
  shouldRecord?: boolean;
}

export interface TestProxy extends Address {
  /** Resets the open connections. New ones are accepted. */
  resetConnections(): void;
  /** Silences the open connections for good, and new ones until `resume`. The kernel still answers TCP keepalives. */
  dropTraffic(): void;
  /** Resets the open connections and refuses new ones until `resume`. */
  stopListening(): Promise<void>;
  resume(): Promise<void>;
  /** Sends new connections to another server, as if the one at this address had been replaced. */
  setTarget(target: Address): void;
  /** Runs the trigger's action once, at the next request that matches, to inject a fault at an exact point. */
  setRequestTrigger(trigger: RequestTrigger): void;
  getOpenConnectionCount(): number;
  getSentBytes(): Buffer;
  getStatistics(): TrafficStatistics;
  /** Restarts the statistics and the recorded bytes from zero. */
  clearStatistics(): void;
}

/** Starts a loopback TCP proxy to `initialTarget` that stops at cleanup. */
export async function startProxy(initialTarget: Address, options: ProxyOptions = {}): Promise<TestProxy> {
  const { roundTripMs = 0, bitsPerSecond = null, shouldRecord = true } = options;
  const port = await findFreePort();
  const meter = new TrafficMeter(shouldRecord);
  const connections: ProxyConnection[] = [];
  let target = initialTarget;
  let pendingTrigger: RequestTrigger | undefined;
  let isDropping = false;

  const listener = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    const connection = new ProxyConnection(client, {
      target,
      link: { roundTripMs, bitsPerSecond },
      meter,
      takeTrigger,
    });
    if (isDropping) connection.drop();
    connections.push(connection);
    meter.addConnection();
  });

  function takeTrigger(chunk: Buffer): RequestTrigger | undefined {
    const trigger = pendingTrigger;
    if (!trigger?.pattern.test(chunk.toString('latin1'))) return undefined;
    pendingTrigger = undefined;
    return trigger;
  }

  function resetConnections(): void {
    for (const connection of connections.splice(0)) connection.reset();
  }

  async function stopListening(): Promise<void> {
    resetConnections();
    if (listener.listening) await once(listener.close(), 'close');
  }

  async function resume(): Promise<void> {
    isDropping = false;
    if (!listener.listening) await once(listener.listen(port, LOOPBACK_HOST), 'listening');
  }

  await resume();
  registerCleanup(stopListening);
  return {
    host: LOOPBACK_HOST,
    port,
    resetConnections,
    stopListening,
    resume,
    dropTraffic() {
      isDropping = true;
      for (const connection of connections) connection.drop();
    },
    setTarget(address) {
      target = address;
    },
    setRequestTrigger(trigger) {
      pendingTrigger = trigger;
    },
    getOpenConnectionCount: () => connections.filter((connection) => connection.isOpen()).length,
    getSentBytes: () => meter.getSentBytes(),
    getStatistics: () => meter.getStatistics(),
    clearStatistics: () => meter.clear(),
  };
}
