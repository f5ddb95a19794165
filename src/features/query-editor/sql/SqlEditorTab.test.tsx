import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSqliteDatabase } from '../../../../test/setup/createSqliteDatabase';
import { createTestServices } from '../../../../test/setup/createTestServices';
import { getSqlEditor, openSqlTab, renderSqlTab, runEditorText } from '../../../../test/setup/editor/editorScreen';
import { OVER_BUDGET_SQL } from '../../../../test/setup/editor/overBudgetSql';
import { fillInputs } from '../../../../test/setup/fillInputs';
import { pressButtons } from '../../../../test/setup/pressButtons';
import { pressTwice } from '../../../../test/setup/pressTwice';
import { renderApp } from '../../../../test/setup/renderApp';
import type { SavedQuery } from '../../../storage/createSavedQueryStore';
import { createStores } from '../../../storage/createStores';

async function renderLedger(fields?: Parameters<typeof renderSqlTab>[1]) {
  const database = await createSqliteDatabase();
  await database.runSql('CREATE TABLE ledger (id INT)', 'INSERT INTO ledger VALUES (1), (2)');
  return { database, ...(await renderSqlTab(database, fields)) };
}

describe('running', () => {
  test.each([
    ['Run selection', { start: 15, end: 28 }],
    ['Run statement at cursor', { start: 20, end: 20 }],
  ])('%s runs only that statement', async (buttonName, selection) => {
    const { user } = await renderLedger();
    fireEvent.changeText(getSqlEditor(), 'SELECT 1 AS n;\nSELECT 2 AS n;\nSELECT 3 AS n;');
    fireEvent(getSqlEditor(), 'selectRange', selection);

    await pressButtons(user, buttonName);

    expect(await screen.findByLabelText('n: 2')).toBeOnTheScreen();
    expect(screen.queryByText('Result 2')).toBeNull();
  });

  test('an unterminated comment gets an error with its position', async () => {
    const { user } = await renderLedger();

    await runEditorText(user, 'SELECT 1;\nSELECT /* open');

    expect(await screen.findByText('A comment is never closed. Add the missing */.')).toBeOnTheScreen();
    expect(screen.getByText('Line 2, column 8')).toBeOnTheScreen();
  });

  test('a failed run keeps the text', async () => {
    const { user } = await renderLedger();

    await runEditorText(user, 'SELECT /* open');
    await screen.findByText('Query failed');

    expect(getSqlEditor()).toHaveDisplayValue('SELECT /* open');
  });

  test('the duration of a batched statement is labeled as that of its batch', async () => {
    const { user } = await renderLedger();

    await runEditorText(user, `BEGIN; ${'INSERT INTO ledger VALUES (3);'.repeat(3)}`);

    expect(await screen.findAllByText(/^1 row changed · .+ for a batch of 3$/)).toHaveLength(3);
  });

  test('a result past the size limit of its run says why it has no rows', async () => {
    const { user } = await renderLedger();

    await runEditorText(user, `${OVER_BUDGET_SQL}; SELECT hex(zeroblob(20000))`);

    expect(await screen.findByText(/^The statement ran and returned rows/)).toBeOnTheScreen();
  });

  test('Messages marks the row count of a truncated result', async () => {
    const { user } = await renderLedger();
    await runEditorText(
      user,
      'WITH RECURSIVE ids(id) AS (SELECT 1 UNION ALL SELECT 1 FROM ids) SELECT id FROM ids; SELECT 1',
    );

    await user.press(await screen.findByText('Messages'));

    expect(await screen.findByText(/^10,000 rows · .+ · Truncated$/)).toBeOnTheScreen();
  });

  test('a new table appears in the object list', async () => {
    const { user } = await renderLedger();

    await runEditorText(user, 'CREATE TABLE notes (body TEXT)');
    await user.press(screen.getByRole('tab', { name: 'Data' }));

    expect(await screen.findByText('notes')).toBeOnTheScreen();
  });

  test('a read-only profile has no transaction control', async () => {
    await renderLedger({ isReadOnly: true });

    expect(screen.queryByLabelText('Begin transaction')).toBeNull();
  });
});

test.each([
  ['Commit', 'Transaction committed', '0'],
  ['Rollback', 'Transaction rolled back', '2'],
])('a production DELETE without WHERE waits for %s', async (buttonName, message, expectedCount) => {
  const { user, database } = await renderLedger({ environment: 'production' });
  fireEvent.changeText(getSqlEditor(), 'DELETE FROM ledger');
  await pressButtons(user, 'Run', 'Run anyway');
  await screen.findByText('2 rows changed');

  await pressButtons(user, buttonName);
  await screen.findByText(message);

  expect(await database.runSql('SELECT count(*) FROM ledger')).toEqual([[expectedCount]]);
});

describe('an open transaction', () => {
  async function beginTransaction() {
    const app = await renderLedger();
    await pressButtons(app.user, 'Begin transaction');
    await screen.findByText(/^In transaction/);
    return app;
  }

  test('makes leaving the workspace ask first', async () => {
    const { user } = await beginTransaction();

    await pressButtons(user, 'Back');

    expect(await screen.findByText('Roll back the open transaction?')).toBeOnTheScreen();
  });

  test('gets a warning on return from the background', async () => {
    const { services } = await beginTransaction();

    await act(async () => {
      for (const status of ['background', 'inactive', 'active'] as const) services.lifecycle.emitAppStatus(status);
    });

    expect(await screen.findByText('You left a transaction open')).toBeOnTheScreen();
  });
});

