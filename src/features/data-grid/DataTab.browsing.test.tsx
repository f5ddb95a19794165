import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createSqliteDatabase } from '../../../test/setup/createSqliteDatabase';
import { getCell, openTable, renderSqliteTable, waitForCellText } from '../../../test/setup/data-grid/dataGridScreens';
import { type GridMeasurement, measureLargeGrid } from '../../../test/setup/data-grid/measureLargeGrid';
import { renderSqlTab, runEditorText } from '../../../test/setup/editor/editorScreen';
import { fillInputs } from '../../../test/setup/fillInputs';
import { pressButtons } from '../../../test/setup/pressButtons';

const EVENTS = [
  'CREATE TABLE venues(id INTEGER PRIMARY KEY, city TEXT)',
  "INSERT INTO venues VALUES (1, 'Lyon'), (2, 'Graz')",
  'CREATE TABLE events(id INTEGER PRIMARY KEY, venue_id INTEGER REFERENCES venues, notes TEXT)',
  'INSERT INTO events WITH RECURSIVE n(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM n LIMIT 250) SELECT id, 2, NULL FROM n',
  'UPDATE events SET notes = hex(zeroblob(5000)) WHERE id = 1',
];

test('the second press on a header sorts descending', async () => {
  const { user } = await renderSqliteTable('events', EVENTS);

  await pressButtons(user, 'id', 'id');

  await waitForCellText(0, 'id', '250');
});

test('the next page is requested before it is opened', async () => {
  const { services } = await renderSqliteTable('events', EVENTS);

  await waitFor(() => expect(JSON.stringify(services.driverTransport.sentRequests)).toContain('[{"integer":"100"}]'));
});

describe('a filter that is applied on the third page', () => {
  async function applyFilter() {
    const { user } = await renderSqliteTable('events', EVENTS);
    await pressButtons(user, 'Next page', 'Next page', 'Filter', '<');
    fillInputs({ Value: '121' });
    await pressButtons(user, 'Apply');
    return { user };
  }

  test('returns to the first page', async () => {
    await applyFilter();

    await waitForCellText(0, 'id', '1');
  });

  test('also applies to the exact count', async () => {
    const { user } = await applyFilter();
    await waitForCellText(0, 'id', '1');

    await pressButtons(user, 'Count');

    expect(await screen.findByText(/^1–100 of 120/)).toBeOnTheScreen();
  });
});

test('a page size that cannot be stored is reported', async () => {
  const { user, services } = await renderSqliteTable('venues', EVENTS);
  await pressButtons(user, 'More', 'Rows per page');
  services.keyValueStore.setFailing(true);

  await user.press(screen.getByRole('radio', { name: '500' }));

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});

describe('a foreign key that is followed from the second page', () => {
  async function followForeignKey() {
    const { user } = await renderSqliteTable('events', EVENTS);
    await pressButtons(user, 'Next page');
    await waitForCellText(0, 'id', '101');
    fireEvent.press(getCell(0, 'id'));
    await pressButtons(user, 'Open the row in venues');
    return { user };
  }

  test('leads to its row', async () => {
    await followForeignKey();

    await waitForCellText(0, 'city', 'Graz');
  });

  test('leads back to that page', async () => {
    const { user } = await followForeignKey();
    await screen.findByTestId('cell-0-city');

    await pressButtons(user, 'Back');

    await waitForCellText(0, 'id', '101');
  });
});

test('a row lists the rows that refer to it', async () => {
  await renderSqliteTable('venues', EVENTS);

  fireEvent.press(getCell(1, 'id'));

  expect(
    await screen.findByRole('button', { name: 'events', value: { text: 'venue_id, 250 rows' } }),
  ).toBeOnTheScreen();
});

test('copying a shortened cell copies its complete value', async () => {
  const { user, services } = await renderSqliteTable('events', EVENTS);

  fireEvent(getCell(0, 'notes'), 'longPress');
  await pressButtons(user, 'Copy value');

  expect(await services.clipboard.getText()).toBe('0'.repeat(10_000));
});

