import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { getHostDriverPath } from '../../modules/database-driver/scripts/getHostDriverPath';
import type { DriverTransport } from '../../modules/database-driver/src';

export interface DriverProcess extends DriverTransport {
  readonly pid: number | undefined;
  /** Resolves when the process has ended. */
  readonly exit: Promise<unknown>;
  /** Kills the process, which drops its connections as the end of an app does. Pending requests get no reply. */
  stop(): Promise<void>;
}

/** Runs the Rust library as a child process and exchanges one JSON message a line with it. */
export function startDriverProcess(): DriverProcess {
  const path = getHostDriverPath(process.env.DRIVER_PROFILE === 'release' ? 'release' : 'debug');
  if (!existsSync(path)) throw new Error(`${path} does not exist; run npm run build:driver`);

  const child = spawn(path, { stdio: ['pipe', 'pipe', 'inherit'] });
  const exit = once(child, 'exit');
  const listeners = new Set<(message: string) => void>();
  let partialLine = '';

  // node:readline would also split at U+2028, which JSON strings contain unescaped.
  child.stdout.setEncoding('utf8').on('data', (text: string) => {
    const lines = text.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    for (const line of lines) listeners.forEach((listener) => listener(line));
  });
  child.stdin.on('error', (error) => {
    if (!child.killed) console.error(`driver process ${child.pid} stopped reading requests: ${error.message}`);
  });

  return {
    pid: child.pid,
    exit,
    send(request) {
      // Appending the line feed would copy a large request on the JavaScript heap, which the native transport does not.
      child.stdin.write(request);
      child.stdin.write('\n');
    },
    subscribe(listener) {
      listeners.add(listener);
    },
    async stop() {
      listeners.clear();
      child.kill('SIGKILL');
      await exit;
    },
  };
}
