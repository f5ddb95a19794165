import { readFileSync } from 'node:fs';

/** Returns what the server has logged since its last start. */
export function readServerLog(server: { logPath: string }): string {
  return readFileSync(server.logPath, 'utf8');
}
