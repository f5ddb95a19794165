import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { startProxy } from '../../servers/startProxy';
import { pressButtons } from '../../setup/pressButtons';
import { renderWorkspace } from '../../setup/renderWorkspace';
import { ENGINE_FAMILIES } from './setup/engineFamilies';
import { UNKNOWN_WRITE_MESSAGE } from './setup/expectedMessages';

const DRAFT_SHEETS = {
  mongodb: {
    buttonNames: ['ledger', 'Open "a"', 'entry: "old", String', 'Edit value'],
    fieldLabel: 'entry',
    savedEntries: ['second'],
  },
  redis: { buttonNames: ['ledger', 'Append element'], fieldLabel: 'Value', savedEntries: ['old', 'second'] },
};

/** Types `second` and taps Save. The proxy keeps the write from the server. */
async function startSave(engine: keyof typeof DRAFT_SHEETS) {
  const { buttonNames, fieldLabel } = DRAFT_SHEETS[engine];
  const ledger = await ENGINE_FAMILIES[engine].createLedger(undefined, 0);
  const proxy = await startProxy(ledger.login);
  const app = await renderWorkspace(ledger.login, { port: proxy.port });
  await pressButtons(app.user, ...buttonNames);
  await fireEventAsync.changeText(await screen.findByLabelText(fieldLabel), 'second');
  proxy.setRequestTrigger({ pattern: /second/, shouldDeliver: false });
  await pressButtons(app.user, 'Save');
  await waitFor(() => expect(proxy.getSentBytes().includes('second')).toBe(true));
  return { ...app, ledger, proxy };
}

describe.each(['mongodb', 'redis'] as const)('%s: a draft', (engine) => {
  test('whose save ends in a reset can be saved after Reconnect', async () => {
    const { user, ledger, proxy } = await startSave(engine);
    proxy.resetConnections();
    await screen.findByText(UNKNOWN_WRITE_MESSAGE);

    await pressButtons(user, 'Reconnect', 'Save');

    await screen.findByText(/^(Document saved|Saved)$/);
    expect(await ledger.readStoredEntries()).toEqual(DRAFT_SHEETS[engine].savedEntries);
  });

  test('whose save ends in an app restart can be continued', async () => {
    const { user, restartApp } = await startSave(engine);
    await restartApp();

    await pressButtons(user, 'Test', 'Continue');

    expect(await screen.findByDisplayValue('second')).toBeOnTheScreen();
  });
});

test('redis: a draft whose save ends in an app restart warns that it may have been saved', async () => {
  const { user, restartApp } = await startSave('redis');
  await restartApp();

  await pressButtons(user, 'Test');

  expect(await screen.findByText('The last save was not confirmed')).toBeOnTheScreen();
});
