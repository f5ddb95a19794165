import { writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { writeCertificateFiles } from '../certificates';
import { findProgram } from '../process/findProgram';
import { runProgram } from '../process/runProgram';
import type { ServerContext, ServerDefinition } from '../process/startServer';
import type { ServerCommand } from '../process/startServerProcess';
import { IS_ROOT } from '../process/unprivilegedUser';
import { DATABASE_USERNAME, type DatabaseServerOptions, LOOPBACK_HOST, TEST_PASSWORD } from '../TestServer';

const INIT_SCRIPT = `CREATE USER IF NOT EXISTS ${DATABASE_USERNAME} IDENTIFIED BY '${TEST_PASSWORD}';
GRANT ALL ON *.* TO ${DATABASE_USERNAME} WITH GRANT OPTION;
`;

/** MariaDB installs a `mysqld` too, as a link to `mariadbd`. */
export function findMysqlServer(): string {
  return findProgram('mysqld', (realPath) => basename(realPath) !== 'mariadbd');
}

function getDataArguments(directory: string): string[] {
  return ['--no-defaults', `--datadir=${directory}/data`, `--tmpdir=${directory}`, ...(IS_ROOT ? ['--user=root'] : [])];
}

async function prepareCommand(
  programPath: string,
  engineArguments: string[],
  { directory, port }: ServerContext,
  { certificate, extraArguments = [] }: DatabaseServerOptions,
): Promise<ServerCommand> {
  const tls = certificate && (await writeCertificateFiles(certificate, directory));
  const initScriptPath = join(directory, 'init.sql');
  await writeFile(initScriptPath, INIT_SCRIPT);
  return {
    programPath,
    programArguments: [
      ...getDataArguments(directory),
      ...[`--port=${port}`, `--bind-address=${LOOPBACK_HOST}`, `--socket=${directory}/socket`, '--skip-name-resolve'],
      ...[`--init-file=${initScriptPath}`, '--character-set-server=utf8mb4', '--max-connections=300'],
      ...['--innodb-flush-log-at-trx-commit=0', '--innodb-flush-method=nosync'],
      ...(tls ? [`--ssl-cert=${tls.certificatePath}`, `--ssl-key=${tls.keyPath}`, `--ssl-ca=${tls.caPath}`] : []),
      ...engineArguments,
      ...extraArguments,
    ],
    readyPattern: /ready for connections/,
  };
}

export const mysqlServer: ServerDefinition<DatabaseServerOptions> = {
  createData: ({ directory }) =>
    runProgram(findMysqlServer(), [
      ...getDataArguments(directory),
      '--initialize-insecure',
      '--innodb-flush-method=nosync',
    ]),

  prepareCommand(context, options) {
    // MySQL serves a certificate of its own unless every TLS version is turned off.
    const tlsArguments = options.certificate ? [] : ['--tls-version='];
    return prepareCommand(findMysqlServer(), ['--mysqlx=OFF', '--skip-log-bin', ...tlsArguments], context, options);
  },
};

export const mariadbServer: ServerDefinition<DatabaseServerOptions> = {
  createData: ({ directory }) =>
    runProgram('mariadb-install-db', [...getDataArguments(directory), '--skip-test-db', '--skip-name-resolve']),

  prepareCommand: (context, options) =>
    prepareCommand(findProgram('mariadbd'), options.certificate ? [] : ['--skip-ssl'], context, options),
};
