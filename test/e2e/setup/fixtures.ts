import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { openCleanupScope, registerCleanup } from '../../setup/registerCleanup';
import { addStylesheets } from './addStylesheets';
import { applyDisplay, DEFAULT_DISPLAY, type Display } from './applyDisplay';
import { auditScreen, findLayoutFaults } from './auditScreen';
import { PreviewApp } from './PreviewApp';
import { waitForStableScreen } from './waitForStableScreen';

const SCREENSHOT_DIRECTORY = resolve(__dirname, '../../../.output/screenshots');
const LOCAL_HOST_NAMES = ['', 'localhost', '127.0.0.1'];

const VARIANTS: Record<string, Partial<Display>> = {
  narrow: { window: 'narrow' },
  landscape: { window: 'landscape' },
  tablet: { window: 'tablet' },
  'large-text': { fontScale: 2 },
  de: { languageTag: 'de-DE' },
  ru: { languageTag: 'ru-RU' },
  ja: { languageTag: 'ja-JP' },
};

/** Each display combines several variants, so that three of them cover both themes and the tightest layouts. */
const COMBINED_AUDITS: [Partial<Display>, typeof auditScreen][] = [
  [{ colorScheme: 'light', languageTag: 'ru-RU', window: 'narrow' }, auditScreen],
  [{ colorScheme: 'dark', languageTag: 'de-DE', window: 'narrow' }, auditScreen],
  [{ fontScale: 2 }, findLayoutFaults],
];

interface Fixtures {
  cleanupScope: void;
  app: PreviewApp;
  /** Changes the window, color scheme, font scale or language of the running app, and returns the previous display. */
  setDisplay(changes: Partial<Display>): Promise<Display>;
  /** Saves and audits the screen in light and dark, and a main screen in every variant too. */
  captureScreen(name: string, options?: { isMainScreen?: boolean }): Promise<void>;
  /** The fast form of `captureScreen`: it audits fewer displays and saves nothing. */
  expectAuditToPass(): Promise<void>;
}

export { expect };

export const test = base.extend<Fixtures>({
  cleanupScope: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const closeScope = openCleanupScope();
      await provide();
      await closeScope();
    },
    { auto: true },
  ],

  async app({ page, setDisplay }, provide) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('request', (request) => {
      if (!LOCAL_HOST_NAMES.includes(new URL(request.url()).hostname)) faults.push(`request to ${request.url()}`);
    });
    page.on('console', (message) => {
      if (message.type() === 'error') console.error(`browser console: ${message.text()}`);
    });
    // Without Metro's sockets, a source file that changes during the test does not reload the page.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await addStylesheets(page);
    await setDisplay({});

    const app = new PreviewApp(page);
    registerCleanup(() => app.deleteData());
    await provide(app);
    expect(faults, 'page errors and requests to other hosts').toEqual([]);
  },

  async setDisplay({ page, context }, provide) {
    const session = await context.newCDPSession(page);
    let display = DEFAULT_DISPLAY;
    await provide(async (changes) => {
      const previousDisplay = display;
      display = { ...display, ...changes };
      await applyDisplay(page, session, display);
      await waitForStableScreen(page);
      return previousDisplay;
    });
  },

  async captureScreen({ page, setDisplay }, provide) {
    async function saveScreenshot(fileName: string, findFaults: typeof auditScreen): Promise<void> {
      await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${fileName}.png` });
      expect.soft(await findFaults(page), `audit of ${fileName}`).toEqual([]);
    }

    await provide(async (name, { isMainScreen = false } = {}) => {
      const initialDisplay = await setDisplay({ colorScheme: 'light' });
      await saveScreenshot(`${name}-light`, auditScreen);
      await setDisplay({ colorScheme: 'dark' });
      await saveScreenshot(`${name}-dark`, auditScreen);
      for (const [variantName, changes] of isMainScreen ? Object.entries(VARIANTS) : []) {
        await setDisplay({ ...initialDisplay, ...changes });
        await saveScreenshot(`${name}-${variantName}`, findLayoutFaults);
      }
      await setDisplay(initialDisplay);
    });
  },

  async expectAuditToPass({ page, setDisplay }, provide) {
    await provide(async () => {
      for (const [changes, findFaults] of COMBINED_AUDITS) {
        await setDisplay({ ...DEFAULT_DISPLAY, ...changes });
        expect.soft(await findFaults(page), `audit with ${JSON.stringify(changes)}`).toEqual([]);
      }
      await setDisplay(DEFAULT_DISPLAY);
    });
  },
});
