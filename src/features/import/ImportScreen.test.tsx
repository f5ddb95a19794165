import { screen, waitFor } from '@testing-library/react-native';
import { renderSqliteTable, waitForCellText } from '../../../test/setup/data-grid/dataGridScreens';
import { pressButtons } from '../../../test/setup/pressButtons';
import { openImportPreview } from '../../../test/setup/transfer/importScreens';

const ONE_BAD_ROW = 'id,day\n1,2024-01-05\n2,2024-02-30';
const AMBIGUOUS_DATE = 'id,day\n1,03/04/2024';

async function renderPreview(content: string | Uint8Array, byteCount?: number) {
  const app = await renderSqliteTable('visits', [
    'CREATE TABLE visits(id INT PRIMARY KEY, day DATE, city TEXT)',
    'INSERT INTO visits(id) VALUES (9)',
  ]);
  await openImportPreview(app, content, byteCount);
  return app;
}

test('skipping bad rows from the report shows the others in the table', async () => {
  const { user } = await renderPreview(ONE_BAD_ROW);

  await pressButtons(user, 'Continue', 'Import 2 rows', 'Skip bad rows and import 1', 'Open table');

  await waitForCellText(0, 'day', '2024-01-05');
});

test('the failed rows export with their line, column and reason', async () => {
  const { user, services } = await renderPreview(ONE_BAD_ROW);

  await pressButtons(user, 'Continue', 'Import 2 rows', 'Export', 'Export all rows');

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles[0]?.text).toBe(
      'Line,Column,Value,Reason\r\n3,day,2024-02-30,“2024-02-30” is not a valid date\r\n',
    ),
  );
});

test('an ambiguous date disables the import', async () => {
  const { user } = await renderPreview(AMBIGUOUS_DATE);

  await pressButtons(user, 'Continue');

  expect(screen.getByRole('button', { name: 'Answer 1 question to import' })).toBeDisabled();
});

test('an ambiguous date is imported as the user answered', async () => {
  const { user, database } = await renderPreview(AMBIGUOUS_DATE);
  await pressButtons(user, 'Continue');

  await user.press(screen.getByRole('radio', { name: 'Mar 4, 2024' }));
  await pressButtons(user, 'Import 1 row', 'Done');

  expect(await database.runSql('SELECT day FROM visits WHERE id = 1')).toEqual([['2024-03-04']]);
});

test('a file column can be sent to a table column of another name', async () => {
  const { user, database } = await renderPreview('id,Town\n1,Lyon');
  await pressButtons(user, 'Continue', 'Town: Skip');

  await user.press(await screen.findByRole('radio', { name: 'city' }));
  await pressButtons(user, 'Import 1 row', 'Done');

  expect(await database.runSql('SELECT city FROM visits WHERE id = 1')).toEqual([['Lyon']]);
});

test('Cancel asks before it discards a column choice', async () => {
  const { user } = await renderPreview(AMBIGUOUS_DATE);
  await pressButtons(user, 'Continue');
  await user.press(screen.getByRole('radio', { name: 'Mar 4, 2024' }));

  await pressButtons(user, 'Cancel');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('bytes that are not UTF-8 lead to the encoding picker', async () => {
  const { user } = await renderPreview(Buffer.from('id,city\n1,Köln', 'latin1'));

  await pressButtons(user, 'Choose encoding');
  await user.press(await screen.findByRole('radio', { name: 'Windows-1252' }));

  expect(await screen.findByText('Köln')).toBeOnTheScreen();
});

test('an unclosed quote names its line', async () => {
  await renderPreview('id,city\n1,Lyon\n2,"Oslo\n3,Rome');

  expect(await screen.findByText(/A quote that opens on line 3/)).toBeOnTheScreen();
});

test('a file over 50 MB names the limit', async () => {
  await renderPreview('id\n1', 60_000_000);

  expect(await screen.findByText(/The file is larger than 50 MB/)).toBeOnTheScreen();
});
