import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { findProgram } from './process/findProgram';
import { type ServerDefinition, startServer } from './process/startServer';
import { grantToUnprivilegedUser, UNPRIVILEGED_USER } from './process/unprivilegedUser';
import { createSshAccount, type SshAccount, type SshAccountOptions } from './ssh/createSshAccount';
import { createSshKey, type SshKey } from './ssh/createSshKey';
import { preparePam } from './ssh/preparePam';
import { LOOPBACK_HOST, type ServerControls, type SshServerInfo } from './TestServer';

interface OpensshOptions {
  /** The default is one new Ed25519 key. */
  hostKeys?: SshKey[];
  /** The default is password and publickey. */
  authMethods?: ('password' | 'publickey' | 'keyboard-interactive')[];
  /** Codes of 8 digits, each valid once. Keyboard-interactive asks for one after the password. */
  oneTimeCodes?: string[];
  /** Lines of sshd_config that take precedence over the defaults. */
  configLines?: string[];
}

export type OpensshServer = SshServerInfo & ServerControls<OpensshOptions>;

const opensshServer: ServerDefinition<OpensshOptions & { account: SshAccount }> = {
  async prepareCommand({ directory, port }, options) {
    const { account, hostKeys = [], authMethods = ['password', 'publickey'] } = options;
    const usesPam = authMethods.includes('keyboard-interactive');
    const formatFlag = (isOn: boolean): string => (isOn ? 'yes' : 'no');
    const configLines = [
      ...(options.configLines ?? []),
      `ListenAddress ${LOOPBACK_HOST}:${port}`,
      `PasswordAuthentication ${formatFlag(authMethods.includes('password'))}`,
      `PubkeyAuthentication ${formatFlag(authMethods.includes('publickey'))}`,
      `KbdInteractiveAuthentication ${formatFlag(usesPam)}`,
      `UsePAM ${formatFlag(usesPam)}`,
      'LogLevel DEBUG2',
      'MaxStartups 200',
      'PidFile none',
      'StrictModes no',
    ];
    for (const [index, { privateKey }] of hostKeys.entries()) {
      const path = join(directory, `host_key_${index}`);
      await writeFile(path, privateKey, { mode: 0o600 });
      configLines.push(`HostKey ${path}`);
    }

    const configPath = join(directory, 'sshd_config');
    const pamEnvironment = usesPam ? await preparePam(directory, account, options.oneTimeCodes ?? []) : {};
    await writeFile(configPath, configLines.join('\n'));
    await grantToUnprivilegedUser(directory);
    return {
      programPath: findProgram('sshd'),
      programArguments: ['-D', '-e', '-f', configPath],
      readyPattern: /Server listening/,
      environment: { ...account.environment, ...pamEnvironment },
      user: UNPRIVILEGED_USER,
      shouldKillDescendants: true,
    };
  },
};

/** Starts an OpenSSH server with one account, whose shell is bash with the prompt `deploy@web-1:~$ `. */
export async function startOpenssh(options: OpensshOptions & SshAccountOptions = {}): Promise<OpensshServer> {
  const account = await createSshAccount(options);
  const hostKeys = options.hostKeys ?? [await createSshKey()];
  const server = await startServer(opensshServer, { ...options, account, hostKeys });
  const { environment, ...login } = account;
  return { ...server, ...login, engine: 'ssh', hostKeys };
}
