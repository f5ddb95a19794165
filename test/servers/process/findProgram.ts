import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRESQL_DIRECTORY = '/usr/lib/postgresql';

/** Debian installs servers in directories that an ordinary user's PATH lacks. */
function listSearchDirectories(): string[] {
  const versions = existsSync(DEBIAN_POSTGRESQL_DIRECTORY) ? readdirSync(DEBIAN_POSTGRESQL_DIRECTORY) : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.reverse().map((version) => join(DEBIAN_POSTGRESQL_DIRECTORY, version, 'bin')),
    '/usr/sbin',
  ];
}

/** Returns the path of the first program called `name` whose real path `isAccepted`. */
export function findProgram(name: string, isAccepted: (realPath: string) => boolean = () => true): string {
  const path = listSearchDirectories()
    .map((directory) => join(directory, name))
    .find((candidate) => existsSync(candidate) && isAccepted(realpathSync(candidate)));
  if (!path) throw new Error(`${name} was not found on PATH; docs/testing.md names the package that provides it`);
  return path;
}
