import { SERVER_ENGINES, type ServerEngine } from '../../../servers/engines';
import { startDatabaseServer } from '../../../servers/startDatabaseServer';
import { createConcurrentSetup } from './createConcurrentSetup';
import { CONNECT_OPERATION, ENGINE_FAMILIES, listOperations } from './engineFamilies';
import type { Fault } from './faults';
import type { Operation } from './Ledger';
import { DRAFT_TEXT, type Observation, prepareScenario, type Scenario } from './prepareScenario';
import { runShellScenario, SHELL_PHASES, type ShellObservation, type ShellPhase } from './shellScenarios';

const TIMEOUT_MESSAGE = 'The server did not answer in time. Check the host, the port and any firewall.';

function getExpectedMessage(fault: Fault, isConnect: boolean): string {
  return isConnect && fault.isSilent ? TIMEOUT_MESSAGE : 'Connection lost';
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
  await server?.restart();
  return scenarios;
}

function describeScenario(
  fault: Fault,
  operation: Operation,
  getObservation: () => Promise<Observation | undefined>,
): void {
  const isConnect = operation === CONNECT_OPERATION;
  const expectedEntries = (!fault.restartsServer && operation.entriesAfterDelivery) || ['old'];

  if (!fault.restartsApp) {
    test('the app goes offline, and reports the cause and the outcome', async () => {
      expect((await getObservation())?.failure).toEqual({
        status: 'offline',
        message: operation.expectedMessage ?? getExpectedMessage(fault, isConnect),
        outcome: operation.expectedOutcome,
        cacheFileNames: [],
      });
    });
  }

  if (!isConnect) {
    test('the request takes effect once or not at all', async () => {
      expect(await getObservation()).toMatchObject({ requestCount: 1, storedEntries: expectedEntries });
    });
  }

  test('pending edits and drafts are intact', async () => {
    expect(await getObservation()).toMatchObject({
      storedEditMarks: operation.expectedEditMarks ?? [],
      storedDraftTexts: [DRAFT_TEXT],
    });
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

  test('reconnecting gives a working shell and repeats no command', async () => {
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
        const getObservation = addSetupTask(async () => (await getScenarios()).get(operation)?.observeRecovery());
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
