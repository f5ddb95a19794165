import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSqliteDatabase } from '../../../../test/setup/createSqliteDatabase';
import { getSqlEditor, openSqlTab, renderSqlTab, runEditorText } from '../../../../test/setup/editor/editorScreen';
import { fillInputs, pressButtons } from '../../../../test/setup/sessions/connectionScreens';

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

  test('an unterminated comment gets an error with its position, and the text is kept', async () => {
    const { user } = await renderLedger();

    await runEditorText(user, 'SELECT 1;\nSELECT /* open');

    expect(await screen.findByText('A comment is never closed. Add the missing */.')).toBeOnTheScreen();
    expect(screen.getByText('Line 2, column 8')).toBeOnTheScreen();
    expect(getSqlEditor()).toHaveDisplayValue('SELECT 1;\nSELECT /* open');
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

describe('a production DELETE without WHERE', () => {
  async function deleteOnProduction() {
    const app = await renderLedger({ environment: 'production' });
    fireEvent.changeText(getSqlEditor(), 'DELETE FROM ledger');
    await pressButtons(app.user, 'Run', 'Run anyway');
    await screen.findByText('2 rows changed');
    return app;
  }

  test.each([
    ['Commit', 'Transaction committed', '0'],
    ['Rollback', 'Transaction rolled back', '2'],
  ])('waits for %s', async (buttonName, message, expectedCount) => {
    const { user, database } = await deleteOnProduction();

    await pressButtons(user, buttonName);
    await screen.findByText(message);

    expect(await database.runSql('SELECT count(*) FROM ledger')).toEqual([[expectedCount]]);
  });

  test('makes leaving the workspace ask first', async () => {
    const { user } = await deleteOnProduction();

    await pressButtons(user, 'Back');

    expect(await screen.findByText('Roll back the open transaction?')).toBeOnTheScreen();
  });

  test('gets a warning on return from the background', async () => {
    const { services } = await deleteOnProduction();

    await act(async () => {
      for (const status of ['background', 'inactive', 'active'] as const) services.lifecycle.emitAppStatus(status);
    });

    expect(await screen.findByText('You left a transaction open')).toBeOnTheScreen();
  });
});

describe('query tabs', () => {
  test('keep their drafts across a restart', async () => {
    const { user, restartApp } = await renderLedger();
    fireEvent.changeText(getSqlEditor(), 'SELECT 1');
    await pressButtons(user, 'New query tab');
    fireEvent.changeText(getSqlEditor(), 'SELECT 2');

    await restartApp();
    await openSqlTab(user);

    expect(getSqlEditor()).toHaveDisplayValue('SELECT 2');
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

  test('stores no password, not even from the error that quotes it', async () => {
    const { user, services } = await renderLedger();

    await runEditorText(user, "SELECT 1 password 'hunter2'");

    const entries = [...services.keyValueStore.values].filter(([key]) => key.startsWith('history/'));
    expect(entries).toEqual([[expect.any(String), expect.not.stringContaining('hunter2')]]);
  });

  test('a statement with a masked password is not run', async () => {
    const { user } = await renderLedger();

    await runEditorText(user, "ALTER USER ann PASSWORD '********'");

    expect(await screen.findByText(/Replace the asterisks/)).toBeOnTheScreen();
  });
});

describe('a saved query', () => {
  async function saveQuery({ isShared = false } = {}) {
    const app = await renderLedger();
    fireEvent.changeText(getSqlEditor(), 'SELECT 1');
    await pressButtons(app.user, 'Saved queries', 'Save current query');
    fillInputs({ Name: 'Totals' });
    fireEvent(screen.getByRole('switch'), 'valueChange', isShared);
    await pressButtons(app.user, 'Save');
    return app;
  }

  test('can be renamed and edited', async () => {
    const { user } = await saveQuery();

    await pressButtons(user, 'Edit Totals');
    fillInputs({ Name: 'Sums', Query: 'SELECT 2' });
    await pressButtons(user, 'Save', 'Sums');

    expect(await screen.findByLabelText('SQL editor')).toHaveDisplayValue('SELECT 2');
  });

  test('can be deleted', async () => {
    const { user } = await saveQuery();

    await pressButtons(user, 'Edit Totals', 'Delete query', 'Delete');

    expect(await screen.findByText('No saved queries')).toBeOnTheScreen();
  });

  test.each([
    [true, 'Totals'],
    [false, 'No saved queries'],
  ])('with isShared %s makes another profile list %s', async (isShared, expected) => {
    const { user } = await saveQuery({ isShared });

    await pressButtons(user, 'Close', 'Back');
    await openSqlTab(user, 'Sample database');
    await pressButtons(user, 'Saved queries');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
