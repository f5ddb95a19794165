import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { registerCleanup } from './registerCleanup';

/** Returns the path of an empty directory that is deleted at cleanup. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'workbench-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 5 }));
  return directory;
}
