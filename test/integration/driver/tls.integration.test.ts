import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { TlsOptions } from '../../../modules/database-driver/src';
import { createCertificate, type TestCertificate, writeCertificateFiles } from '../../servers/certificates';
import { getSharedServers } from '../../servers/getSharedServers';
import { runProgram } from '../../servers/process/runProgram';
import { startDatabaseServer } from '../../servers/startDatabaseServer';
import { DATABASE_USERNAME, type DatabaseLogin } from '../../servers/TestServer';
import { createTemporaryDirectory } from '../../setup/createTemporaryDirectory';
import { createTestDriver } from '../../setup/createTestDriver';
import { connectSsh } from './connectSsh';

const { authority, certificate, openssh, postgresql } = getSharedServers();

function connectServer(server: DatabaseLogin, tls: Partial<TlsOptions>) {
  return createTestDriver().connect({ ...server, tls: { mode: 'require', ...tls } });
}

/** Follows the recipe of the PostgreSQL and MySQL manuals, for which OpenSSL 3.0 writes X.509 version 1. */
async function createCertificateWithoutExtensions(commonName: string): Promise<TestCertificate> {
  const cwd = createTemporaryDirectory();
  const { certificatePath, keyPath } = await writeCertificateFiles(authority, cwd);
  const keyArguments = ['-newkey', 'rsa:2048', '-nodes', '-keyout', 'subject.key'];
  await runProgram('openssl', ['req', ...keyArguments, '-subj', `/CN=${commonName}`, '-out', 'request.pem'], { cwd });
  const issuerArguments = ['-CA', certificatePath, '-CAkey', keyPath, '-set_serial', '1'];
  const pem = await runProgram('openssl', ['x509', '-req', '-in', 'request.pem', ...issuerArguments], { cwd });
  const keyPem = await readFile(join(cwd, 'subject.key'), 'utf8');
  return { pem, keyPem, caPem: authority.pem, fingerprint: new X509Certificate(pem).fingerprint256 };
}

test.each(['TLSv1.2', 'TLSv1.3'])('a pinned certificate without extensions is accepted with %s', async (version) => {
  const serverCertificate = await createCertificateWithoutExtensions('database');
  const server = await startDatabaseServer('postgresql', {
    certificate: serverCertificate,
    extraArguments: ['-c', `ssl_max_protocol_version=${version}`],
  });
  const trustedCertificates = [{ host: server.host, port: server.port, fingerprint: serverCertificate.fingerprint }];

  await expect(connectServer(server, { trustedCertificates })).resolves.toMatchObject({ encryption: 'pinned' });
});

test('through a tunnel, the certificate is checked against the profile host and not 127.0.0.1', async () => {
  const { driver, connectionId } = await connectSsh(openssh);
  const { forwardId } = await driver.forward(connectionId, postgresql);
  const tls: TlsOptions = { mode: 'require', caCertificate: authority.pem };

  await expect(driver.connect({ ...postgresql, host: 'other.invalid', forwardId, tls })).rejects.toMatchObject({
    code: 'certificateUntrusted',
    certificate: { host: 'other.invalid', problem: 'hostNameMismatch', fingerprint: certificate.fingerprint },
  });
});

describe('a server that requires a client certificate', () => {
  let server: DatabaseLogin;

  beforeAll(async () => {
    server = await startDatabaseServer('postgresql', { certificate, hbaRules: ['hostssl all all all cert'] });
  });

  test.each([
    ['with extensions', () => createCertificate({ authority, hostNames: [DATABASE_USERNAME] })],
    ['without extensions', () => createCertificateWithoutExtensions(DATABASE_USERNAME)],
  ])('accepts one %s', async (_, createClientCertificate) => {
    const { pem, keyPem } = await createClientCertificate();

    const connection = connectServer(server, {
      caCertificate: authority.pem,
      clientCertificate: pem,
      clientKey: keyPem,
    });

    await expect(connection).resolves.toMatchObject({ encryption: 'verified' });
  });

  test('rejects a client without one', async () => {
    const connection = connectServer(server, { caCertificate: authority.pem });

    await expect(connection).rejects.toThrow('connection requires a valid client certificate');
  });
});
