import { createStores } from '../../../../src/storage/createStores';
import { getSharedServers } from '../../../servers/getSharedServers';
import { startProxy } from '../../../servers/startProxy';
import type { TestServices } from '../../../setup/createTestServices';
import { getEnglishErrorText } from '../../../setup/sessions/getEnglishErrorText';
import { openTestSession } from '../../../setup/sessions/openTestSession';
import { waitUntil } from '../../../setup/waitUntil';
import type { EngineFamily, Ledger, Operation, Report } from './EngineFamily';
import type { Fault } from './faults';
import { relaunchApp } from './relaunchApp';

const DRAFT_TEXT = 'an unfinished query';

export interface Observation {
  /** What the app showed when the operation ended. A killed app shows nothing. */
  failure?: { status: string; message: string; outcome?: string };
  cacheFileNames: string[];
  statusAfterReconnect: string;
  entriesAfterReconnect: unknown;
  storedEntries: unknown;
  /** How often the interrupted request was sent, up to the end of Reconnect. */
  requestCount: number;
  unsavedWorkBefore: unknown;
  unsavedWorkAfter: unknown;
  markedEditCount: number;
}

/** One operation of one app, with one fault. */
export interface Scenario {
  /** Starts the operation, and resolves once the fault has been injected. */
  injectFault(): Promise<void>;
  /** Waits for the operation's end, then repairs the network and reconnects. */
  observeRecovery(): Promise<Observation>;
}

async function openProxiedApp({ login }: Ledger, fault: Fault) {
  const { openssh } = getSharedServers();
  const serverProxy = await startProxy(login);
  const firstProxy = fault.usesTunnel ? await startProxy(openssh) : serverProxy;
  const tunnel = fault.usesTunnel ? { ...openssh, port: firstProxy.port } : undefined;
  const app = await openTestSession(login, { port: serverProxy.port, tunnel });
  const profileId = app.session.profile.id;
  app.stores.queryDrafts.save(
    { id: 'draft', profileId, number: 1, title: null, text: DRAFT_TEXT, activationOrder: 1 },
    DRAFT_TEXT,
  );
  return { app, serverProxy, firstProxy };
}

/** Reads from storage, as the next launch would. The marks of the pending edits are observed separately. */
function readUnsavedWork(services: TestServices): unknown {
  const { pendingEdits, queryDrafts, documentDrafts, redisDrafts } = createStores(services);
  return {
    pendingEdits: pendingEdits.getState().map((edit) => ({ ...edit, isOutcomeUnknown: undefined })),
    queryDrafts: queryDrafts.getState(),
    documentDrafts: documentDrafts.getState(),
    redisDrafts: redisDrafts.getState(),
  };
}

export async function prepareScenario(
  family: EngineFamily,
  ledger: Ledger,
  operation: Operation,
  fault: Fault,
): Promise<Scenario> {
  const { app, serverProxy, firstProxy } = await openProxiedApp(ledger, fault);
  const { services } = app;
  await family.storeUnsavedEdits(app);
  const unsavedWorkBefore = readUnsavedWork(services);
  const runOperation = await operation.prepare(app);
  let pendingFailure: Promise<Observation['failure']>;

  async function observeFailure(): Promise<Observation['failure']> {
    const report = (await runOperation().catch((error: unknown): Report => ({ error }))) ?? { error: 'no error' };
    return {
      status: app.session.state.getState().status,
      message: getEnglishErrorText(report.error),
      outcome: report.outcome,
    };
  }

  async function injectFault(): Promise<void> {
    const { pattern, isSlow = false } = operation;
    serverProxy.clearStatistics();
    const injection = new Promise((resolve) => {
      const action = () => resolve(fault.inject(firstProxy, services));
      serverProxy.setRequestTrigger({ pattern, shouldDeliver: isSlow || !fault.restartsServer, action });
    });
    pendingFailure = observeFailure();
    await Promise.race([injection, pendingFailure]);
  }

  /** The server completes a delivered write on its own, possibly after the app has noticed the fault. */
  async function waitForDeliveredWrite(): Promise<void> {
    if (fault.restartsServer || !operation.entriesAfterDelivery) return;
    await waitUntil(async () => String(await ledger.readStoredEntries()) !== 'old');
  }

  async function reconnect() {
    if (!fault.restartsApp) return app.session.reconnect().then(() => app);
    const newApp = await relaunchApp(services);
    return { ...newApp, session: await newApp.openSession(app.session.profile) };
  }

  async function observeRecovery(): Promise<Observation> {
    const failure = fault.restartsApp ? undefined : await pendingFailure;
    await waitForDeliveredWrite();
    await firstProxy.resume();
    const reconnectedApp = await reconnect();
    const storedEdits = createStores(services).pendingEdits.getState();
    const observation = {
      failure,
      cacheFileNames: services.files.listCacheFileNames(),
      statusAfterReconnect: reconnectedApp.session.state.getState().status,
      requestCount: serverProxy.getSentBytes().toString('latin1').split(operation.pattern).length - 1,
      entriesAfterReconnect: await family.readEntries(reconnectedApp).catch(getEnglishErrorText),
      storedEntries: await ledger.readStoredEntries(),
      unsavedWorkBefore,
      unsavedWorkAfter: readUnsavedWork(services),
      markedEditCount: storedEdits.filter((edit) => edit.isOutcomeUnknown).length,
    };
    await reconnectedApp.services.driverTransport.stop();
    firstProxy.resetConnections();
    return observation;
  }

  return { injectFault, observeRecovery };
}
