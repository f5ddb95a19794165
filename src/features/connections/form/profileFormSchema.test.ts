import * as v from 'valibot';
import { createTestFormValues } from '../../../../test/setup/sessions/createTestProfile';
import type { ProfileType } from '../../../storage/Profile';
import { profileFormSchema, type ProfileFormValues } from './profileFormSchema';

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
