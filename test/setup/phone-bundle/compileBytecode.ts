import { dirname, join } from 'node:path';
import { runProgram } from '../../servers/process/runProgram';
import { createTemporaryDirectory } from '../createTemporaryDirectory';

/** The compiler that React Native's Xcode and Gradle builds call. */
const HERMESC_PATH = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  process.platform === 'darwin' ? 'hermesc/osx-bin/hermesc' : 'hermesc/linux64-bin/hermesc',
);

/** Returns the path of the bytecode. Rejects when the bundle has syntax that Hermes does not support. */
export async function compileBytecode(bundlePath: string): Promise<string> {
  const bytecodePath = join(createTemporaryDirectory(), 'bundle.hbc');
  await runProgram(HERMESC_PATH, ['-emit-binary', '-O0', '-w', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}
