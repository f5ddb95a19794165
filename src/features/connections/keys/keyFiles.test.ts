import { createTestDriver } from '../../../../test/setup/createTestDriver';
import { inspectSshKey, readCertificateFile, readClientKeyFile } from './keyFiles';

function createBlock(label: string, body = 'QUJD'): string {
  return `-----BEGIN ${label}-----\n${body}\n-----END ${label}-----`;
}

const bundle = { fileName: 'client.pem', text: `${createBlock('PRIVATE KEY')}\n${createBlock('CERTIFICATE')}` };

test('the certificate of a combined file is read without its key', () => {
  expect(readCertificateFile(bundle).pem).toBe('-----BEGIN CERTIFICATE-----\nQUJD\n-----END CERTIFICATE-----\n');
});

test('the key of a combined file is read without its certificate', () => {
  expect(readClientKeyFile(bundle)).toBe(createBlock('PRIVATE KEY'));
});

test('a key picked as a certificate is refused', () => {
  expect(() => readCertificateFile({ fileName: 'key.pem', text: createBlock('PRIVATE KEY') })).toThrow(
    expect.objectContaining({ code: 'invalidCertificateFile' }),
  );
});

test.each([createBlock('ENCRYPTED PRIVATE KEY'), createBlock('RSA PRIVATE KEY', 'Proc-Type: 4,ENCRYPTED\n\nQUJD')])(
  'an encrypted client key is refused: %j',
  (text) => {
    expect(() => readClientKeyFile({ fileName: 'key.pem', text })).toThrow(
      expect.objectContaining({ code: 'invalidClientKeyFile' }),
    );
  },
);

test('an SSH key of more than 64 KB is refused', async () => {
  const text = createBlock('OPENSSH PRIVATE KEY', 'A'.repeat(64 * 1024));

  await expect(inspectSshKey(createTestDriver(), text)).rejects.toMatchObject({ code: 'fileTooLarge' });
});
