import { screen, waitFor } from '@testing-library/react-native';
import { renderSampleTable } from '../../../test/setup/data-grid/dataGridScreens';
import { pressButtons } from '../../../test/setup/pressButtons';
import { renderWithUi } from '../../../test/setup/renderWithUi';
import { mysqlDialect } from '../../engines/mysql/mysqlDialect';
import type { SqlDialect } from '../../engines/sql/SqlDialect';
import { ExportSheet } from './ExportSheet';
import type { ExportSource, ExportSources } from './ExportSource';

const NOTES: ExportSource = { columns: [{ name: 'note', typeName: '' }], rows: [['=1+1'], ['@A1']] };

function renderSheet(sources: ExportSources, dialect: SqlDialect | null = null) {
  return renderWithUi(<ExportSheet name="notes" sources={sources} dialect={dialect} onClose={() => {}} />);
}

test.each([
  ['Page', 'Export 100 rows', 100],
  ['Table', 'Export all rows', 800],
])('the scope %s exports its own rows', async (scope, buttonName, expected) => {
  const { user, services } = await renderSampleTable('customers');
  await pressButtons(user, 'More', 'Export');
  for (const name of ['JSON', scope]) await user.press(await screen.findByRole('radio', { name }));

  await pressButtons(user, buttonName);

  await waitFor(() => expect(JSON.parse(services.shareSheet.sharedFiles[0]?.text ?? '[]')).toHaveLength(expected));
});

test.each([
  ['Protect cells', "note\r\n'=1+1\r\n'@A1\r\n"],
  ['Keep exact values', 'note\r\n=1+1\r\n@A1\r\n'],
])('"%s" is asked once and applies to every formula', async (answer, expected) => {
  const { user, services } = await renderSheet({ result: NOTES });

  await pressButtons(user, 'Export 2 rows', answer);

  await waitFor(() => expect(services.shareSheet.sharedFiles).toMatchObject([{ text: expected }]));
});

test('a truncated result says so', async () => {
  await renderSheet({ result: { ...NOTES, isTruncated: true } });

  expect(await screen.findByText('This result is truncated')).toBeOnTheScreen();
});

test('a MySQL result with a FLOAT column says that the server rounded it', async () => {
  await renderSheet({ result: { columns: [{ name: 'ratio', typeName: 'float' }], rows: [['1234570']] } }, mysqlDialect);

  expect(await screen.findByText('FLOAT values are rounded')).toBeOnTheScreen();
});

test('a filtered source says that the filter applies', async () => {
  await renderSheet({ page: { ...NOTES, isFiltered: true } });

  expect(await screen.findByText('The current filter applies.')).toBeOnTheScreen();
});

test('a failed export shares nothing and says so', async () => {
  const { user, services } = await renderSheet({ result: NOTES });
  services.files.setFreeByteCount(0);

  await pressButtons(user, 'Export 2 rows');

  expect(await screen.findByText('Nothing was exported')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});
