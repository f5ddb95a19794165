import { screen } from '@testing-library/react-native';
import { createTestDatabase } from '../servers/createTestDatabase';
import { startProxy } from '../servers/startProxy';
import { renderSqlTab, runEditorText } from '../setup/editor/editorScreen';

test('a read-only PostgreSQL profile blocks DELETE and sends none of it', async () => {
  const database = await createTestDatabase('postgresql');
  await database.runSql('CREATE TABLE t AS SELECT 1 AS id');
  const proxy = await startProxy(database);
  const { user } = await renderSqlTab(database, { port: proxy.port, isReadOnly: true });

  await runEditorText(user, 'DELETE FROM t');

  expect(await screen.findByText('Profile is read-only')).toBeOnTheScreen();
  expect(proxy.getSentBytes().includes('DELETE FROM t')).toBe(false);
  expect(await database.runSql('SELECT id FROM t')).toEqual([['1']]);
});
