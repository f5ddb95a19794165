import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { waitUntil } from '../../setup/waitUntil';
import { killDescendants } from './killDescendants';

const START_TIMEOUT_MS = 120_000;

/** Replaces the shell with the server, and signals it when stdin closes, so a killed test run leaves no server. */
const WATCHDOG_SCRIPT = 'exec 3<&0; (read -r line <&3; kill -s "$0" $$ 2>/dev/null) & exec "$@" </dev/null 3<&-';

export interface ServerCommand {
  programPath: string;
  programArguments: string[];
  /** Matches the log once the server accepts connections. */
  readyPattern: RegExp;
  environment?: Record<string, string>;
  user?: { uid: number; gid: number };
  stopSignal?: 'INT' | 'KILL' | 'TERM';
  /** For an SSH server, whose sessions outlive the listening process. */
  shouldKillDescendants?: boolean;
}

/** Starts a server with its output in a new `logPath`, waits until it is ready, and returns the function to stop it. */
export async function startServerProcess(command: ServerCommand, logPath: string): Promise<() => Promise<void>> {
  const { programPath, programArguments, readyPattern, environment = {}, stopSignal = 'TERM' } = command;
  const assignments = Object.entries(environment).map(([name, value]) => `${name}=${value}`);
  const commandLine = ['env', ...assignments, programPath, ...programArguments];

  const logFile = openSync(logPath, 'w');
  const child = spawn('/bin/sh', ['-c', WATCHDOG_SCRIPT, stopSignal, ...commandLine], {
    ...command.user,
    cwd: dirname(logPath),
    detached: true,
    stdio: ['pipe', logFile, logFile],
  });
  closeSync(logFile);

  const exit = once(child, 'exit');
  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;
  const readLog = (): string => readFileSync(logPath, 'utf8');

  async function stop(): Promise<void> {
    if (command.shouldKillDescendants && child.pid && !hasExited()) await killDescendants(child.pid);
    child.kill(`SIG${stopSignal}`);
    await exit;
  }

  try {
    await waitUntil(() => {
      if (hasExited()) throw new Error(`process exited with status ${child.exitCode}`);
      return readyPattern.test(readLog());
    }, START_TIMEOUT_MS);
  } catch (cause) {
    await stop();
    throw new Error(`${programPath} did not start. Its log:\n${readLog()}`, { cause });
  }
  return stop;
}
