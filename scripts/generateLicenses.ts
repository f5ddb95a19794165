/**
 * Collects the licenses of the npm packages and Rust crates that ship in the app, for the About section of Settings.
 * Run `npx tsx scripts/generateLicenses.ts` after changing a dependency.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LicensedPackage, LicenseList } from '../src/features/settings/licenses/LicenseList';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const CARGO_MANIFEST_PATH = path.join(ROOT_DIRECTORY, 'modules/database-driver/rust/Cargo.toml');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/licenses.json');
const PHONE_TARGETS = ['aarch64-apple-ios', 'aarch64-linux-android'];
const LICENSE_FILE_NAME = /^((un)?licen[cs]e|copying|notice)/i;

/** Expo and React Native list their build tools as dependencies. None of them reaches a phone. */
const BUILD_TOOL_NAME =
  /babel|metro(?!-runtime)|jest|codegen|devtools|^@types\/|^hermes-|^yargs$|^glob$|^@expo\/(cli|config|env|fingerprint|image-utils|local-build|plist|prebuild|schema-utils)|^@react-native\/.*plugin|autolinking/;

interface Dependency extends Omit<LicensedPackage, 'paragraphIndexes'> {
  directory: string;
}

interface CargoMetadata {
  packages: { id: string; name: string; license: string | null; manifest_path: string }[];
  resolve: { root: string; nodes: { id: string; deps: { pkg: string; dep_kinds: { kind: string | null }[] }[] }[] };
}

function collectDescendants(rootId: string, listChildren: (id: string) => string[]): string[] {
  const ids = new Set([rootId]);
  for (const id of ids) listChildren(id).forEach((childId) => ids.add(childId));
  return [...ids].slice(1);
}

function readManifest(directory: string): { name: string; license?: string; dependencies?: Record<string, string> } {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function resolvePackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (directory === ROOT_DIRECTORY) throw new Error(`package ${name} is not installed`);
  return resolvePackageDirectory(name, path.dirname(directory));
}

function listNpmDependencies(): Dependency[] {
  const directories = collectDescendants(ROOT_DIRECTORY, (directory) =>
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !BUILD_TOOL_NAME.test(name))
      .map((name) => resolvePackageDirectory(name, directory)),
  );
  return directories.map((directory) => {
    const { name, license = '' } = readManifest(directory);
    return { name, license, source: 'npm', directory };
  });
}

function listRustDependencies(): Dependency[] {
  const platformArguments = PHONE_TARGETS.flatMap((target) => ['--filter-platform', target]);
  const output = execFileSync(
    'cargo',
    ['metadata', '--locked', '--format-version=1', '--manifest-path', CARGO_MANIFEST_PATH, ...platformArguments],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  const { packages, resolve }: CargoMetadata = JSON.parse(output);
  const ids = collectDescendants(resolve.root, (id) =>
    (resolve.nodes.find((node) => node.id === id)?.deps ?? [])
      .filter((dependency) => dependency.dep_kinds.some(({ kind }) => kind === null))
      .map((dependency) => dependency.pkg),
  );
  return packages
    .filter((crate) => ids.includes(crate.id))
    .map((crate) => ({
      name: crate.name,
      license: crate.license ?? '',
      source: 'Rust',
      directory: path.dirname(crate.manifest_path),
    }));
}

function readLicenseParagraphs(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
    .flatMap((entry) => readFileSync(path.join(directory, entry.name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

// Licenses differ in little but their copyright lines, so each distinct paragraph is stored once.
const paragraphIndexes = new Map<string, number>();

function internParagraph(paragraph: string): number {
  const index = paragraphIndexes.get(paragraph) ?? paragraphIndexes.size;
  paragraphIndexes.set(paragraph, index);
  return index;
}

const dependenciesByKey = new Map(
  [...listNpmDependencies(), ...listRustDependencies()].map((entry) => [`${entry.name} ${entry.source}`, entry]),
);
const packages = [...dependenciesByKey.values()]
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
  .map(({ directory, ...entry }) => ({
    ...entry,
    paragraphIndexes: readLicenseParagraphs(directory).map(internParagraph),
  }));

const licenseList: LicenseList = { packages, paragraphs: [...paragraphIndexes.keys()] };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseList)}\n`);
