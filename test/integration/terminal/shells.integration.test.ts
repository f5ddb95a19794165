import { existsSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getSharedServers } from '../../servers/getSharedServers';
import { startDropbear } from '../../servers/startDropbear';
import { startOpenssh } from '../../servers/startOpenssh';
import { startProxy } from '../../servers/startProxy';
import { createTestServices } from '../../setup/createTestServices';
import { saveTestProfile } from '../../setup/saveTestProfile';
import { createTestSessions } from '../../setup/sessions/createTestSessions';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { queryRows } from '../../setup/sessions/queryRows';
import { waitForStatus } from '../../setup/sessions/waitForStatus';
import { openTestTerminal, PROMPT, showShell } from '../../setup/terminal/openTestTerminal';
import { waitUntil } from '../../setup/waitUntil';

const { openssh, postgresql } = getSharedServers();
const TMUX_FIELDS = { isTmuxEnabled: true, tmuxSessionName: 'phone' };

async function openProxiedTerminal() {
  const proxy = await startProxy(openssh);
  return { proxy, ...(await openTestTerminal(openssh, { port: proxy.port })) };
}

describe('output', () => {
  test('UTF-8 sequences that are split across packets stay whole', async () => {
    const { shell, getLines, waitForLine } = await openTestTerminal(openssh);

    shell.sendInput(
      String.raw`printf '[\342\200'; sleep 0.3; printf '\246\360\237'; sleep 0.3; printf '\230\200]\nend\n'` + '\r',
    );
    await waitForLine('end');

    expect(getLines()).toContain('[\u2026\u{1F600}]');
  });

  test('a shell opens on Dropbear', async () => {
    const { shell, getLines, waitForLine } = await openTestTerminal(await startDropbear());

    shell.sendInput('stty size; echo end\r');
    await waitForLine('end');

    expect(getLines()).toContain('20 50');
  });

  test('the terminal answers a cursor position query', async () => {
    const { shell, getLines, waitForLine } = await openTestTerminal(openssh);

    shell.sendInput(`clear; read -rsdR -p $'\\e[6n' reply; echo "at \${reply:2}"; echo end\r`);
    await waitForLine('end');

    expect(getLines()).toContain('at 1;1');
  });

  test('a hidden shell keeps running through more output than its log holds', async () => {
    const server = await startOpenssh();
    const { shell, detachDisplay } = await openTestTerminal(server);

    detachDisplay();
    shell.sendInput('head -c 6000000 /dev/zero; echo end; touch finished\r');
    await waitUntil(() => existsSync(join(server.homeDirectory, 'finished')));
    const { getLines, waitForLine } = showShell(shell);
    await waitForLine('end');

    expect(getLines().slice(0, 3)).toEqual(['', '[…]', 'end']);
  });

  test('a hidden full-screen program repaints after more output than the log holds', async () => {
    const server = await startOpenssh();
    const { shell, detachDisplay } = await openTestTerminal(server);

    detachDisplay();
    shell.sendInput(
      `echo kept > notes; vim --clean notes -c "redraw | call system('head -c 6000000 /dev/zero >$(tty); touch finished')"\r`,
    );
    await waitUntil(() => existsSync(join(server.homeDirectory, 'finished')));
    const { terminal, getLines, waitForLine } = showShell(shell);
    await waitForLine('kept');

    expect([terminal.buffer.active.type, getLines()[0]]).toEqual(['alternate', 'kept']);
    expect(shell.output.modes).toEqual({ hasApplicationCursorKeys: true, hasBracketedPaste: true });
  });

  test('a flood on a stalled display does not stall a tunnel on the same connection', async () => {
    const { session, sessions, stores } = await openTestSession(postgresql, { tunnel: openssh });
    const bastion = stores.profiles.getState().find(({ kind }) => kind === 'ssh')!;
    const { shell, waitForPrompt } = showShell(sessions.shells.openShell(bastion.id));
    await waitForPrompt();
    const write = jest.fn(() => new Promise<null>(() => undefined));
    shell.output.attachDisplay({ write, createSnapshot: async () => null });
    write.mockClear();

    shell.sendInput('yes\r');
    await waitUntil(() => write.mock.calls.length >= 4);

    expect(await queryRows(session.editor, 'SELECT 42 FROM pg_sleep(1)')).toEqual([['42']]);
    expect(write).toHaveBeenCalledTimes(4);
  });
});

