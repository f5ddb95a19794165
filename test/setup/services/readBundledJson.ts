import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { BUNDLED_JSON_PATHS } from '../../../app.config';

/** Finds only the files that a phone build contains. */
export function readBundledJson(fileName: string): unknown {
  const path = BUNDLED_JSON_PATHS.find((candidate) => basename(candidate) === fileName);
  if (!path) throw new Error(`fileName ${fileName} is not in BUNDLED_JSON_PATHS`);
  return JSON.parse(readFileSync(join(__dirname, '../../..', path), 'utf8'));
}
