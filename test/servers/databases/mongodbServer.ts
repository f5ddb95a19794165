import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MongoClient } from 'mongodb';
import { waitUntil } from '../../setup/waitUntil';
import { type TestCertificate, writeCertificateFiles } from '../certificates';
import { findProgram } from '../process/findProgram';
import type { ServerDefinition } from '../process/startServer';
import { DATABASE_USERNAME, type DatabaseServerOptions, LOOPBACK_HOST, TEST_PASSWORD } from '../TestServer';

async function prepareTls(directory: string, certificate: TestCertificate): Promise<string[]> {
  const { caPath } = await writeCertificateFiles(certificate, directory);
  const identityPath = join(directory, 'identity.pem');
  await writeFile(identityPath, certificate.pem + certificate.keyPem);
  return [
    '--tlsMode=allowTLS',
    `--tlsCertificateKeyFile=${identityPath}`,
    `--tlsCAFile=${caPath}`,
    '--tlsAllowConnectionsWithoutCertificates',
  ];
}

async function prepareReplicaSet(directory: string, name: string): Promise<string[]> {
  const keyPath = join(directory, 'replica-set.key');
  await writeFile(keyPath, randomBytes(32).toString('base64'), { mode: 0o600 });
  return [`--replSet=${name}`, `--keyFile=${keyPath}`, '--setParameter=shutdownTimeoutMillisForSignaledShutdown=0'];
}

export const mongodbServer: ServerDefinition<DatabaseServerOptions> = {
  createData: ({ directory }) => mkdir(join(directory, 'data')),

  async prepareCommand({ directory, port }, { certificate, replicaSetName, extraArguments = [] }) {
    return {
      programPath: findProgram('mongod'),
      programArguments: [
        ...['--dbpath=data', `--port=${port}`, `--bind_ip=${LOOPBACK_HOST}`, '--nounixsocket', '--auth'],
        ...['--wiredTigerCacheSizeGB=0.5', '--setParameter=diagnosticDataCollectionEnabled=false'],
        ...(certificate ? await prepareTls(directory, certificate) : []),
        ...(replicaSetName ? await prepareReplicaSet(directory, replicaSetName) : []),
        ...extraArguments,
      ],
      readyPattern: /Waiting for connections/,
    };
  },

  async completeStart({ port }, { replicaSetName }, isFirstStart) {
    // Until its first user exists, the server accepts these commands from loopback without a login.
    const host = `${LOOPBACK_HOST}:${port}`;
    const client = new MongoClient(`mongodb://${host}`, { directConnection: true });
    const admin = client.db('admin');
    try {
      if (isFirstStart && replicaSetName) {
        await admin.command({ replSetInitiate: { _id: replicaSetName, members: [{ _id: 0, host }] } });
      }
      await waitUntil(async () => (await admin.command({ hello: 1 })).isWritablePrimary);
      if (isFirstStart) await admin.command({ createUser: DATABASE_USERNAME, pwd: TEST_PASSWORD, roles: ['root'] });
    } finally {
      await client.close();
    }
  },
};