describe('query tabs', () => {
  async function restartWithTwoDrafts() {
    const { user, restartApp } = await renderLedger();
    fireEvent.changeText(getSqlEditor(), 'SELECT 1');
    await pressButtons(user, 'New query tab');
    fireEvent.changeText(getSqlEditor(), 'SELECT 2');
    await restartApp();
    await openSqlTab(user);
    return user;
  }

  test('reopen the active draft after a restart', async () => {
    await restartWithTwoDrafts();

    expect(getSqlEditor()).toHaveDisplayValue('SELECT 2');
  });

  test('keep an inactive draft across a restart', async () => {
    const user = await restartWithTwoDrafts();

    await pressButtons(user, 'Query 1');

    expect(getSqlEditor()).toHaveDisplayValue('SELECT 1');
  });

  test('close after a confirmation', async () => {
    const { user } = await renderLedger();
    fireEvent.changeText(getSqlEditor(), 'SELECT 1');

    await pressButtons(user, 'Remove Query 1', 'Close tab');

    expect(await screen.findByLabelText('SQL editor')).toHaveDisplayValue('');
  });
});

describe('history', () => {
  test('opens an entry in a new tab instead of replacing typed text', async () => {
    const { user } = await renderLedger();
    await runEditorText(user, 'SELECT id FROM ledger');
    fireEvent.changeText(getSqlEditor(), 'SELECT 2');

    await pressButtons(user, 'History', 'SELECT id FROM ledger');

    expect(await screen.findByRole('button', { name: 'Query 2', selected: true })).toBeOnTheScreen();
    expect(getSqlEditor()).toHaveDisplayValue('SELECT id FROM ledger');
  });

  test('a password is stored nowhere, not even from the error that quotes it', async () => {
    const { user, services } = await renderLedger();

    await runEditorText(user, "SELECT 1 password 'hunter2'");

    expect(createStores(services).history.getState()).toMatchObject([{ text: "SELECT 1 password '********'" }]);
    expect([...services.keyValueStore.values.values()].join()).not.toContain('hunter2');
  });

  test('a statement with a masked password is not run', async () => {
    const { user } = await renderLedger();

    await runEditorText(user, "ALTER USER ann PASSWORD '********'");

    expect(await screen.findByText(/Replace the asterisks/)).toBeOnTheScreen();
  });
});

describe('saved queries', () => {
  async function openSavedQueries(...queries: Pick<SavedQuery, 'title' | 'profileId'>[]) {
    const services = createTestServices();
    const { savedQueries } = createStores(services);
    const text = 'SELECT 1';
    for (const query of queries)
      savedQueries.save({ ...query, id: query.title, text, updatedAt: '2026-01-05T00:00:00Z' }, text);
    const { user } = await renderApp(services);
    await openSqlTab(user, 'Sample database');
    fireEvent.changeText(getSqlEditor(), "ALTER USER ann PASSWORD 'hunter2'");
    await pressButtons(user, 'Saved queries');
    return { user, services };
  }

  test('store the current text with its password masked', async () => {
    const { user, services } = await openSavedQueries();

    await pressButtons(user, 'Save current query');
    fillInputs({ Name: 'Reset' });
    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    await pressButtons(user, 'Save');
    await screen.findByText('All connections');

    expect(createStores(services).savedQueries.getState()).toMatchObject([
      { title: 'Reset', text: "ALTER USER ann PASSWORD '********'", profileId: null },
    ]);
  });

  test('gain one query from a double tap on Save', async () => {
    const { user, services } = await openSavedQueries();
    await pressButtons(user, 'Save current query');
    fillInputs({ Name: 'Reset' });

    await pressTwice('Save');

    expect(createStores(services).savedQueries.getState()).toMatchObject([{ title: 'Reset' }]);
  });

  test('can be renamed and edited', async () => {
    const { user } = await openSavedQueries({ title: 'Totals', profileId: null });

    await pressButtons(user, 'Edit Totals');
    fillInputs({ Name: 'Sums', Query: 'SELECT 2' });
    await pressButtons(user, 'Save', 'Sums');

    expect(await screen.findByLabelText('SQL editor')).toHaveDisplayValue('SELECT 2');
  });

  test('can be deleted', async () => {
    const { user } = await openSavedQueries({ title: 'Totals', profileId: null });

    await pressButtons(user, 'Edit Totals', 'Delete query', 'Delete');

    expect(await screen.findByText('No saved queries')).toBeOnTheScreen();
  });

  test('of another profile are not listed', async () => {
    await openSavedQueries(
      { title: 'Foreign totals', profileId: 'other' },
      { title: 'Own totals', profileId: 'sample' },
      { title: 'Shared totals', profileId: null },
    );

    const titles = await screen.findAllByText(/ totals$/);

    expect(titles.map((title) => title.props.children)).toEqual(['Own totals', 'Shared totals']);
  });
});
