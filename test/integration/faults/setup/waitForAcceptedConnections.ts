import { once } from 'node:events';
import { connect } from 'node:net';
import type { Address } from '../../../../src/storage/Profile';

/** A server accepts connections in order, so once it has closed a new one it has accepted every earlier one. */
export async function waitForAcceptedConnections({ host, port }: Address): Promise<void> {
  await once(connect(port, host).end().resume(), 'close');
}
