import { join } from 'node:path';
import { findProgram } from './process/findProgram';
import { runProgram } from './process/runProgram';
import { type ServerDefinition, startServer } from './process/startServer';
import { grantToUnprivilegedUser, UNPRIVILEGED_USER } from './process/unprivilegedUser';
import { createSshAccount, type SshAccount, type SshAccountOptions } from './ssh/createSshAccount';
import { createSshKey, type SshKey } from './ssh/createSshKey';
import { LOOPBACK_HOST, type ServerControls, type SshServerInfo } from './TestServer';

const dropbearServer: ServerDefinition<{ account: SshAccount; hostKey: SshKey }> = {
  async prepareCommand({ directory, port }, { account, hostKey }) {
    const hostKeyPath = join(directory, 'host_key');
    await runProgram('dropbearconvert', ['openssh', 'dropbear', hostKey.privateKeyPath, hostKeyPath]);
    await grantToUnprivilegedUser(directory);
    return {
      programPath: findProgram('dropbear'),
      programArguments: ['-F', '-E', '-m', '-p', `${LOOPBACK_HOST}:${port}`, '-r', hostKeyPath, '-P', 'dropbear.pid'],
      readyPattern: /Not backgrounding/,
      environment: account.environment,
      user: UNPRIVILEGED_USER,
      shouldKillDescendants: true,
    };
  },
};

/** Starts a Dropbear server that accepts the account's password and keys. */
export async function startDropbear(options: SshAccountOptions = {}): Promise<SshServerInfo & ServerControls<object>> {
  const account = await createSshAccount(options);
  const hostKey = await createSshKey();
  const server = await startServer(dropbearServer, { account, hostKey });
  const { environment, ...login } = account;
  return { ...server, ...login, engine: 'ssh', hostKeys: [hostKey] };
}
