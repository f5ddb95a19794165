import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../setup/createTemporaryDirectory';
import { registerCleanup } from '../../setup/registerCleanup';
import { runProgram } from '../process/runProgram';
import { grantToUnprivilegedUser, UNPRIVILEGED_USER } from '../process/unprivilegedUser';
import { TEST_PASSWORD } from '../TestServer';
import { createSshKey, type SshKey } from './createSshKey';
import { findLibrary } from './findLibrary';

const USERNAME = 'deploy';

export interface SshAccountOptions {
  password?: string;
  /** Public keys to accept besides `userKey`. */
  authorizedKeys?: string[];
}

export interface SshAccount {
  username: string;
  password: string;
  userKey: SshKey;
  homeDirectory: string;
  /** The variables with which nss_wrapper shows the account to a server. */
  environment: Record<string, string>;
}

async function createHomeDirectory(directory: string, authorizedKeys: string[]): Promise<string> {
  const homeDirectory = join(directory, 'home');
  const bashrc = `export LANG=C.UTF-8 TMUX_TMPDIR=${directory} HISTFILE=\nPS1='${USERNAME}@web-1:\\w$ '\n`;
  await mkdir(join(homeDirectory, '.ssh'), { recursive: true, mode: 0o700 });
  await writeFile(join(homeDirectory, '.ssh/authorized_keys'), `${authorizedKeys.join('\n')}\n`, { mode: 0o600 });
  await writeFile(join(homeDirectory, '.bashrc'), bashrc);
  await writeFile(join(homeDirectory, '.bash_profile'), '. ~/.bashrc\n');
  await writeFile(join(homeDirectory, '.hushlogin'), '');
  return homeDirectory;
}

/** tmux detaches from the SSH server, and leaves its socket behind when it exits by itself. */
async function stopTmux(directory: string): Promise<void> {
  const socketPath = join(directory, `tmux-${UNPRIVILEGED_USER.uid}/default`);
  if (!existsSync(socketPath)) return;
  await Promise.allSettled([runProgram('tmux', ['-S', socketPath, 'kill-server'], UNPRIVILEGED_USER)]);
}

/** Creates a login with a clean home directory that exists only for servers started with its `environment`. */
export async function createSshAccount(options: SshAccountOptions): Promise<SshAccount> {
  const { password = TEST_PASSWORD, authorizedKeys = [] } = options;
  const { uid, gid } = UNPRIVILEGED_USER;
  const directory = createTemporaryDirectory();
  const environment = {
    LD_PRELOAD: findLibrary('libnss_wrapper.so'),
    NSS_WRAPPER_PASSWD: join(directory, 'passwd'),
    NSS_WRAPPER_GROUP: join(directory, 'group'),
  };

  const userKey = await createSshKey();
  const homeDirectory = await createHomeDirectory(directory, [userKey.publicKey, ...authorizedKeys]);
  const hash = (await runProgram('openssl', ['passwd', '-6', '--', password])).trim();
  await writeFile(environment.NSS_WRAPPER_PASSWD, `${USERNAME}:${hash}:${uid}:${gid}::${homeDirectory}:/bin/bash\n`);
  await writeFile(environment.NSS_WRAPPER_GROUP, `${USERNAME}:x:${gid}:\n`);
  await grantToUnprivilegedUser(directory);

  registerCleanup(() => stopTmux(directory));
  return { username: USERNAME, password, userKey, homeDirectory, environment };
}