test('hiding a column keeps the other cells under their headers', async () => {
  const { user } = await renderSqliteTable('venues', EVENTS);

  fireEvent(screen.getByTestId('column-header-id'), 'longPress');
  await pressButtons(user, 'Hide column');

  expect(screen.queryByTestId('cell-0-id')).toBeNull();
  expect(getCell(0, 'city')).toHaveTextContent('Lyon');
});

test('a hidden column stays hidden after an app restart', async () => {
  const { user, restartApp } = await renderSqliteTable('venues', EVENTS);
  fireEvent(screen.getByTestId('column-header-city'), 'longPress');
  await pressButtons(user, 'Hide column');

  await restartApp();
  await openTable(user, 'Test', 'venues');

  expect(screen.getAllByTestId(/^cell-0-/)).toEqual([getCell(0, 'id')]);
});

test('the row sheet stays on its row when a refresh moves it', async () => {
  const { database } = await renderSqliteTable('events', EVENTS);
  await database.runSql('INSERT INTO events(id) VALUES (0)');
  const { onRefresh } = screen.UNSAFE_getByType(RefreshControl).props as { onRefresh: () => void };
  fireEvent.press(getCell(0, 'id'));

  act(onRefresh);

  expect(await screen.findByText('Row 2 of 100')).toBeOnTheScreen();
});

test('the row sheet shows the text after a NUL character', async () => {
  await renderSqliteTable('notes', ["CREATE TABLE notes AS SELECT 'before' || char(0) || 'after' AS body"]);

  fireEvent.press(getCell(0, 'body'));

  expect(await screen.findByRole('button', { name: 'body' })).toHaveTextContent(/before␀after/);
});

test('sorting does not wait for a running count', async () => {
  const { user, database } = await renderSqliteTable('numbers', [
    'CREATE TABLE bounds AS SELECT 1 AS first, 200 AS last',
    `CREATE VIEW numbers AS WITH RECURSIVE n(id) AS
      (SELECT first FROM bounds UNION ALL SELECT id + 1 FROM n, bounds WHERE id < last) SELECT id FROM n`,
    'PRAGMA journal_mode = WAL',
  ]);
  // The prefetch has to finish before the view becomes endless.
  await pressButtons(user, 'Next page');
  await waitForCellText(0, 'id', '101');
  await pressButtons(user, 'Previous page');
  await database.runSql('UPDATE bounds SET last = 1e15');
  await pressButtons(user, 'Count');
  await screen.findByRole('button', { name: 'Cancel' });
  await database.runSql('UPDATE bounds SET first = 7, last = 9');

  await pressButtons(user, 'id');

  await waitForCellText(0, 'id', '7');
});

test('Refresh loads a column that another client renamed', async () => {
  const { user, database } = await renderSqliteTable('venues', EVENTS);
  await database.runSql('ALTER TABLE venues RENAME city TO town');

  await pressButtons(user, 'More', 'Refresh');

  await waitForCellText(0, 'town', 'Lyon');
});

test('a query result hides only the chosen one of two columns with the same name', async () => {
  const { user } = await renderSqlTab(await createSqliteDatabase());
  await runEditorText(user, "SELECT 'left' AS code, 'right' AS code");

  fireEvent.press((await screen.findAllByTestId('column-header-code'))[0]!);
  await pressButtons(user, 'Hide column');

  expect(getCell(0, 'code')).toHaveTextContent('right');
});

describe('a grid of 10,000 rows and 200 columns', () => {
  let measurement: GridMeasurement;

  beforeAll(async () => {
    measurement = await measureLargeGrid();
  });

  test('mounts at most four times the visible cells, with the frozen column among them', () => {
    const { mountedCellIds, visibleCellCount } = measurement;

    expect(mountedCellIds).toEqual(expect.arrayContaining(['cell-5000-c0', 'cell-5000-c101', 'cell-5011-c103']));
    expect(mountedCellIds.length).toBeLessThanOrEqual(4 * visibleCellCount);
  });

  test('renders one row again after an edit', () => {
    expect(measurement.rerenderedRowCount).toBe(1);
  });
});
