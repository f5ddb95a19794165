import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createTestProfile } from '../../../../test/setup/sessions/createTestProfile';
import { ENVIRONMENTS, PROFILE_TYPES, SSH_AUTH_METHODS, TLS_MODES } from '../../../storage/Profile';
import { parseProfileFile, serializeProfileFile } from './profileFile';

const bastion = createTestProfile('ssh', { id: 'bastion', name: 'Bastion' });
const orders = createTestProfile('postgresql', { id: 'orders', name: 'Orders', tunnelProfileId: 'bastion' });

function createFileText(profiles: unknown, version = 1): string {
  return JSON.stringify({ format: 'database-ssh-workbench-profiles', version, profiles });
}

test('import gives new ids and keeps the tunnel link', () => {
  const newIds = ['new-orders', 'new-bastion'];

  const profiles = parseProfileFile(serializeProfileFile([orders, bastion]), () => newIds.shift() ?? '');

  expect(profiles).toMatchObject([{ id: 'new-orders', tunnelProfileId: 'new-bastion' }, { id: 'new-bastion' }]);
});

test('any profile survives export and import', () => {
  const texts = fc.string({ unit: 'binary', minLength: 1 });
  const profileFields = fc.record({
    name: texts,
    username: texts,
    database: texts,
    replicaSet: texts,
    host: fc.oneof(fc.domain(), fc.ipV6()),
    port: fc.integer({ min: 1, max: 65535 }),
    isReadOnly: fc.boolean(),
    environment: fc.constantFrom(null, ...ENVIRONMENTS),
    tlsMode: fc.constantFrom(...TLS_MODES),
    authMethod: fc.constantFrom(...SSH_AUTH_METHODS),
  });
  const property = fc.property(fc.constantFrom(...PROFILE_TYPES), profileFields, (type, fields) => {
    const profile = createTestProfile(type, fields);

    const importedProfiles = parseProfileFile(serializeProfileFile([profile]), () => profile.id);

    expect(importedProfiles).toEqual([{ ...profile, createdAt: expect.any(String), updatedAt: expect.any(String) }]);
  });

  fc.assert(property, { seed: 1 });
});

test('export leaves out the keychain key', () => {
  expect(serializeProfileFile([{ ...bastion, secretRef: 'profile.1' }])).not.toContain('profile.1');
});

test('import ignores a keychain key in the file', () => {
  const text = createFileText([{ ...bastion, secretRef: 'profile.1' }]);

  expect(parseProfileFile(text, randomUUID)).toMatchObject([{ secretRef: null }]);
});

test('import ignores a SQLite path and the sample mark in the file', () => {
  const text = createFileText([{ ...createTestProfile('sqlite', { sqlitePath: '../mmkv/data' }), isSample: true }]);

  expect(parseProfileFile(text, randomUUID)).toMatchObject([{ sqlitePath: null, isSample: false }]);
});

test.each([
  ['an empty file', '', 'invalidProfileFile'],
  ['a truncated file', serializeProfileFile([bastion]).slice(0, 120), 'invalidProfileFile'],
  ['other JSON', '{"profiles":[]}', 'invalidProfileFile'],
  ['a newer version', createFileText([], 2), 'profileFileTooNew'],
  ['a repeated id', createFileText([bastion, bastion]), 'invalidProfileEntry'],
  ['a tunnel outside the file', createFileText([orders]), 'tunnelMissing'],
  ['a jump host cycle', createFileText([{ ...bastion, tunnelProfileId: 'bastion' }]), 'tunnelCycle'],
  ['2,001 profiles', createFileText(Array(2001).fill(bastion)), 'tooManyProfiles'],
])('refuses %s', (_description, text, code) => {
  expect(() => parseProfileFile(text, randomUUID)).toThrow(expect.objectContaining({ code }));
});

test('an invalid profile is reported with its position and field', () => {
  const text = createFileText([bastion, { ...orders, port: 70000 }]);

  expect(() => parseProfileFile(text, randomUUID)).toThrow(
    expect.objectContaining({ values: { position: 2, field: 'port' } }),
  );
});
