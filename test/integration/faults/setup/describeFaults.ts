import { SERVER_ENGINES, type ServerEngine } from '../../../servers/engines';
import { startDatabaseServer } from '../../../servers/startDatabaseServer';
import { createConcurrentSetup } from './createConcurrentSetup';
import { CONNECT_OPERATION, ENGINE_FAMILIES, listOperations } from './engineFamilies';
import type { Operation } from './EngineFamily';
import { CONNECTION_LOST_MESSAGE, TIMEOUT_MESSAGE } from './expectedMessages';
import type { Fault } from './faults';
import { type Observation, prepareScenario, type Scenario } from './prepareScenario';
import { runShellScenario, SHELL_PHASES, type ShellObservation, type ShellPhase } from './runShellScenario';
import { waitForAcceptedConnections } from './waitForAcceptedConnections';

function getExpectedMessage(fault: Fault, isConnect: boolean): string {
  return isConnect && fault.isSilent ? TIMEOUT_MESSAGE : CONNECTION_LOST_MESSAGE;
}

/** Injects `fault` into each of the engine's operations. They share one restart of their server. */
async function startScenarios(fault: Fault, engine: ServerEngine): Promise<Map<Operation, Scenario>> {
  const family = ENGINE_FAMILIES[engine];
  const server = fault.restartsServer ? await startDatabaseServer(engine) : undefined;
  const scenarios = new Map<Operation, Scenario>();
  for (const [index, operation] of listOperations(engine).entries()) {
    scenarios.set(operation, await prepareScenario(family, await family.createLedger(server, index), operation, fault));
  }
  for (const scenario of scenarios.values()) await scenario.injectFault();
  if (server) {
    // PostgreSQL keeps a connection that it accepts during its shutdown open until the login request arrives.
    await waitForAcceptedConnections(server);
    await server.restart();
  }
  return scenarios;
}

function describeScenario(fault: Fault, operation: Operation, getObservation: () => Promise<Observation>): void {
  const isConnect = operation === CONNECT_OPERATION;
  const expectedEntries = (!fault.restartsServer && operation.entriesAfterDelivery) || ['old'];

  if (!fault.restartsApp) {
    test('the status is offline', async () => {
      expect((await getObservation()).failure?.status).toBe('offline');
    });

    test('the report names the cause and the outcome', async () => {
      expect((await getObservation()).failure).toMatchObject({
        message: operation.expectedMessage ?? getExpectedMessage(fault, isConnect),
        outcome: operation.expectedOutcome,
      });
    });
  }

  test('the server holds all of the write or none of it', async () => {
    expect((await getObservation()).storedEntries).toEqual(expectedEntries);
  });

  if (!isConnect) {
    test('the request is sent once', async () => {
      expect((await getObservation()).requestCount).toBe(1);
    });
  }

  test('pending edits and drafts are intact', async () => {
    const { unsavedWorkBefore, unsavedWorkAfter } = await getObservation();

    expect(unsavedWorkAfter).toEqual(unsavedWorkBefore);
  });

  test('pending edits are marked only when they may have been written', async () => {
    expect((await getObservation()).markedEditCount).toBe(operation.expectedMarkedEditCount ?? 0);
  });

  test('no partial file remains', async () => {
    expect((await getObservation()).cacheFileNames).toEqual([]);
  });

  test('reconnecting shows the stored data', async () => {
    expect(await getObservation()).toMatchObject({
      statusAfterReconnect: 'connected',
      entriesAfterReconnect: expectedEntries,
    });
  });
}

function describeShellScenario(fault: Fault, phase: ShellPhase, getObservation: () => Promise<ShellObservation>): void {
  const isConnect = phase === 'connecting';

  if (!fault.restartsApp) {
    test('the shell goes offline with the cause', async () => {
      const hopPrefix = isConnect && fault.usesTunnel ? 'SSH host “Test”: ' : '';

      expect((await getObservation()).message).toBe(hopPrefix + getExpectedMessage(fault, isConnect));
    });
  }

  if (!fault.restartsApp && !isConnect) {
    test('the earlier output is kept', async () => {
      expect((await getObservation()).linesAfterReconnect).toContain('before');
    });
  }

  test('reconnecting works', async () => {
    expect((await getObservation()).statusAfterReconnect).toBe('connected');
  });

  test('each command runs once', async () => {
    expect((await getObservation()).commandLog).toBe(isConnect ? 'after\n' : 'before\nafter\n');
  });
}

/** Injects each fault into every operation of every server engine and into a shell, and tests what was observed. */
export function describeFaults(faults: Fault[]): void {
  const addSetupTask = createConcurrentSetup();

  for (const fault of faults) {
    for (const engine of SERVER_ENGINES) {
      const getScenarios = addSetupTask(() => startScenarios(fault, engine));
      for (const operation of listOperations(engine)) {
        const getObservation = addSetupTask(async () => (await getScenarios()).get(operation)!.observeRecovery());
        describe(`${engine}: ${fault.name} during ${operation.name}`, () =>
          describeScenario(fault, operation, getObservation));
      }
    }
    for (const phase of SHELL_PHASES) {
      const getObservation = addSetupTask(() => runShellScenario(fault, phase));
      describe(`shell: ${fault.name} during ${phase}`, () => describeShellScenario(fault, phase, getObservation));
    }
  }
}