describe('connection loss', () => {
  describe('reconnecting during a full-screen program', () => {
    let terminal: Awaited<ReturnType<typeof openProxiedTerminal>>;
    beforeAll(async () => {
      terminal = await openProxiedTerminal();
      const { shell, proxy, waitForLine, waitForPrompt } = terminal;
      shell.sendInput(String.raw`clear; echo before; printf '\e[?1049h\e[?1hfull screen\n'; cat` + '\r');
      await waitForLine('full screen');
      proxy.resetConnections();
      await waitForStatus(shell, 'offline');
      await shell.connect();
      await waitForPrompt();
    });

    test('keeps the scrollback', () => {
      expect(terminal.getLines()).toEqual(['before', '', PROMPT]);
    });

    test('resets the program’s modes', () => {
      expect(terminal.shell.output.modes.hasApplicationCursorKeys).toBe(false);
    });
  });

  test('text typed while offline does not reach the next shell', async () => {
    const { shell, proxy, getLines, waitForLine } = await openProxiedTerminal();
    proxy.resetConnections();
    await waitForStatus(shell, 'offline');

    shell.sendInput('echo stale\r');
    await shell.connect();
    shell.sendInput('echo; echo fresh\r');
    await waitForLine('fresh');

    expect(getLines().join('\n')).not.toContain('stale');
  });

  test('returning to the foreground reconnects a dropped shell', async () => {
    const { shell, proxy, services } = await openProxiedTerminal();
    services.lifecycle.emitAppStatus('background');
    proxy.resetConnections();
    await waitForStatus(shell, 'offline');

    services.lifecycle.emitAppStatus('active');
    await waitForStatus(shell, 'connected');

    expect(proxy.getStatistics().connectionCount).toBe(2);
  });

  test('a drop that the foreground check discovers is followed by a reconnect', async () => {
    const { shell, proxy } = await openProxiedTerminal();
    proxy.dropTraffic();

    const resumption = shell.resume();
    await new Promise(setImmediate);
    proxy.resetConnections();
    await proxy.resume();
    await resumption;

    expect(shell.state.getState().status).toBe('connected');
    expect(proxy.getStatistics().connectionCount).toBe(2);
  });

  test('a shell that lost the network reconnects when it returns', async () => {
    const { shell, services } = await openTestTerminal(openssh);
    services.lifecycle.emitNetworkChange({ isConnected: false });
    await waitForStatus(shell, 'offline');

    services.lifecycle.emitNetworkChange({ isConnected: true });
    await waitForStatus(shell, 'connected');

    expect(shell.state.getState().error).toBeNull();
  });
});

describe('a shell that exits', () => {
  let terminal: Awaited<ReturnType<typeof openProxiedTerminal>>;
  beforeAll(async () => {
    terminal = await openProxiedTerminal();
    terminal.shell.sendInput('exit 3\r');
    await waitForStatus(terminal.shell, 'exited');
  });

  test('reports its exit status', () => {
    expect(terminal.shell.state.getState().exit).toMatchObject({ exitStatus: 3 });
  });

  test('closes the connection', async () => {
    await expect(waitUntil(() => terminal.proxy.getOpenConnectionCount() === 0)).resolves.toBeUndefined();
  });

  test('is not resumed', async () => {
    await terminal.shell.resume();

    expect(terminal.shell.state.getState().status).toBe('exited');
  });
});

describe('profiles', () => {
  test('turning read-only on stops the input of an open shell', async () => {
    const { shell, stores, services } = await openTestTerminal(openssh);

    stores.profiles.save({ ...stores.profiles.find(shell.profileId)!, isReadOnly: true });
    shell.sendInput('echo typed\r');

    expect(JSON.stringify(services.driverTransport.sentRequests)).not.toContain('writeShell');
  });

  test('deleting a profile closes its shells', async () => {
    const { shell, stores, sessions, proxy } = await openProxiedTerminal();

    stores.profiles.remove(shell.profileId);
    await waitUntil(() => proxy.getOpenConnectionCount() === 0);

    expect(sessions.shells.state.getState()).toEqual({ shells: [], selectedShell: null });
  });

  test('cancelling the host key prompt leaves no shell', async () => {
    const services = createTestServices();
    const profile = await saveTestProfile(services, openssh, { shouldTrustHostKey: false });
    const { shells } = createTestSessions(services).sessions;

    await shells.openShell(profile.id).connect();

    expect(shells.state.getState()).toEqual({ shells: [], selectedShell: null });
  });

  test('the second shell of a tmux profile has its own session', async () => {
    const { shell, sessions } = await openTestTerminal(await startOpenssh(), TMUX_FIELDS);

    const { getLines } = showShell(sessions.shells.openShell(shell.profileId));
    await waitUntil(() => getLines().length === 20);

    expect(getLines().at(-1)).toMatch(/^\[phone-2\]/);
  });

  test('a read-only profile watches an existing tmux session', async () => {
    const server = await startOpenssh();
    const { shell } = await openTestTerminal(server, TMUX_FIELDS);
    const viewer = await openTestTerminal(server, { ...TMUX_FIELDS, isReadOnly: true });

    shell.sendInput('echo $((6*7))\r');
    await viewer.waitForLine('42');

    expect(JSON.stringify(viewer.services.driverTransport.sentRequests)).not.toContain('writeShell');
  });

  test('a tmux profile gives a plain shell and the reason when tmux cannot start', async () => {
    const server = await startOpenssh();
    await appendFile(join(server.homeDirectory, '.bashrc'), 'tmux() { echo "tmux is missing" >&2; return 127; }\n');

    const { getLines } = await openTestTerminal(server, TMUX_FIELDS);

    expect(getLines()).toEqual(['tmux is missing', PROMPT]);
  });
});
