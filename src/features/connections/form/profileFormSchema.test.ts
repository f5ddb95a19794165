import * as v from 'valibot';
import { createTestFormValues } from '../../../../test/setup/sessions/createTestProfile';
import type { ProfileType } from '../../../storage/Profile';
import { profileFormSchema, type ProfileFormValues } from './profileFormSchema';
import { convertToFormValues, convertToProfile, convertToSecrets } from './profileFormValues';

const METADATA = { id: 'id', createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-01-01T00:00:00.000Z' };
const CERTIFICATE = { fileName: 'client.pem', pem: 'certificate' };

function validateForm(type: ProfileType, fields: Partial<ProfileFormValues>) {
  return v.safeParse(profileFormSchema, { ...createTestFormValues(type, { username: 'app' }), ...fields });
}

test.each<[ProfileType, Partial<ProfileFormValues>, string]>([
  ['postgresql', { host: '   ' }, 'hostRequired'],
  ['ssh', { host: '   ' }, 'hostRequired'],
  ['postgresql', { host: 'db example' }, 'hostInvalid'],
  ['postgresql', { host: 'db.example.com:5432' }, 'hostInvalid'],
  ['ssh', { host: 'ops@example.com' }, 'hostInvalid'],
  ['postgresql', { port: '0' }, 'portInvalid'],
  ['postgresql', { port: '65536' }, 'portInvalid'],
  ['postgresql', { port: '1e3' }, 'portInvalid'],
  ['postgresql', { clientCertificate: CERTIFICATE }, 'clientKeyRequired'],
  ['ssh', { username: ' ' }, 'usernameRequired'],
  ['ssh', { authMethod: 'privateKey' }, 'privateKeyRequired'],
  ['ssh', { isTmuxEnabled: true, tmuxSessionName: 'a; reboot' }, 'tmuxNameInvalid'],
  ['redis', { database: 'cache' }, 'databaseIndexInvalid'],
  ['mongodb', { additionalHosts: 'a:1, b:port' }, 'hostListInvalid'],
  ['sqlite', {}, 'fileRequired'],
])('a %s form with %j reports %s', (type, fields, expected) => {
  expect(validateForm(type, fields).issues?.map((issue) => issue.message)).toEqual([expected]);
});

test.each([
  ['localhost ', 'localhost'],
  ['[::1]', '::1'],
  ['2001:db8::1', '2001:db8::1'],
])('host %j is stored as %s', (host, expected) => {
  expect(validateForm('postgresql', { host }).output.host).toBe(expected);
});

test('a password keeps its leading and trailing spaces', () => {
  expect(validateForm('ssh', { password: ' two words ' }).output.password).toBe(' two words ');
});

test('an empty name and port take the host and the default port', () => {
  const values = createTestFormValues('mysql', { name: '', host: 'db.example.com' });

  expect(convertToProfile(values, METADATA)).toMatchObject({ name: 'db.example.com', port: 3306 });
});

test('secrets of another authentication method are not kept', () => {
  const values = createTestFormValues('ssh', { authMethod: 'privateKey', privateKey: 'key', password: 'unused' });

  expect(convertToSecrets(values)).toEqual({ privateKey: 'key' });
});

test.each([
  createTestFormValues('mongodb', { port: 1, additionalHosts: 'b:2, [::1]:3', replicaSet: 'rs0' }),
  createTestFormValues('postgresql', { port: 1, clientCertificate: CERTIFICATE, privateKey: 'key' }),
  createTestFormValues('ssh', { port: 22, isTmuxEnabled: true, tmuxSessionName: 'main', environment: 'staging' }),
])('a saved $type profile fills the form with the same values', (values) => {
  expect(convertToFormValues(convertToProfile(values, METADATA), convertToSecrets(values))).toEqual(values);
});
