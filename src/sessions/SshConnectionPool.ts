import { DriverError } from '../../modules/database-driver/src';
import { formatAddress } from '../storage/formatAddress';
import type { NetworkProfile, SshProfile } from '../storage/Profile';
import { Authenticator } from './Authenticator';
import { getSshRoute } from './getSshRoute';
import { ManagedConnection } from './ManagedConnection';
import { openTunnel } from './openTunnel';
import type { SessionContext } from './SessionContext';
import type { SshLease } from './SshLease';

interface PoolEntry {
  connection: ManagedConnection;
  jumpLease: SshLease | null;
  leaseCount: number;
}

/** Keeps one connection for each SSH profile in use, which its shells and tunnels share. */
export class SshConnectionPool {
  private readonly entries = new Map<string, PoolEntry>();
  private readonly context: SessionContext;

  constructor(context: SessionContext) {
    this.context = context;
  }

  acquire(profile: SshProfile): SshLease {
    const hops = [...getSshRoute(profile, this.context.stores.profiles.getState()), profile];
    // An edited profile may name another host, so it does not share the connection of its earlier version.
    const key = hops.map(({ id, updatedAt }) => `${id}@${updatedAt}`).join('>');
    const entry = this.entries.get(key) ?? this.createEntry(profile);
    this.entries.set(key, entry);
    entry.leaseCount += 1;
    let isReleased = false;

    return {
      profile,
      route: hops.map(formatAddress),
      connect: async () => {
        if (isReleased) throw new DriverError({ code: 'notConnected', message: 'the SSH lease was released' });
        return (await entry.connection.open()).connectionId;
      },
      checkConnection: async () => {
        await Promise.all([entry.connection.check(), entry.jumpLease?.checkConnection()]);
      },
      release: async () => {
        if (isReleased) return;
        isReleased = true;
        entry.leaseCount -= 1;
        if (entry.leaseCount > 0) return;
        this.entries.delete(key);
        await Promise.all([entry.connection.close(), entry.jumpLease?.release()]);
      },
    };
  }

  /** Returns a lease on the SSH profile that `profile` goes through, or null when it connects directly. */
  acquireTunnel(profile: NetworkProfile): SshLease | null {
    const lastHop = getSshRoute(profile, this.context.stores.profiles.getState()).at(-1);
    return lastHop ? this.acquire(lastHop) : null;
  }

  listConnections(): ManagedConnection[] {
    return Array.from(this.entries.values(), (entry) => entry.connection);
  }

  private createEntry(profile: SshProfile): PoolEntry {
    const { context } = this;
    const jumpLease = this.acquireTunnel(profile);
    const authenticator = new Authenticator(context, profile);
    const connection = new ManagedConnection(context.driver, async (attempt) => {
      const tunnel = jumpLease && (await openTunnel(jumpLease));
      return authenticator.logIn({ profile, tunnel }, attempt);
    });
    return { connection, jumpLease, leaseCount: 0 };
  }
}
