import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runProgram } from '../../servers/process/runProgram';
import { createTemporaryDirectory } from '../createTemporaryDirectory';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;

const ROOT_DIRECTORY = join(__dirname, '../../..');
/** Metro keeps its cache in TMPDIR, where entries from another checkout hold wrong paths of DOM components. */
const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.output/metro');

export interface PhoneBundles {
  getBundlePath(platform: (typeof PHONE_PLATFORMS)[number]): string;
  /** Holds one HTML page for each DOM component. */
  pageDirectory: string;
}

/** Builds the release bundles of both platforms, with `exportArguments` passed on to `expo export`. */
export async function exportPhoneBundles(exportArguments: string[]): Promise<PhoneBundles> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const outputDirectory = createTemporaryDirectory();
  await runProgram('npx', ['expo', 'export', '--output-dir', outputDirectory, ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: CACHE_DIRECTORY },
  });
  const { fileMetadata } = JSON.parse(await readFile(join(outputDirectory, 'metadata.json'), 'utf8'));
  return {
    getBundlePath: (platform) => join(outputDirectory, fileMetadata[platform].bundle),
    pageDirectory: join(outputDirectory, 'www.bundle'),
  };
}
