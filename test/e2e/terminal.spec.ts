import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { getSharedServers } from '../servers/getSharedServers';
import { startOpenssh } from '../servers/startOpenssh';
import { startProxy } from '../servers/startProxy';
import { clickButtons } from './setup/controls';
import { expect, test } from './setup/fixtures';
import { chooseMenuItem, dragFingers, getRow, getRows, openTerminal, runCommand, tapRow } from './setup/terminalPage';

const FLOOD_DURATION_MS = 15_000;
const SWIPE_DOWN = [{ from: { x: 200, y: 200 }, to: { x: 200, y: 600 } }];
const PINCH_OUT = [
  { from: { x: 200, y: 340 }, to: { x: 200, y: 140 } },
  { from: { x: 200, y: 400 }, to: { x: 200, y: 600 } },
];

/** Runs `print_size`, which a new shell would not have. */
async function expectPtyToMatchVisibleCells(page: Page): Promise<void> {
  await expect(async () => {
    await runCommand(page, 'print_size');
    const surface = (await page.getByTestId('terminal-surface').boundingBox())!;
    const lastRow = (await getRows(page).last().boundingBox())!;
    const escapeKey = (await page.getByRole('button', { name: 'Escape' }).boundingBox())!;
    const cellWidth = (await page.locator('.xterm-cursor').boundingBox())!.width;
    const expectedSize = `${Math.floor(surface.height / lastRow.height)} ${Math.round(lastRow.width / cellWidth)}`;

    await expect(getRows(page).nth(-2)).toHaveText(expectedSize, { timeout: 2000 });
    expect(lastRow.width).toBeLessThanOrEqual(surface.width);
    expect(surface.width - lastRow.width).toBeLessThan(2 * cellWidth);
    expect(lastRow.y + lastRow.height).toBeLessThanOrEqual(escapeKey.y);
  }).toPass();
}

test('a file is edited and saved in vim, with a visit to Connections in between', async ({ app, page }) => {
  const server = await startOpenssh();
  await openTerminal({ app, page }, server);
  await runCommand(page, 'vim --clean app.conf; echo "vim exited: $?"');
  await expect(getRow(page, '[New]')).toBeVisible();
  await page.keyboard.type('iport = 80');
  await clickButtons(page, 'Left');

  await clickButtons(page, 'Back');
  await page.getByText('1 open').click();
  await expect(getRow(page, '-- INSERT --')).toBeVisible();
  await page.keyboard.type('08');
  await clickButtons(page, 'Escape');
  await runCommand(page, ':wq');

  await expect(getRow(page, 'vim exited: 0')).toBeVisible();
  expect(await readFile(join(server.homeDirectory, 'app.conf'), 'utf8')).toBe('port = 8080\n');
});

test('a tmux window and its history are found again after the connection is cut', async ({ app, page }) => {
  const server = await startOpenssh();
  const proxy = await startProxy(server);
  await openTerminal({ app, page }, server, { port: proxy.port, isTmuxEnabled: true, tmuxSessionName: 'phone' });
  await runCommand(page, 'tmux rename-window deploys; seq 300; cat');
  await expect(getRow(page, '0:deploys')).toBeVisible();

  proxy.resetConnections();
  await clickButtons(page, 'Reconnect');
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await expect(getRow(page, '0:deploys')).toBeVisible();
  await dragFingers(page, SWIPE_DOWN);

  await expect(getRows(page).first()).toContainText(/\[\d+\/2\d\d\]/);
});

test.describe('the PTY of the same shell has the visible rows and columns after', () => {
  test.beforeEach(async ({ app, page }) => {
    await openTerminal({ app, page }, getSharedServers().openssh);
    await runCommand(page, 'print_size() { seq 200; stty size; }');
    await expectPtyToMatchVisibleCells(page);
  });

  test('a change of height', async ({ page }) => {
    await page.getByRole('switch', { name: 'More keys' }).click();

    await expectPtyToMatchVisibleCells(page);
  });

  test('a pinch', async ({ app, page }) => {
    await dragFingers(page, PINCH_OUT);

    await expect(getRows(page).first()).not.toHaveCSS('font-size', '12px');
    await expect.poll(() => app.readStores().settings.getState().terminalFontSize).toBeGreaterThan(12);
    await expectPtyToMatchVisibleCells(page);
  });

  test('a rotation', async ({ page, setDisplay }) => {
    await setDisplay({ window: 'landscape' });

    await expectPtyToMatchVisibleCells(page);
  });
});

test('Ctrl and c stop a flood, and the shell goes on', async ({ app, page }) => {
  await openTerminal({ app, page }, getSharedServers().openssh);
  await runCommand(page, 'yes');
  await page.waitForTimeout(FLOOD_DURATION_MS);

  await page.getByRole('switch', { name: 'Control' }).click();
  await page.keyboard.type('c');
  await expect(getRows(page).last()).toContainText('deploy@web-1:~$');
  await runCommand(page, 'echo $((6*7))');

  await expect(getRows(page).nth(-2)).toHaveText('42');
});

test('an input method and hardware keys send their bytes once', async ({ app, page }) => {
  await openTerminal({ app, page }, getSharedServers().openssh);
  await runCommand(page, 'stty raw -echo; echo recording | tr r R; head -c 11 | od -An -tx1');
  await expect(getRow(page, 'RecoRding')).toBeVisible();
  const session = await page.context().newCDPSession(page);

  for (const text of ['に', 'にほん', '日本']) {
    await session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  }
  await page.keyboard.insertText('日本');
  for (const key of ['Control+c', 'Escape', 'ArrowUp']) await page.keyboard.press(key);

  await expect(getRow(page, 'e6 97 a5 e6 9c ac 03 1b 1b 5b 41')).toBeVisible();
});

test.describe('scrollback is reached by', () => {
  test.beforeEach(async ({ app, page }) => {
    await openTerminal({ app, page }, getSharedServers().openssh);
    await runCommand(page, 'seq -f line-%g 500');
    await getRow(page, 'line-500').waitFor();
  });

  test('a swipe', async ({ page }) => {
    await dragFingers(page, SWIPE_DOWN);

    await expect(getRow(page, 'line-500')).toBeHidden();
  });

  test('search', async ({ page }) => {
    await chooseMenuItem(page, 'Find');

    await page.getByLabel('Find in output').fill('line-7');

    await expect(page.getByText('11 of 11')).toBeVisible();
    await expect(getRow(page, 'line-79')).toBeVisible();
  });
});

for (const { name, output, rowText } of [
  { name: 'a plain URL', output: 'http://localhost/target', rowText: /^http:/ },
  { name: 'a labeled link', output: String.raw`\e]8;;http://localhost/target\aManual\e]8;;\a`, rowText: /^Manual/ },
]) {
  test(`a tap on ${name} shows its target`, async ({ app, page }) => {
    await openTerminal({ app, page }, getSharedServers().openssh);
    await runCommand(page, String.raw`clear; printf '${output}\n'`);

    await tapRow(page, rowText);

    await expect(page.getByRole('dialog', { name: 'Open this link?' })).toContainText('http://localhost/target');
  });
}

test('output cannot write the clipboard', async ({ app, page }) => {
  await openTerminal({ app, page }, getSharedServers().openssh);
  await page.evaluate(() => navigator.clipboard.writeText('private'));

  await runCommand(page, String.raw`printf '\e]52;c;aGk=\a%s-%s\n' sequence sent`);
  await getRow(page, 'sequence-sent').waitFor();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('private');
});
