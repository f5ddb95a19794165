import type { ServerEngine } from '../../../servers/engines';
import { startProxy } from '../../../servers/startProxy';
import { openTestSession } from '../../../setup/sessions/openTestSession';
import { ENGINE_FAMILIES } from './engineFamilies';

/** Opens a new ledger through a proxy. */
export async function openLedger(engine: ServerEngine) {
  const family = ENGINE_FAMILIES[engine];
  const { login } = await family.createLedger(undefined, 0);
  const proxy = await startProxy(login);
  const app = await openTestSession(login, { port: proxy.port });
  return { app, proxy, family, readEntries: () => family.readEntries(app) };
}
