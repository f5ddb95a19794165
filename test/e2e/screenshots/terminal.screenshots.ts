import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { getSharedServers } from '../../servers/getSharedServers';
import { startOpenssh } from '../../servers/startOpenssh';
import { startProxy } from '../../servers/startProxy';
import type { TestProfileOptions } from '../../setup/saveTestProfile';
import { clickButtons } from '../setup/controls';
import { expect, test } from '../setup/fixtures';
import type { PreviewApp } from '../setup/PreviewApp';
import { chooseMenuItem, getRow, openTerminal, runCommand, tapRow } from '../setup/terminalPage';

const SAMPLE_COMMANDS = String.raw`
PS1='\[\e[32m\]deploy@web-1\[\e[m\]:\[\e[34m\]\w\[\e[m\]$ '
systemctl() {
  printf '\e[32m●\e[m pgbouncer.service - connection pooler\n'
  printf '   Loaded: loaded (pgbouncer.service; \e[32menabled\e[m)\n'
  printf '   Active: \e[1;32mactive (running)\e[m since Mon 06:12 UTC\n'
  printf ' Main PID: 812 (pgbouncer)\n   CGroup: └─812 /usr/sbin/pgbouncer\n'
}
ls() { printf '\e[1;34mbackups\e[m  \e[1;32mdeploy.sh\e[m  \e[1;34mlogs\e[m  notes.md  \e[31mshop.sql.gz\e[m\n'; }
tail() {
  printf '06:14 \e[36mINFO\e[m  order 1042 shipped to 東京 📦\n06:15 \e[33mWARN\e[m  pool is 90%% full, see\n'
  printf 'https://status.example.com/pool\n'
}
`;

async function openSampleTerminal(fixtures: { app: PreviewApp; page: Page }, options: TestProfileOptions = {}) {
  const server = await startOpenssh();
  const proxy = await startProxy(server);
  await appendFile(join(server.homeDirectory, '.bashrc'), SAMPLE_COMMANDS);
  await openTerminal(fixtures, server, { port: proxy.port, ...options });
  const commands = { 'systemctl status pgbouncer': 'CGroup', ls: 'notes.md', 'tail logs/app.log': 'https:' };
  for (const [command, output] of Object.entries(commands)) {
    await runCommand(fixtures.page, command);
    await expect(getRow(fixtures.page, output)).toBeVisible();
  }
  return proxy;
}

test('terminal and key bars', async ({ app, page, captureScreen }) => {
  await openSampleTerminal({ app, page });
  await page.getByRole('switch', { name: 'Control' }).click();
  await captureScreen('terminal', { isMainScreen: true });

  await page.getByRole('switch', { name: 'Control' }).click();
  await page.getByRole('switch', { name: 'More keys' }).click();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', { text: 'にほん', selectionStart: 3, selectionEnd: 3 });
  await captureScreen('terminal-more-keys');
});

test('terminal menu, search, selection and link', async ({ app, page, captureScreen }) => {
  await openSampleTerminal({ app, page });
  await tapRow(page, 'https:');
  await expect(page.getByText('Open this link?')).toBeVisible();
  await captureScreen('terminal-link');
  await clickButtons(page, 'Cancel');

  await clickButtons(page, 'More');
  await captureScreen('terminal-menu');
  await clickButtons(page, 'Find');
  await page.getByLabel('Find in output').fill('pgbouncer');
  await captureScreen('terminal-search');

  await page.getByTestId('terminal-surface').click({ delay: 1000 });
  await expect(page.getByRole('dialog', { name: 'Select text' })).toBeVisible();
  await captureScreen('terminal-select-text');
});

test('terminal snippets and paste', async ({ app, page, captureScreen }) => {
  await openSampleTerminal({ app, page });
  await runCommand(page, 'cat');
  await chooseMenuItem(page, 'Snippets');
  await captureScreen('terminal-snippets-empty');

  await clickButtons(page, 'New snippet');
  await page.getByRole('textbox', { name: 'Name' }).fill('Restart the pooler');
  await page
    .getByRole('textbox', { name: 'Command' })
    .fill('sudo systemctl restart pgbouncer\njournalctl -fu pgbouncer');
  await captureScreen('terminal-snippet-form');
  await clickButtons(page, 'Save');
  await captureScreen('terminal-snippets');

  await clickButtons(page, 'Restart the pooler');
  await expect(page.getByText('Run 2 lines?')).toBeVisible();
  await captureScreen('terminal-paste');
});

test('terminal switcher, exit and drop', async ({ app, page, captureScreen }) => {
  const proxy = await openSampleTerminal({ app, page }, { environment: 'production' });
  await chooseMenuItem(page, 'New shell');
  await runCommand(page, 'exit 3');
  await expect(page.getByText('Exit status 3')).toBeVisible();
  await captureScreen('terminal-exited');

  await clickButtons(page, 'Bastion (2)');
  await captureScreen('terminal-switcher');
  await clickButtons(page, 'Bastion', 'Back');
  await captureScreen('terminal-open-count');

  await page.getByText('1 open').click();
  proxy.resetConnections();
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await captureScreen('terminal-offline');

  proxy.dropTraffic();
  await clickButtons(page, 'Reconnect');
  await captureScreen('terminal-reconnecting');
});

test('terminal connecting, failed and read-only', async ({ app, page, captureScreen }) => {
  const { openssh } = getSharedServers();
  const proxy = await startProxy(openssh);
  await app.saveProfile(openssh, { name: 'Bastion', port: proxy.port, isReadOnly: true });
  proxy.dropTraffic();
  await app.openProfile('Bastion');
  await expect(page.getByText(/^Connecting to/)).toBeVisible();
  await captureScreen('terminal-connecting');

  proxy.resetConnections();
  await expect(page.getByText('Could not open a shell')).toBeVisible();
  await captureScreen('terminal-failed');

  await proxy.resume();
  await clickButtons(page, 'Try again');
  await expect(getRow(page, 'deploy@web-1')).toBeVisible();
  await captureScreen('terminal-read-only');
});
