import { randomUUID } from 'node:crypto';
import { createTestProfile } from '../../../../test/setup/sessions/createTestProfile';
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
