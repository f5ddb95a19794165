import { editCell, getCell, renderSampleTable } from '../setup/data-grid/dataGridScreens';
import { pressButtons } from '../setup/pressButtons';

test('Discard reverts the pending edits and writes nothing', async () => {
  const { user, services } = await renderSampleTable('customers');
  await editCell(user, 0, 'country', 'Chile');
  await editCell(user, 1, 'country', null);
  expect(getCell(0, 'country')).toHaveTextContent('Chile');

  await pressButtons(user, 'Discard');

  expect(getCell(0, 'country')).toHaveTextContent('Japan');
  expect(getCell(1, 'country')).toHaveTextContent('France');
  expect(JSON.stringify(services.driverTransport.sentRequests)).not.toMatch(/BEGIN|UPDATE/);
});
