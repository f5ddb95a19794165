import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getSharedServers } from '../../../servers/getSharedServers';
import { type OpensshServer, startOpenssh } from '../../../servers/startOpenssh';
import { startProxy } from '../../../servers/startProxy';
import { createTestServices } from '../../../setup/createTestServices';
import { saveTestProfile } from '../../../setup/saveTestProfile';
import { createTestSessions, type TestSessions } from '../../../setup/sessions/createTestSessions';
import { getEnglishErrorText } from '../../../setup/sessions/getEnglishErrorText';
import { waitForStatus } from '../../../setup/sessions/waitForStatus';
import { showShell, type TestTerminal } from '../../../setup/terminal/openTestTerminal';
import type { Fault } from './faults';
import { relaunchApp } from './relaunchApp';

const OFFLINE_TIMEOUT_MS = 60_000;
/** SSH_MSG_KEX_ECDH_INIT and the start of its key length. The client then waits for the server. */
const KEY_EXCHANGE_PATTERN = new RegExp(String.fromCharCode(30, 0, 0));

export const SHELL_PHASES = ['connecting', 'a command'] as const;
export type ShellPhase = (typeof SHELL_PHASES)[number];

export interface ShellObservation {
  /** Why the shell went offline. A killed app shows nothing. */
  message?: string;
  statusAfterReconnect: string;
  linesAfterReconnect: string[];
  /** One line from each command that ran. */
  commandLog: string;
}

async function prepareProxiedShell(server: OpensshServer, { usesTunnel }: Fault) {
  const services = createTestServices();
  const firstHop = usesTunnel ? getSharedServers().openssh : server;
  const proxy = await startProxy(firstHop);
  const firstProfile = await saveTestProfile(services, firstHop, { port: proxy.port });
  const profile = usesTunnel
    ? await saveTestProfile(services, server, { tunnelProfileId: firstProfile.id })
    : firstProfile;
  const openTerminal = ({ sessions }: TestSessions) => showShell(sessions.shells.openShell(profile.id));
  return { services, proxy, openTerminal };
}

/** The command logs `word` and keeps running. */
async function startCommand(terminal: TestTerminal, word: string): Promise<void> {
  await terminal.waitForPrompt();
  terminal.shell.sendInput(`echo ${word} >> ~/log; echo ${word}; cat\r`);
  await terminal.waitForLine(word);
}

export async function runShellScenario(fault: Fault, phase: ShellPhase): Promise<ShellObservation> {
  const server = await startOpenssh();
  const { services, proxy, openTerminal } = await prepareProxiedShell(server, fault);
  let terminal = openTerminal(createTestSessions(services));
  if (phase === 'connecting') {
    await new Promise<void>((action) =>
      proxy.setRequestTrigger({ pattern: KEY_EXCHANGE_PATTERN, shouldDeliver: false, action }),
    );
  } else {
    await startCommand(terminal, 'before');
  }

  await (fault.restartsServer ? server.restart() : fault.inject(proxy, services));
  if (!fault.restartsApp) await waitForStatus(terminal.shell, 'offline', OFFLINE_TIMEOUT_MS);
  const { error } = terminal.shell.state.getState();

  await proxy.resume();
  if (fault.restartsApp) terminal = openTerminal(await relaunchApp(services));
  await terminal.shell.connect();
  await startCommand(terminal, 'after');
  return {
    message: error ? getEnglishErrorText(error) : undefined,
    statusAfterReconnect: terminal.shell.state.getState().status,
    linesAfterReconnect: terminal.getLines(),
    commandLog: await readFile(join(server.homeDirectory, 'log'), 'utf8'),
  };
}
