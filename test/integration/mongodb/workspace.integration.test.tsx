import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Long } from 'mongodb';
import { createStores } from '../../../src/storage/createStores';
import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import { startProxy } from '../../servers/startProxy';
import { pressButtons } from '../../setup/pressButtons';
import type { RenderedApp } from '../../setup/renderApp';
import { renderWorkspace } from '../../setup/renderWorkspace';
import type { TestProfileOptions } from '../../setup/saveTestProfile';

const COUNT_LABEL = 'count: 5, Int64';

let database: TestDatabase<'mongodb'>;

beforeEach(async () => {
  database = await createTestDatabase('mongodb');
  const validator = { count: { $gte: 0 } };
  const stock = await database.admin.createCollection<{ _id: number; count: Long }>('stock', { validator });
  await stock.insertOne({ _id: 1, count: Long.fromInt(5) });
});

async function openCountMenu(options?: TestProfileOptions): Promise<RenderedApp> {
  const app = await renderWorkspace(database, options);
  await pressButtons(app.user, 'stock', 'Open 1', COUNT_LABEL);
  return app;
}

test('a value that the server refuses stays in the editor, with the reason', async () => {
  const { user } = await openCountMenu();
  await pressButtons(user, 'Edit value');
  fireEvent.changeText(await screen.findByDisplayValue('5'), '-1');

  await pressButtons(user, 'Save');

  expect(await screen.findByText(/Document failed validation/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('-1')).toBeOnTheScreen();
});

test('an edit whose collection is dropped can still be continued', async () => {
  const { user } = await openCountMenu();
  await pressButtons(user, 'Edit value');
  fireEvent.changeText(await screen.findByDisplayValue('5'), '7');
  await database.admin.dropCollection('stock');

  await pressButtons(user, 'Save', 'Continue');

  expect(await screen.findByDisplayValue('7')).toBeOnTheScreen();
});

test('a document without an _id is inserted once when its insert is repeated after a lost reply', async () => {
  const proxy = await startProxy(database);
  const { user } = await renderWorkspace(database, { port: proxy.port });
  await pressButtons(user, 'stock', 'Insert document');
  fireEvent.changeText(await screen.findByLabelText('Extended JSON'), '{"count": 9}');
  proxy.setRequestTrigger({ pattern: /insert/, shouldDeliver: true, action: proxy.resetConnections });

  await pressButtons(user, 'Insert', 'Reconnect', 'Insert');

  expect(await screen.findByText(/duplicate key/)).toBeOnTheScreen();
  expect(await database.admin.collection('stock').countDocuments({ count: 9 })).toBe(1);
});

test('an export of the collection follows the filter', async () => {
  await database.admin.collection('stock').insertOne({ count: 6 });
  const { user, services } = await renderWorkspace(database);
  await pressButtons(user, 'stock', 'Filter');
  fireEvent.changeText(await screen.findByLabelText('Value'), '1');
  await pressButtons(user, 'Apply');
  await waitFor(() => expect(screen.getAllByLabelText(/^count: /)).toHaveLength(1));
  await pressButtons(user, 'More', 'Export');
  await user.press(await screen.findByRole('radio', { name: 'JSON' }));
  await user.press(screen.getByRole('radio', { name: 'Collection' }));

  await user.press(await screen.findByRole('button', { name: /^Export all/ }));

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  expect(JSON.parse(services.shareSheet.sharedFiles[0]?.text ?? '')).toEqual([{ _id: 1, count: { $numberLong: '5' } }]);
});

test('shell syntax is refused, and its password stays out of the history', async () => {
  const { user, services } = await renderWorkspace(database);
  await user.press(await screen.findByRole('tab', { name: 'Command' }));
  fireEvent.changeText(await screen.findByLabelText('Command editor'), 'db.createUser({pwd: "secret"})');

  await pressButtons(user, 'Run');

  expect(await screen.findByText('Enter a database command as JSON')).toBeOnTheScreen();
  expect(createStores(services).history.getState()).toMatchObject([{ text: 'db.createUser({pwd: "********"})' }]);
});

test('a read-only profile offers no edit', async () => {
  await openCountMenu({ isReadOnly: true });

  expect(await screen.findByRole('button', { name: 'Copy value' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit value' })).toBeNull();
});
