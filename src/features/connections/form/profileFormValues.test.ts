import { createTestFormValues } from '../../../../test/setup/sessions/createTestProfile';
import { convertToFormValues, convertToProfile, convertToSecrets } from './profileFormValues';

const METADATA = { id: 'id', createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-01-01T00:00:00.000Z' };
const CERTIFICATE = { fileName: 'client.pem', pem: 'certificate' };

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
