import { getSharedServers } from '../../servers/getSharedServers';
import { FAKE_AI_ENDPOINT } from '../../../dev/ai/fakeAi';
import { saveFakeProvider } from '../../../dev/ai/saveFakeProvider';
import { openAiTab, sendFirstQuestion, sendQuestion, startModelDownload } from '../setup/aiPage';
import { clickButtons } from '../setup/controls';
import { expect, test } from '../setup/fixtures';

test('first question', async ({ app, page, captureScreen }) => {
  await openAiTab(app, page);
  await captureScreen('ai-empty');
  await page.getByRole('switch', { name: 'Include schema' }).click();
  await sendQuestion(page);
  await expect(page.getByText('Dialect and schema')).toBeVisible();
  await captureScreen('ai-consent', { isMainScreen: true });
  await clickButtons(page, 'Allow and send');
  await expect(page.getByText('Reads only')).toBeVisible();
  await captureScreen('ai-answer', { isMainScreen: true });
  await clickButtons(page, 'View schema text');
  await expect(page.getByText(/^customers\(/)).toBeVisible();
  await captureScreen('ai-schema-text');
});

test('answer that writes', async ({ app, page, captureScreen }) => {
  await openAiTab(app, page);
  await sendFirstQuestion(page, 'Delete the one-star reviews');
  await expect(page.getByText('May write')).toBeVisible();
  await captureScreen('ai-answer-write');
  await page.getByRole('radio', { name: 'Own server' }).click();
  await captureScreen('ai-thread-without-provider');
  await clickButtons(page, 'New chat');
  await captureScreen('ai-new-chat');
});

test('waiting and stopped', async ({ app, page, captureScreen }) => {
  await openAiTab(app, page, { model: 'never-answers' });
  await sendFirstQuestion(page);
  await captureScreen('ai-waiting');
  await clickButtons(page, 'Stop');
  await captureScreen('ai-stopped');
});

test('error and permissions', async ({ app, page, captureScreen }) => {
  await openAiTab(app, page, { model: 'status-503' });
  await sendFirstQuestion(page);
  await expect(page.getByText('The model is overloaded.')).toBeVisible();
  await captureScreen('ai-error');
  await clickButtons(page, 'Back', 'Settings', 'Permissions');
  await captureScreen('ai-permissions');
  await page.getByRole('button', { name: /^Withdraw/ }).click();
  await captureScreen('ai-permissions-empty');
});

test('provider setup', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await page.getByRole('tab', { name: 'AI' }).click();
  await captureScreen('ai-not-set-up');
  await clickButtons(page, 'Set up a server', 'Service');
  await captureScreen('ai-provider-presets');
  await page.getByRole('radio', { name: 'Ollama' }).click();
  await clickButtons(page, 'Save');
  await captureScreen('ai-provider-invalid');
  await page.getByRole('textbox', { name: 'Endpoint' }).fill(FAKE_AI_ENDPOINT);
  await clickButtons(page, 'Choose a model');
  await expect(page.getByRole('radio', { name: 'canned' })).toBeVisible();
  await captureScreen('ai-provider-models');
  await page.getByRole('radio', { name: 'canned' }).click();
  await clickButtons(page, 'Test');
  await expect(page.getByText(/The model answered/)).toBeVisible();
  await captureScreen('ai-provider', { isMainScreen: true });
});

test('on-device model', async ({ app, page, captureScreen }) => {
  await saveFakeProvider(app.readStores());
  await app.open();
  await clickButtons(page, 'Settings', 'On-device');
  await captureScreen('ai-model-empty');
  await startModelDownload(page, 'https://example.com/models/coder');
  await expect(page.getByText(/not a GGUF model/)).toBeVisible();
  await captureScreen('ai-model-error');
  await startModelDownload(page);
  await expect(page.getByText('of 640 MB').last()).toBeVisible();
  await clickButtons(page, 'Pause download');
  await captureScreen('ai-model-paused');
  await clickButtons(page, 'Back');
  await captureScreen('ai-settings');
  await clickButtons(page, 'Resume download', 'On-device');
  await expect(page.getByText('Ready to use')).toBeVisible();
  await captureScreen('ai-model-ready');
});

for (const engine of ['mongodb', 'redis'] as const) {
  test(`${engine} answer`, async ({ app, page, captureScreen }) => {
    await saveFakeProvider(app.readStores());
    await app.saveProfile(getSharedServers()[engine], { name: 'Shop' });
    await app.openProfile('Shop');
    await page.getByRole('tab', { name: 'AI' }).click();
    await page.getByRole('switch', { name: 'Include schema' }).click();
    await sendFirstQuestion(page, 'Show me a few records');
    await expect(page.getByText('Reads only')).toBeVisible();
    await captureScreen(`ai-answer-${engine}`);
  });
}
