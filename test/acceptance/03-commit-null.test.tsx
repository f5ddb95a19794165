import { screen } from '@testing-library/react-native';
import { createStores } from '../../src/storage/createStores';
import { editCell, getCell, openTable, renderSampleTable } from '../setup/data-grid/dataGridScreens';
import { pressButtons } from '../setup/pressButtons';

async function commitNullCountry() {
  const app = await renderSampleTable('customers');
  await editCell(app.user, 0, 'country', null);
  await pressButtons(app.user, 'Commit');
  await screen.findByText('1 change committed');
  return app;
}

test('a committed NULL is shown when the table is opened again', async () => {
  const { user, restartApp } = await commitNullCountry();

  await restartApp();
  await openTable(user, 'Sample database', 'customers');

  expect(getCell(0, 'country')).toHaveTextContent('NULL');
  expect(screen.queryByRole('button', { name: 'Commit' })).toBeNull();
});

test('a commit adds a history entry', async () => {
  const { services } = await commitNullCountry();

  expect(createStores(services).history.getState()).toMatchObject([
    { text: 'UPDATE "main"."customers"\nSET "country" = NULL\nWHERE "id" = 1;', rowCount: 1 },
  ]);
});
