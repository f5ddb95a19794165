import { execFile, type ExecFileOptions } from 'node:child_process';
import { promisify } from 'node:util';
import { findProgram } from './findProgram';

/** Runs a program to its end and returns its standard output. Rejects with its standard error when it fails. */
export async function runProgram(
  nameOrPath: string,
  programArguments: string[],
  options: ExecFileOptions = {},
): Promise<string> {
  const path = nameOrPath.includes('/') ? nameOrPath : findProgram(nameOrPath);
  const { stdout } = await promisify(execFile)(path, programArguments, {
    maxBuffer: Infinity,
    ...options,
    encoding: 'utf8',
  });
  return stdout;
}
