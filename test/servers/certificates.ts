import { X509Certificate } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../setup/createTemporaryDirectory';
import { runProgram } from './process/runProgram';
import { LOOPBACK_HOST } from './TestServer';

export interface TestCertificate {
  pem: string;
  keyPem: string;
  /** The issuer's certificate. For a self-signed certificate it equals `pem`. */
  caPem: string;
  /** SHA-256 as colon-separated uppercase hex. */
  fingerprint: string;
}

interface CertificateOptions {
  /** Signs the certificate. Without it the certificate is self-signed. */
  authority?: TestCertificate;
  /** The first name is also the common name, which for a client certificate is the user's name. */
  hostNames?: string[];
}

interface CertificatePaths {
  certificatePath: string;
  keyPath: string;
  caPath: string;
}

export async function writeCertificateFiles(
  certificate: TestCertificate,
  directory: string,
): Promise<CertificatePaths> {
  const paths = {
    certificatePath: join(directory, 'certificate.pem'),
    keyPath: join(directory, 'key.pem'),
    caPath: join(directory, 'ca.pem'),
  };
  await writeFile(paths.certificatePath, certificate.pem);
  await writeFile(paths.keyPath, certificate.keyPem, { mode: 0o600 });
  await writeFile(paths.caPath, certificate.caPem);
  return paths;
}

async function generateCertificate(commonName: string, extraArguments: string[]): Promise<TestCertificate> {
  const keyPath = join(createTemporaryDirectory(), 'key.pem');
  const pem = await runProgram('openssl', [
    ...['req', '-x509', '-days', '365', '-subj', `/CN=${commonName}`],
    ...['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes', '-keyout', keyPath],
    ...extraArguments,
  ]);
  const keyPem = await readFile(keyPath, 'utf8');
  return { pem, keyPem, caPem: pem, fingerprint: new X509Certificate(pem).fingerprint256 };
}

export function createCertificateAuthority(): Promise<TestCertificate> {
  return generateCertificate('Workbench Test CA', []);
}

export async function createCertificate(options: CertificateOptions = {}): Promise<TestCertificate> {
  const { authority, hostNames = ['localhost', LOOPBACK_HOST] } = options;
  const [commonName = 'localhost'] = hostNames;
  const alternativeNames = hostNames.map((name) => `${isIP(name) ? 'IP' : 'DNS'}:${name}`);
  const nameArguments = ['-addext', `subjectAltName=${alternativeNames.join(',')}`];
  if (!authority) return generateCertificate(commonName, nameArguments);

  const { certificatePath, keyPath } = await writeCertificateFiles(authority, createTemporaryDirectory());
  const issuerArguments = ['-CA', certificatePath, '-CAkey', keyPath, '-addext', 'basicConstraints=CA:FALSE'];
  const certificate = await generateCertificate(commonName, [...nameArguments, ...issuerArguments]);
  return { ...certificate, caPem: authority.pem };
}
