import { screen } from '@testing-library/react-native';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { startProxy } from '../../servers/startProxy';
import { renderSqlTab, runEditorText } from '../../setup/editor/editorScreen';
import { pressButtons } from '../../setup/pressButtons';

async function insertInTypedTransaction() {
  const database = await createTestDatabase('postgresql');
  await database.runSql('CREATE TABLE ledger (id int)');
  const proxy = await startProxy(database);
  const { user } = await renderSqlTab(database, { port: proxy.port });
  await runEditorText(user, 'BEGIN');
  await screen.findByText(/^In transaction/);
  await runEditorText(user, 'INSERT INTO ledger VALUES (1)');
  return { user, proxy };
}

async function commitFailedTransaction() {
  const { user } = await insertInTypedTransaction();
  await runEditorText(user, 'SELECT 1/0');
  await screen.findByText('22012');
  await pressButtons(user, 'Commit');
  return user;
}

test('Commit of a failed transaction is reported as a rollback', async () => {
  await commitFailedTransaction();

  expect(await screen.findByText('Rolled back, not committed')).toBeOnTheScreen();
});

test('a query after the Commit of a failed transaction sees none of its changes', async () => {
  const user = await commitFailedTransaction();
  await screen.findByText('Rolled back, not committed');

  await runEditorText(user, 'SELECT count(*) FROM ledger');

  expect(await screen.findByLabelText('count: 0')).toBeOnTheScreen();
});

test('a disconnect says that the server rolled back', async () => {
  const { proxy } = await insertInTypedTransaction();

  proxy.resetConnections();

  expect(await screen.findByText(/the server rolled back your uncommitted changes/)).toBeOnTheScreen();
});

test('a disconnect during Commit is an unknown outcome, not a rollback', async () => {
  const { user, proxy } = await insertInTypedTransaction();
  proxy.setRequestTrigger({ pattern: /COMMIT/, shouldDeliver: true, action: proxy.resetConnections });

  await pressButtons(user, 'Commit');

  expect(await screen.findByText('Commit outcome unknown')).toBeOnTheScreen();
  expect(screen.queryByText(/rolled back/i)).toBeNull();
});
