import { existsSync } from 'node:fs';
import { LIGHT_ANSI_COLORS } from '../../src/ui/theme/ansiColors';
import { LIGHT_COLORS } from '../../src/ui/theme/colors';
import { compileBytecode } from '../setup/phone-bundle/compileBytecode';
import { exportPhoneBundles, PHONE_PLATFORMS, type PhoneBundles } from '../setup/phone-bundle/exportPhoneBundles';
import { launchBundle } from '../setup/phone-bundle/launchBundle';
import { openDomPage } from '../setup/phone-bundle/openDomPage';
import { openCleanupScope } from '../setup/registerCleanup';
import { expect, test } from './setup/fixtures';

let bundles: PhoneBundles;
let closeScope: () => Promise<void>;

// One worker runs the whole file, so the bundles are built once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  test.setTimeout(900_000);
  closeScope = openCleanupScope();
  // This is the code that a release build passes to the Hermes compiler.
  bundles = await exportPhoneBundles(['--no-bytecode', '--no-minify']);
});

test.afterAll(() => closeScope());

for (const platform of PHONE_PLATFORMS) {
  test(`Hermes compiles the ${platform} bundle`, async () => {
    const bytecodePath = await compileBytecode(bundles.getBundlePath(platform));

    expect(existsSync(bytecodePath)).toBe(true);
  });

  test(`the ${platform} bundle launches and lists the sample in the device's language`, async () => {
    const log = launchBundle(bundles.getBundlePath(platform), 'de-DE');

    await expect.poll(() => log).toEqual({ renderedTexts: expect.arrayContaining(['Beispieldatenbank']), errors: [] });
  });
}

test('the editor page shows a document that arrives over the bridge', async ({ page }) => {
  const language = { name: 'postgresql', keywords: [], functionNames: [] };
  const options = { language, colors: LIGHT_COLORS, fontSize: 14, accessibilityLabel: 'SQL', placeholder: '' };
  const sendRequest = await openDomPage(page, bundles, 'cm-editor', { options });

  await sendRequest({ type: 'open', document: { id: 'a', text: 'SELECT 1', selection: { start: 0, end: 0 } } });

  await expect(page.getByRole('textbox', { name: 'SQL' })).toHaveText('SELECT 1');
});

test('the terminal page shows output that arrives over the bridge', async ({ page }) => {
  const appearance = { fontSize: 12, colors: LIGHT_COLORS, ansiColors: LIGHT_ANSI_COLORS };
  const sendRequest = await openDomPage(page, bundles, 'terminal-page', { appearance });

  await sendRequest({ type: 'write', segment: { text: 'uptime', size: { columnCount: 40, rowCount: 10 } } });

  await expect(page.locator('.xterm-rows')).toContainText('uptime');
});
