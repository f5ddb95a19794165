import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeCertificateFiles } from '../certificates';
import { findProgram } from '../process/findProgram';
import { runProgram } from '../process/runProgram';
import type { ServerDefinition } from '../process/startServer';
import { grantToUnprivilegedUser, UNPRIVILEGED_USER } from '../process/unprivilegedUser';
import { DATABASE_USERNAME, type DatabaseServerOptions, LOOPBACK_HOST, TEST_PASSWORD } from '../TestServer';

/** The md5 method uses SCRAM unless the role's password is stored as an MD5 hash. */
const DEFAULT_HBA_RULE = 'host all all all md5';

export const postgresqlServer: ServerDefinition<DatabaseServerOptions> = {
  async createData({ directory }) {
    await writeFile(join(directory, 'password'), TEST_PASSWORD);
    await grantToUnprivilegedUser(directory);
    await runProgram(
      'initdb',
      [
        '--pgdata=data',
        `--username=${DATABASE_USERNAME}`,
        '--pwfile=password',
        '--encoding=UTF8',
        '--no-locale',
        '--no-sync',
      ],
      { ...UNPRIVILEGED_USER, cwd: directory },
    );
  },

  async prepareCommand({ directory, port }, { certificate, hbaRules = [], extraArguments = [] }) {
    const tls = certificate && (await writeCertificateFiles(certificate, directory));
    await writeFile(join(directory, 'data/pg_hba.conf'), [...hbaRules, DEFAULT_HBA_RULE].join('\n'));
    await grantToUnprivilegedUser(directory);
    return {
      programPath: findProgram('postgres'),
      programArguments: [
        ...['-D', 'data', `--port=${port}`, `--listen_addresses=${LOOPBACK_HOST}`, '--unix_socket_directories='],
        ...['--fsync=off', '--max_connections=300', '--timezone=UTC'],
        ...(tls
          ? [
              '--ssl=on',
              `--ssl_cert_file=${tls.certificatePath}`,
              `--ssl_key_file=${tls.keyPath}`,
              `--ssl_ca_file=${tls.caPath}`,
            ]
          : []),
        ...extraArguments,
      ],
      readyPattern: /ready to accept connections/,
      user: UNPRIVILEGED_USER,
      // On SIGTERM PostgreSQL waits for its clients to disconnect.
      stopSignal: 'INT',
    };
  },
};
