import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  editCell,
  getCell,
  openCellEditor,
  openTable,
  renderSqliteTable,
} from '../../../test/setup/data-grid/dataGridScreens';
import { fillInputs } from '../../../test/setup/fillInputs';
import { pressButtons } from '../../../test/setup/pressButtons';
import { pressTwice } from '../../../test/setup/pressTwice';
import { setWindowSize } from '../../../test/setup/setWindowSize';
import { WINDOW_SIZES } from '../../../test/setup/windowSizes';

const TASKS = [
  "CREATE TABLE tasks(id INTEGER PRIMARY KEY, title TEXT DEFAULT 'untitled', hours INTEGER NOT NULL, due_at DATETIME)",
  "INSERT INTO tasks VALUES (1, 'old', 2, '2024-03-09 02:30:00.123456'), (2, NULL, 3, NULL)",
  'CREATE TABLE keyless AS SELECT * FROM tasks',
  'CREATE VIEW task_view AS SELECT * FROM tasks',
];
const SELECT_TITLE = 'SELECT title FROM tasks WHERE id = 1';

test('saving an untouched editor on NULL queues nothing', async () => {
  const { user } = await renderSqliteTable('tasks', TASKS);

  await openCellEditor(user, 1, 'title');
  await pressButtons(user, 'Save', 'Done');

  expect(screen.queryByRole('button', { name: 'Commit' })).toBeNull();
});

test('the calendar changes the date of a timestamp and keeps its time', async () => {
  const { user } = await renderSqliteTable('tasks', TASKS);
  await openCellEditor(user, 0, 'due_at');
  await pressButtons(user, 'Calendar');

  fireEvent(screen.getByTestId('date-picker'), 'select', new Date(2024, 2, 10));

  expect(screen.getByLabelText('due_at')).toHaveDisplayValue('2024-03-10 02:30:00.123456');
});

test('the editor keeps its text when the edit cannot be stored', async () => {
  const { user, services } = await renderSqliteTable('tasks', TASKS);
  await openCellEditor(user, 0, 'title');
  fillInputs({ title: 'new' });
  services.keyValueStore.setFailing(true);

  await pressButtons(user, 'Save');

  expect(screen.getByLabelText('title')).toHaveDisplayValue('new');
});

test('the editor keeps its text when the phone is rotated', async () => {
  const { user } = await renderSqliteTable('tasks', TASKS);
  await openCellEditor(user, 0, 'title');
  fillInputs({ title: 'new' });

  await act(async () => setWindowSize(WINDOW_SIZES.landscape));

  expect(screen.getByLabelText('title')).toHaveDisplayValue('new');
});

test('a pending edit survives an app restart', async () => {
  const { user, restartApp } = await renderSqliteTable('tasks', TASKS);
  await editCell(user, 0, 'title', 'new');

  await restartApp();
  await openTable(user, 'Test', 'tasks');

  expect(getCell(0, 'title')).toHaveTextContent('new');
  expect(getCell(0, 'title')).toHaveAccessibilityValue({ text: 'Edited' });
});

test('Cancel stops a running commit', async () => {
  const { user } = await renderSqliteTable('tasks', [
    ...TASKS,
    'CREATE VIEW endless AS WITH RECURSIVE n AS (SELECT 1 UNION ALL SELECT 1 FROM n) SELECT * FROM n',
    'CREATE TRIGGER count_endless AFTER UPDATE ON tasks BEGIN SELECT count(*) FROM endless; END',
  ]);
  await editCell(user, 0, 'title', 'new');
  await pressButtons(user, 'Commit');

  await pressButtons(user, 'Cancel');

  expect(await screen.findByText('Nothing was written')).toBeOnTheScreen();
});

test('Undo brings back discarded edits', async () => {
  const { user } = await renderSqliteTable('tasks', TASKS);
  await editCell(user, 0, 'title', 'new');

  await pressButtons(user, 'Discard', 'Undo');

  expect(getCell(0, 'title')).toHaveTextContent('new');
});

