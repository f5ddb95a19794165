import { existsSync } from 'node:fs';
import { machine } from 'node:os';
import { join } from 'node:path';

const LIBRARY_DIRECTORIES = [`/usr/lib/${machine()}-linux-gnu`, '/usr/lib64', '/usr/lib'];

/** Returns the path of a shared library, where `name` is relative to the system's library directory. */
export function findLibrary(name: string): string {
  const path = LIBRARY_DIRECTORIES.map((directory) => join(directory, name)).find(existsSync);
  if (!path) throw new Error(`${name} was not found; docs/testing.md names the package that provides it`);
  return path;
}
