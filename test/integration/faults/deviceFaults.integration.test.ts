import { SERVER_ENGINES, type ServerEngine } from '../../servers/engines';
import { getSharedServers } from '../../servers/getSharedServers';
import { createTestServices } from '../../setup/createTestServices';
import { saveTestProfile } from '../../setup/saveTestProfile';
import { createTestSessions } from '../../setup/sessions/createTestSessions';
import { connectShell } from '../../setup/terminal/connectShell';
import { LEDGER_EXPORT_LOCATION } from './setup/exportLedger';
import { openLedger } from './setup/openLedger';

describe.each(SERVER_ENGINES)('%s: a disk that fills up at the last row of an export', (engine) => {
  let ledger: Awaited<ReturnType<typeof openLedger>>;
  let exportError: unknown;

  beforeAll(async () => {
    ledger = await openLedger(engine);
    const { files } = ledger.app.services;
    const exportLedger = await ledger.family.exportOperation.prepare(ledger.app);
    await exportLedger();
    files.setFreeByteCount(Number(await files.getSize(LEDGER_EXPORT_LOCATION)) - 1);
    exportError = await exportLedger().catch((error: unknown) => error);
  });

  test('is named as the cause', () => {
    expect(exportError).toMatchObject({ code: 'fileAccessFailed' });
  });

  test('leaves no partial file', () => {
    expect(ledger.app.services.files.listCacheFileNames()).toEqual([]);
  });

  test('leaves the connection usable', async () => {
    expect(await ledger.readEntries()).toEqual(['old']);
  });
});

async function saveProfileInFailingKeychain<Name extends ServerEngine | 'openssh'>(serverName: Name) {
  const services = createTestServices();
  const profile = await saveTestProfile(services, getSharedServers()[serverName]);
  services.secretStore.setFailing(true);
  return { ...createTestSessions(services), profile };
}

describe('a failing keychain', () => {
  test.each(SERVER_ENGINES)('is named as the cause when %s cannot connect', async (engine) => {
    const { profile, openSession } = await saveProfileInFailingKeychain(engine);

    const session = await openSession(profile);

    expect(session.state.getState()).toMatchObject({ status: 'offline', error: { code: 'keychainFailed' } });
  });

  test.each(SERVER_ENGINES)('does not keep %s from reconnecting once it works again', async (engine) => {
    const { services, profile, openSession } = await saveProfileInFailingKeychain(engine);
    const session = await openSession(profile);

    services.secretStore.setFailing(false);
    await session.reconnect();

    expect(session.state.getState().status).toBe('connected');
  });

  test('is named as the cause of a shell that cannot connect', async () => {
    const { sessions, profile } = await saveProfileInFailingKeychain('openssh');

    const shell = await connectShell(sessions, profile.id);

    expect(shell.state.getState()).toMatchObject({ status: 'offline', error: { code: 'keychainFailed' } });
  });

  test('does not keep a shell from reconnecting once it works again', async () => {
    const { services, sessions, profile } = await saveProfileInFailingKeychain('openssh');
    const shell = await connectShell(sessions, profile.id);

    services.secretStore.setFailing(false);
    await shell.connect();

    expect(shell.state.getState().status).toBe('connected');
  });

  test('does not keep an open session from reconnecting', async () => {
    const { app, proxy, readEntries } = await openLedger('postgresql');
    app.services.secretStore.setFailing(true);
    proxy.resetConnections();

    await app.session.reconnect();

    expect(await readEntries()).toEqual(['old']);
  });
});
