import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

const STYLESHEET_PATHS = [
  require.resolve('@xterm/xterm/css/xterm.css'),
  require.resolve('../../../src/services/device/terminal/TerminalPage.css'),
];

/** Adds the DOM components' CSS to each page load. A production bundle omits it, and only `expo export` emits it as files. */
export async function addStylesheets(page: Page): Promise<void> {
  const stylesheets = await Promise.all(STYLESHEET_PATHS.map((path) => readFile(path, 'utf8')));
  await page.addInitScript((textContent) => {
    document.addEventListener('DOMContentLoaded', () => {
      document.head.append(Object.assign(document.createElement('style'), { textContent }));
    });
  }, stylesheets.join('\n'));
}