test('Add row asks for required columns', async () => {
  const { user } = await renderSqliteTable('tasks', TASKS);

  await pressButtons(user, 'Add row', 'Save');

  expect(screen.getByText('Check these fields: hours')).toBeOnTheScreen();
});

test('Add row leaves the untouched columns to their defaults', async () => {
  const { user, database } = await renderSqliteTable('tasks', TASKS);
  await pressButtons(user, 'Add row');

  fillInputs({ hours: '8' });
  await pressButtons(user, 'Save', 'Commit');
  await screen.findByText('1 change committed');

  expect(await database.runSql('SELECT * FROM tasks WHERE id = 3')).toEqual([['3', 'untitled', '8', null]]);
});

test('a double tap on Save adds one row', async () => {
  const { user } = await renderSqliteTable('tasks', TASKS);
  await pressButtons(user, 'Add row');
  fillInputs({ hours: '8' });

  await pressTwice('Save');

  expect(screen.getByRole('button', { name: '1 change' })).toBeOnTheScreen();
});

test('the copy of a new row omits the columns that take their default', async () => {
  const { user, services } = await renderSqliteTable('tasks', TASKS);
  await pressButtons(user, 'Add row');
  fillInputs({ hours: '8' });
  await pressButtons(user, 'Save');

  fireEvent(getCell(0, 'title'), 'longPress');
  await pressButtons(user, 'Copy row as JSON');

  expect(await services.clipboard.getText()).not.toContain('title');
});

test('a commit is reported as written although its history entry cannot be stored', async () => {
  const { user, services } = await renderSqliteTable('tasks', TASKS);
  await editCell(user, 0, 'title', 'new');
  jest.spyOn(services.keyValueStore, 'set').mockImplementation((key, value) => {
    if (key.startsWith('history/')) throw new Error('disk is full');
    services.keyValueStore.values.set(key, value);
  });

  await pressButtons(user, 'Commit');

  expect(await screen.findByText('1 change committed')).toBeOnTheScreen();
});

describe('a conflict', () => {
  async function commitConflictingEdit() {
    const { user, database } = await renderSqliteTable('tasks', TASKS);
    await editCell(user, 0, 'title', 'mine');
    await database.runSql("UPDATE tasks SET title = 'theirs'");
    await pressButtons(user, 'Commit');
    return { user, database };
  }

  test("shows the server's value", async () => {
    await commitConflictingEdit();

    expect(await screen.findByText('theirs')).toBeOnTheScreen();
  });

  test('is overwritten after Keep mine', async () => {
    const { user, database } = await commitConflictingEdit();

    await pressButtons(user, 'Keep mine', 'Commit 1 change');
    await screen.findByText('1 change committed');

    expect(await database.runSql(SELECT_TITLE)).toEqual([['mine']]);
  });
});

test('on a production profile Commit opens the review and writes nothing yet', async () => {
  const { user, database } = await renderSqliteTable('tasks', TASKS, { environment: 'production' });
  await editCell(user, 0, 'title', 'new');

  await pressButtons(user, 'Commit');

  expect(await screen.findByText('Test is a production connection')).toBeOnTheScreen();
  expect(await database.runSql(SELECT_TITLE)).toEqual([['old']]);
});

test("Commit asks to finish the editor's transaction first", async () => {
  const { user } = await renderSqliteTable('tasks', TASKS);
  await editCell(user, 0, 'title', 'new');
  await user.press(screen.getByRole('tab', { name: 'SQL' }));
  await user.press(await screen.findByText('Transaction'));
  await screen.findByRole('button', { name: 'Rollback' });
  await user.press(screen.getByRole('tab', { name: 'Data' }));

  await pressButtons(user, 'Commit');

  expect(await screen.findByText('Finish the open transaction first')).toBeOnTheScreen();
});

test.each([
  ['tasks', true, 'Editing is off: this profile is read-only.'],
  ['keyless', false, 'Editing is off: this table has no primary key.'],
  ['task_view', false, 'Editing is off: this is a view.'],
])('%s with isReadOnly %s says: %s', async (tableName, isReadOnly, expectedText) => {
  await renderSqliteTable(tableName, TASKS, { isReadOnly });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add row' })).toBeNull();
});
