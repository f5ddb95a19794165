import { act, screen } from '@testing-library/react-native';
import { openTable, waitForCellText } from '../setup/data-grid/dataGridScreens';
import { pressButtons } from '../setup/pressButtons';
import { renderApp } from '../setup/renderApp';

test('a fresh install lists the sample, and opening it shows its tables', async () => {
  const { user } = await renderApp();

  await pressButtons(user, 'Sample database');

  expect(await screen.findByRole('button', { name: 'customers' })).toHaveAccessibilityValue({ text: '800' });
});

test('the sample pages its rows without a network', async () => {
  const { user, services } = await renderApp();
  await openTable(user, 'Sample database', 'customers');
  await act(async () => services.lifecycle.emitNetworkChange({ isConnected: false }));

  await pressButtons(user, 'Next page', 'Next page');

  await waitForCellText(0, 'id', '201');
  expect(screen.getByTestId('pager-range')).toHaveTextContent(/^201–300 of 800/);
});
