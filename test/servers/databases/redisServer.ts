import { writeCertificateFiles } from '../certificates';
import { findProgram } from '../process/findProgram';
import type { ServerDefinition } from '../process/startServer';
import { DATABASE_USERNAME, type DatabaseServerOptions, LOOPBACK_HOST, TEST_PASSWORD } from '../TestServer';

/** The test password opens both the default user and the named one. */
export const redisServer: ServerDefinition<DatabaseServerOptions & { tlsPort?: number }> = {
  async prepareCommand({ directory, port }, { certificate, tlsPort, extraArguments = [] }) {
    const tls = certificate && (await writeCertificateFiles(certificate, directory));
    return {
      programPath: findProgram('redis-server'),
      programArguments: [
        ...['--port', String(port), '--bind', LOOPBACK_HOST, '--save', '', '--shutdown-on-sigterm', 'save'],
        ...['--requirepass', TEST_PASSWORD],
        ...['--user', DATABASE_USERNAME, 'on', `>${TEST_PASSWORD}`, '~*', '&*', '+@all'],
        ...(tls
          ? [
              ...['--tls-port', String(tlsPort), '--tls-auth-clients', 'optional', '--tls-ca-cert-file', tls.caPath],
              ...['--tls-cert-file', tls.certificatePath, '--tls-key-file', tls.keyPath],
            ]
          : []),
        ...extraArguments,
      ],
      readyPattern: /Ready to accept connections/,
    };
  },
};
