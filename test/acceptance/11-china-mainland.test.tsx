import { screen } from '@testing-library/react-native';
import { createTestServices } from '../setup/createTestServices';
import { openSqlTab, runEditorText } from '../setup/editor/editorScreen';
import { fillInputs } from '../setup/fillInputs';
import { pressButtons } from '../setup/pressButtons';
import { renderApp } from '../setup/renderApp';

const AI_MENTION = /\bAI\b|On-device|Own server/;

describe.each([
  ['in the China mainland storefront', async () => true],
  ['while the storefront is being read', () => new Promise<boolean>(() => undefined)],
])('%s', (_description, isChinaMainlandStorefront) => {
  const launchApp = () => renderApp(createTestServices({ device: { isChinaMainlandStorefront } }));

  test('a workspace with a failed query has no AI tab or button', async () => {
    const { user } = await launchApp();
    await openSqlTab(user, 'Sample database');

    await runEditorText(user, 'SELECT nam FROM customers');
    await screen.findByText(/no such column/);

    expect(screen.queryByText(AI_MENTION)).toBeNull();
  });

  test('Settings does not mention AI', async () => {
    const { user } = await launchApp();

    await pressButtons(user, 'Settings');
    await screen.findByText('History limit');

    expect(screen.queryByText(AI_MENTION)).toBeNull();
  });

  test('the licenses do not list the model runtime', async () => {
    const { user } = await launchApp();
    await pressButtons(user, 'Settings', 'Open-source licenses');

    fillInputs({ Search: 'llama' });

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});
