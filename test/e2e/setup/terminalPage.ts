import { expect, type Locator, type Page } from '@playwright/test';
import type { SshServerInfo } from '../../servers/TestServer';
import type { TestProfileOptions } from '../../setup/saveTestProfile';
import { clickButtons } from './controls';
import type { PreviewApp } from './PreviewApp';

interface Point {
  x: number;
  y: number;
}

export function getRows(page: Page): Locator {
  return page.locator('.xterm-rows > div');
}

export function getRow(page: Page, text: string | RegExp): Locator {
  return getRows(page).filter({ hasText: text }).last();
}

export async function openTerminal(
  { app, page }: { app: PreviewApp; page: Page },
  server: SshServerInfo,
  options: TestProfileOptions = {},
): Promise<void> {
  await app.saveProfile(server, { name: 'Bastion', ...options });
  await app.openProfile('Bastion');
  await expect(getRow(page, 'deploy@web-1:~$')).toBeVisible();
}

export async function runCommand(page: Page, command: string): Promise<void> {
  await expect(page.getByLabel('Terminal input')).toBeFocused();
  await page.keyboard.insertText(command);
  await page.keyboard.press('Enter');
}

export async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await clickButtons(page, 'More');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Taps by position, because the rows ignore pointer events. */
export async function tapRow(page: Page, text: string | RegExp): Promise<void> {
  const box = await getRow(page, text).boundingBox();
  if (!box) throw new Error(`the row with ${text} is not visible`);
  await page.touchscreen.tap(box.x + 40, box.y + box.height / 2);
}

/** Moves one finger along each path. */
export async function dragFingers(page: Page, paths: { from: Point; to: Point }[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
  // Sent without waiting, so that a busy machine does not turn the touch into a long press.
  await Promise.all(
    [0, 0.1, 0.2].map((fraction) =>
      session.send('Input.dispatchTouchEvent', {
        type: fraction === 0 ? 'touchStart' : 'touchMove',
        touchPoints: getTouchPoints(fraction),
      }),
    ),
  );
  for (const fraction of [0.4, 0.6, 0.8, 1]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(fraction) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
