import { screen } from '@testing-library/react-native';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { getSharedServers } from '../../servers/getSharedServers';
import { startProxy } from '../../servers/startProxy';
import { pressButtons } from '../../setup/pressButtons';
import { renderWorkspace } from '../../setup/renderWorkspace';
import { listStructureTexts, openDiagram, openStructure } from '../../setup/schema/schemaScreens';

describe('connection', () => {
  test('an unencrypted connection is marked', async () => {
    await renderWorkspace(getSharedServers().postgresql);
    await screen.findByRole('button', { name: 'customers' });

    expect(screen.getByRole('img', { name: 'Not encrypted' })).toBeOnTheScreen();
  });

  test('Try again opens the workspace once the server is back', async () => {
    const proxy = await startProxy(getSharedServers().postgresql);
    await proxy.stopListening();
    const { user } = await renderWorkspace(getSharedServers().postgresql, { port: proxy.port });
    await screen.findByText('Could not connect');
    await proxy.resume();

    await pressButtons(user, 'Try again');

    expect(await screen.findByRole('button', { name: 'customers' })).toBeOnTheScreen();
  });

  test('Reconnect loads what failed while the connection was lost', async () => {
    const database = await createTestDatabase('postgresql');
    await database.runSql('CREATE TABLE notes (id int)', 'CREATE SCHEMA billing CREATE TABLE invoices (id int)');
    const proxy = await startProxy(database);
    const { user } = await renderWorkspace(database, { port: proxy.port });
    await screen.findByRole('button', { name: 'notes' });
    proxy.resetConnections();
    await screen.findByText('Offline');
    await pressButtons(user, 'Schema: public');
    await user.press(screen.getByRole('radio', { name: 'billing' }));
    await screen.findByRole('button', { name: 'Try again' });

    await pressButtons(user, 'Reconnect');

    expect(await screen.findByRole('button', { name: 'invoices' })).toBeOnTheScreen();
  });

  test.each(['postgresql', 'mysql'] as const)('on %s the title switches to another database', async (engine) => {
    const database = await createTestDatabase(engine);
    await database.runSql('CREATE TABLE notes (id int)');
    const { user } = await renderWorkspace(database);
    await screen.findByRole('button', { name: 'notes' });
    await pressButtons(user, database.database);

    await user.press(screen.getByRole('radio', { name: 'shop' }));

    expect(await screen.findByRole('button', { name: 'customers' })).toBeOnTheScreen();
  });
});

test.each([
  {
    engine: 'postgresql',
    tableName: 'Line"Items',
    sql: 'CREATE SCHEMA "Sales Data" CREATE TABLE "Line""Items" ("Id" int, "order" text)',
    expected: ['Columns', '2', 'Id', 'integer', 'Nullable', 'order', 'text', 'Nullable'],
  },
  {
    engine: 'postgresql',
    tableName: 'metrics',
    sql: `CREATE TABLE metrics (id int, day date, PRIMARY KEY (id, day)) PARTITION BY RANGE (day);
      CREATE TABLE metrics_rest PARTITION OF metrics DEFAULT`,
    expected: [
      ...['Columns', '2', 'id', 'integer', 'Not null', 'day', 'date', 'Not null'],
      ...['Indexes', '1', 'metrics_pkey', 'id, day', 'Unique'],
    ],
  },
  {
    engine: 'postgresql',
    tableName: 'daily_totals',
    sql: `CREATE MATERIALIZED VIEW daily_totals AS SELECT 1 AS day_number, 9.50::numeric(6,2) AS total;
      CREATE UNIQUE INDEX daily_totals_day ON daily_totals (day_number)`,
    expected: [
      ...['Columns', '2', 'day_number', 'integer', 'Nullable', 'total', 'numeric(6,2)', 'Nullable'],
      ...['Indexes', '1', 'daily_totals_day', 'day_number', 'Unique'],
    ],
  },
  {
    engine: 'postgresql',
    tableName: 'members',
    sql: `CREATE TABLE members (id int, email text, team int, active bool);
      CREATE UNIQUE INDEX members_email ON members (team, lower(email)) INCLUDE (id) WITH (fillfactor=80) WHERE active`,
    expected: expect.arrayContaining(['members_email', 'team, lower(email) · WHERE active', 'Unique']),
  },
  {
    engine: 'mariadb',
    tableName: 'drafts',
    sql: "CREATE TABLE drafts (note VARCHAR(9), word VARCHAR(9) DEFAULT 'NULL')",
    expected: ['Columns', '2', 'note', 'varchar(9)', 'Nullable', 'word', 'varchar(9)', "Nullable · default 'NULL'"],
  },
] as const)('on $engine, Structure describes $tableName', async ({ engine, tableName, sql, expected }) => {
  const database = await createTestDatabase(engine);
  await database.runSql(sql);
  const { user } = await renderWorkspace(database);

  await openStructure(user, tableName);

  expect(listStructureTexts()).toEqual(expected);
});

test('the ER diagram has the foreign keys that a role with only SELECT can see', async () => {
  const database = await createTestDatabase('postgresql');
  const username = `analyst_${database.database}`;
  await database.runSql(
    `CREATE SCHEMA reports CREATE TABLE teams (id int PRIMARY KEY) CREATE TABLE goals (team_id int REFERENCES teams)`,
    'CREATE SCHEMA payroll CREATE TABLE salaries (id int)',
    `CREATE ROLE ${username} LOGIN PASSWORD '${database.password}'`,
    `GRANT USAGE ON SCHEMA reports TO ${username}; GRANT SELECT ON ALL TABLES IN SCHEMA reports TO ${username}`,
  );
  const { user } = await renderWorkspace(database, { username });

  await openDiagram(user);

  expect(screen.getByRole('button', { name: 'goals' })).toHaveAccessibilityValue({ text: 'References teams' });
});
