import fc from 'fast-check';
import { readCertificateFile, readClientKeyFile } from './pemFiles';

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

test('any mix of blocks and comments gives exactly its certificates, in order', () => {
  const labels = fc.constantFrom('CERTIFICATE', 'CERTIFICATE REQUEST', 'PRIVATE KEY', 'EC PRIVATE KEY');
  const blocks = fc.record({ label: labels, body: fc.base64String({ minLength: 4 }), comment: fc.string() });
  const property = fc.property(fc.array(blocks), (fileBlocks) => {
    const certificates = fileBlocks.filter(({ label }) => label === 'CERTIFICATE');
    fc.pre(certificates.length > 0);
    const text = fileBlocks.flatMap(({ label, body, comment }) => [comment, createBlock(label, body)]).join('\n');

    const { pem } = readCertificateFile({ fileName: 'chain.pem', text });

    expect(pem).toBe(certificates.map(({ label, body }) => `${createBlock(label, body)}\n`).join(''));
  });

  fc.assert(property, { seed: 1 });
});
