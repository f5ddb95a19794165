import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { getSharedServers } from '../../servers/getSharedServers';
import { startDropbear } from '../../servers/startDropbear';
import { startOpenssh } from '../../servers/startOpenssh';
import { startProxy } from '../../servers/startProxy';
import { waitUntil } from '../../setup/waitUntil';
import { connectSsh } from './connectSsh';
import { openTestShell } from './openTestShell';

const { openssh } = getSharedServers();

/** Opens a shell on a stalled display, and waits until the server has written a megabyte to it. */
async function openFloodedShell() {
  const server = await startOpenssh();
  const connection = await connectSsh(server);
  let resumeDisplay = () => {};
  const acknowledgement = new Promise<void>((resolve) => (resumeDisplay = resolve));
  const command = 'trap "echo interrupted; exit" INT; yes 12345678 | head -n 100000; touch flooded; read';
  const shell = await openTestShell(connection, { command, acknowledgement });
  await waitUntil(() => existsSync(join(server.homeDirectory, 'flooded')));
  await connection.driver.ping(connection.connectionId);
  return { connection, shell, resumeDisplay };
}

test.each([
  ['OpenSSH', async () => openssh],
  ['Dropbear', () => startDropbear()],
])('a shell on %s has the terminal type and size', async (_, getServer) => {
  const shell = await openTestShell(await connectSsh(await getServer()));

  shell.write('echo $TERM $(stty size); exit\r');

  await shell.waitForEnd();
  expect(shell.getOutput()).toContain('xterm-256color 24 80');
});

test('resize changes the size of the PTY', async () => {
  const shell = await openTestShell(await connectSsh(openssh));

  shell.resize({ columnCount: 132, rowCount: 43 });
  shell.write('stty size; exit\r');

  await shell.waitForEnd();
  expect(shell.getOutput()).toContain('43 132');
});

test('a server that allows no PTY refuses the shell', async () => {
  const connection = await connectSsh(await startOpenssh({ configLines: ['PermitTTY no'] }));

  await expect(openTestShell(connection)).rejects.toMatchObject({ code: 'shellRefused' });
});

describe('end', () => {
  test.each([
    ['exit 3', { reason: 'exited', exitStatus: 3, signal: null }],
    ['kill -KILL $$', { reason: 'exited', exitStatus: null, signal: 'KILL' }],
  ])('%s is reported as an exit', async (command, expectedEnd) => {
    const shell = await openTestShell(await connectSsh(openssh), { command });

    expect(await shell.waitForEnd()).toEqual(expectedEnd);
  });

  test('a reset is reported as a disconnection', async () => {
    const proxy = await startProxy(openssh);
    const shell = await openTestShell(await connectSsh(openssh, { port: proxy.port }));

    proxy.resetConnections();

    expect(await shell.waitForEnd()).toMatchObject({ reason: 'disconnected', error: { code: 'connectionLost' } });
  });

  test('close hangs up the remote program', async () => {
    const server = await startOpenssh();
    const command = 'trap "touch hung-up; exit" HUP; echo ready; while :; do sleep 0.1; done';
    const shell = await openTestShell(await connectSsh(server), { command });
    await shell.waitForOutput('ready');

    await shell.close();

    await expect(waitUntil(() => existsSync(join(server.homeDirectory, 'hung-up')))).resolves.toBeUndefined();
  });

  test('close is reported as such', async () => {
    const shell = await openTestShell(await connectSsh(openssh));

    await shell.close();

    expect(await shell.waitForEnd()).toEqual({ reason: 'closed' });
  });
});

describe('flow control', () => {
  test('output larger than the SSH window arrives complete and in order', async () => {
    const shell = await openTestShell(await connectSsh(openssh), { command: 'seq -s , 500000' });

    await shell.waitForEnd();

    const expectedOutput = `${Array.from({ length: 500_000 }, (_, index) => index + 1).join(',')}\r\n`;
    expect(shell.getOutput() === expectedOutput).toBe(true);
  });

  test('a paste larger than both windows is echoed without a deadlock', async () => {
    const command = 'stty raw -echo; printf ready; head -c 5000000';
    const shell = await openTestShell(await connectSsh(openssh), { command });
    await shell.waitForOutput('ready');

    shell.write('x'.repeat(5_000_000));

    await shell.waitForEnd();
    expect(shell.getOutput().length).toBe(5_000_005);
  });

  test('a stalled display receives at most 128 KiB', async () => {
    const { shell } = await openFloodedShell();

    expect(shell.getOutput().length).toBeLessThanOrEqual(128 * 1024);
  });

  test('Ctrl-C skips the output that the display has not reached', async () => {
    const { connection, shell, resumeDisplay } = await openFloodedShell();

    shell.write('\x03');
    await connection.driver.ping(connection.connectionId);
    resumeDisplay();

    await shell.waitForOutput('interrupted');
    expect(shell.getOutput().length).toBeLessThan(300_000);
  });

  test('a stalled display does not hide a disconnection', async () => {
    const { connection, shell } = await openFloodedShell();

    await connection.driver.close(connection.connectionId);

    expect(await shell.waitForEnd()).toMatchObject({ reason: 'disconnected' });
  });
});
