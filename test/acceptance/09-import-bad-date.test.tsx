import { screen } from '@testing-library/react-native';
import { renderSqliteTable } from '../setup/data-grid/dataGridScreens';
import { pressButtons } from '../setup/pressButtons';
import { openImportPreview } from '../setup/transfer/importScreens';

test('a 3-row CSV with one bad date reports 1 failed and leaves the table unchanged', async () => {
  const app = await renderSqliteTable('visits', [
    'CREATE TABLE visits(id INT PRIMARY KEY, day DATE)',
    "INSERT INTO visits VALUES (9, '2023-09-09')",
  ]);
  await openImportPreview(app, 'id,day\n1,2024-01-05\n2,2024-02-30\n3,2024-03-01\n');

  await pressButtons(app.user, 'Continue', 'Import 3 rows');

  expect(await screen.findByLabelText('Failed: 1')).toBeOnTheScreen();
  expect(await app.database.runSql('SELECT * FROM visits')).toEqual([['9', '2023-09-09']]);
});
