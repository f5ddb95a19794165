import { getColumn, listIncomingForeignKeys } from '../../../src/engines/sql/catalog/catalogLookup';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SQL_ENGINES, SQL_SERVER_ENGINES } from '../../servers/engines';
import { createTestTable } from '../../setup/data-grid/createTestTable';
import { TestTable } from '../../setup/data-grid/TestTable';
import { registerCleanup } from '../../setup/registerCleanup';
import { openTestSession } from '../../setup/sessions/openTestSession';

const LEAGUE = [
  'CREATE TABLE teams(id INT NOT NULL, season INT NOT NULL, PRIMARY KEY(season, id))',
  `CREATE TABLE goals(id INT NOT NULL PRIMARY KEY, team_id INT, team_season INT, scorer VARCHAR(30) DEFAULT 'it''s',
    distance DECIMAL(5,2) NOT NULL, FOREIGN KEY (team_season, team_id) REFERENCES teams(season, id) ON DELETE CASCADE)`,
  'CREATE UNIQUE INDEX goals_scorer ON goals(scorer, distance DESC)',
  'CREATE VIEW long_goals AS SELECT id FROM goals',
];

describe.each(SQL_ENGINES)('%s on a read-only profile', (engine) => {
  let goals: TestTable;

  beforeAll(async () => {
    const database = await createTestDatabase(engine);
    await database.runSql(...LEAGUE);
    goals = await TestTable.open(await openTestSession(database, { isReadOnly: true }), 'goals');
  });

  test('lists tables and views with their primary keys', () => {
    expect(goals.catalog.tables).toMatchObject([
      { name: 'goals', kind: 'table', primaryKey: ['id'], canRollBack: true },
      { name: 'long_goals', kind: 'view', primaryKey: [], estimatedRowCount: null },
      { name: 'teams', kind: 'table', primaryKey: ['season', 'id'] },
    ]);
  });

  test('reads sizes, nullability and defaults', () => {
    expect(goals.definition.columns.slice(3)).toMatchObject([
      { category: 'text', maxLength: 30, isNullable: true, defaultExpression: "'it''s'" },
      { category: 'decimal', precision: 5, scale: 2, isNullable: false, defaultExpression: null },
    ]);
  });

  test('reads the keys of an index in order', () => {
    expect(goals.definition.indexes.find(({ name }) => name === 'goals_scorer')).toMatchObject({
      isUnique: true,
      keys: [
        { text: 'scorer', isDescending: false },
        { text: 'distance', isDescending: true },
      ],
    });
  });

  test('pairs the columns of a composite foreign key', () => {
    expect(goals.catalog.foreignKeys).toMatchObject([
      {
        table: { name: 'goals' },
        columnNames: ['team_season', 'team_id'],
        referencedTable: { name: 'teams' },
        referencedColumnNames: ['season', 'id'],
        onDelete: 'CASCADE',
      },
    ]);
  });
});

test.each(SQL_SERVER_ENGINES)('%s loads the default schema with one request', async (engine) => {
  const { services } = await createTestTable(engine, 'goals', LEAGUE);

  expect(
    services.driverTransport.sentRequests.filter((request) => JSON.stringify(request).includes('SELECT')),
  ).toHaveLength(1);
});

describe('postgresql', () => {
  describe('a partitioned table', () => {
    let table: TestTable;

    beforeAll(async () => {
      ({ table } = await createTestTable('postgresql', 'metrics', [
        'CREATE TABLE metrics(id int, day date, PRIMARY KEY(id, day)) PARTITION BY RANGE(day)',
        'CREATE TABLE metrics_rest PARTITION OF metrics DEFAULT',
        "INSERT INTO metrics VALUES (1,'2024-05-01')",
        'ANALYZE metrics_rest',
      ]));
    });

    test('is one editable table', () => {
      expect(table.catalog.tables.filter(({ name }) => name === 'metrics')).toMatchObject([
        {
          kind: 'table',
          primaryKey: ['id', 'day'],
          estimatedRowCount: 1,
          columns: [
            { name: 'id', typeName: 'integer', isNullable: false },
            { name: 'day', typeName: 'date', isNullable: false },
          ],
          indexes: [{ name: 'metrics_pkey', isUnique: true, keys: [{ text: 'id' }, { text: 'day' }] }],
        },
      ]);
    });

    test('returns its rows', async () => {
      expect(await table.readTexts()).toEqual([['1', '2024-05-01']]);
    });
  });

  describe('a materialized view', () => {
    let table: TestTable;

    beforeAll(async () => {
      ({ table } = await createTestTable('postgresql', 'daily_totals', [
        'CREATE MATERIALIZED VIEW daily_totals AS SELECT 1 AS day_number, 9.50::numeric(6,2) AS total',
        'CREATE UNIQUE INDEX daily_totals_day ON daily_totals(day_number)',
      ]));
    });

    test('has its columns and indexes', () => {
      expect(table.definition).toMatchObject({
        kind: 'materializedView',
        columns: [{ typeName: 'integer' }, { typeName: 'numeric(6,2)' }],
        indexes: [{ name: 'daily_totals_day', isUnique: true }],
      });
    });

    test('returns its rows', async () => {
      expect(await table.readTexts()).toEqual([['1', '9.50']]);
    });
  });

  test('an index has its expression and predicate, and not its included columns', async () => {
    const { table } = await createTestTable('postgresql', 'members', [
      'CREATE TABLE members(id int PRIMARY KEY, email text, team int, active bool)',
      'CREATE UNIQUE INDEX members_email ON members(team, lower(email)) INCLUDE (id) WITH (fillfactor=80) WHERE active',
    ]);

    expect(table.definition.indexes[1]).toMatchObject({
      name: 'members_email',
      isUnique: true,
      keys: [{ text: 'team' }, { text: 'lower(email)' }],
      predicate: 'active',
    });
  });

  describe('a role with only SELECT', () => {
    let goals: TestTable;

    beforeAll(async () => {
      const database = await createTestDatabase('postgresql');
      const username = `analyst_${database.database}`;
      registerCleanup(() => database.runSql(`DROP OWNED BY ${username}`, `DROP ROLE ${username}`));
      await database.runSql(
        `CREATE ROLE ${username} LOGIN PASSWORD '${database.password}'`,
        'CREATE SCHEMA payroll CREATE TABLE salaries(id int)',
        'CREATE SCHEMA reports CREATE TABLE teams(id int PRIMARY KEY)',
        'CREATE TABLE reports.goals(id int PRIMARY KEY, team_id int REFERENCES reports.teams)',
        `GRANT USAGE ON SCHEMA reports TO ${username}`,
        `GRANT SELECT ON ALL TABLES IN SCHEMA reports TO ${username}`,
      );
      goals = await TestTable.open(await openTestSession(database, { username }), 'goals');
    });

    test('sees the keys of its tables', () => {
      expect(goals.catalog).toMatchObject({
        schemaName: 'reports',
        tables: [{ name: 'goals', primaryKey: ['id'] }, { name: 'teams' }],
        foreignKeys: [{ columnNames: ['team_id'], referencedTable: { name: 'teams' }, referencedColumnNames: ['id'] }],
      });
    });

    test('reads their rows', async () => {
      expect(await goals.readTexts()).toEqual([]);
    });
  });

  test('a foreign key from another schema is listed as incoming', async () => {
    const { table } = await createTestTable('postgresql', 'teams', [
      'CREATE TABLE teams(id int PRIMARY KEY)',
      'CREATE SCHEMA audit CREATE TABLE entries(team_id int REFERENCES public.teams)',
    ]);

    expect(listIncomingForeignKeys(table.catalog, table.definition)).toMatchObject([
      { table: { schemaName: 'audit', name: 'entries' } },
    ]);
  });

  test('types and constant defaults are read in their short form', async () => {
    const { table } = await createTestTable('postgresql', 'visits', [
      "CREATE TABLE visits(state varchar(9) DEFAULT 'it''s::new', seen_at timestamptz(3) DEFAULT now(), slots time[])",
    ]);

    expect(table.definition.columns).toMatchObject([
      { typeName: 'varchar(9)', defaultExpression: "'it''s::new'" },
      { typeName: 'timestamptz(3)', defaultExpression: 'now()' },
      { typeName: 'time[]', defaultExpression: null },
    ]);
  });

  test('a domain has the constraints of its base type', async () => {
    const { table } = await createTestTable('postgresql', 'fees', [
      'CREATE DOMAIN amount AS numeric(6,2); CREATE DOMAIN fee AS amount NOT NULL',
      'CREATE TABLE fees(total fee)',
    ]);

    expect(table.definition.columns).toMatchObject([
      { typeName: 'fee', category: 'decimal', scale: 2, isNullable: false },
    ]);
  });

  test('more columns than the result cap are all loaded', async () => {
    const selectList = Array.from({ length: 1500 }, (_, index) => `1 AS c${index}`).join();
    const views = Array.from({ length: 7 }, (_, index) => `CREATE VIEW wide_${index} AS SELECT ${selectList}`);

    const { table } = await createTestTable('postgresql', 'wide_0', views);

    expect(table.catalog.tables.flatMap(({ columns }) => columns).length).toBe(10_500);
  });
});

describe.each(['mysql', 'mariadb'] as const)('%s', (engine) => {
  const DRAFTS = [
    `CREATE TABLE drafts(id INT PRIMARY KEY, note VARCHAR(9), state VARCHAR(9) DEFAULT 'it''s', word VARCHAR(9) DEFAULT 'NULL',
      suffix VARCHAR(9) DEFAULT '', created_at TIMESTAMP DEFAULT CURRENT_TIMESTAMP)`,
  ];

  test('a default of NULL differs from the text NULL', async () => {
    const { table } = await createTestTable(engine, 'drafts', DRAFTS);

    const defaults = table.definition.columns.map((column) => column.defaultExpression);

    expect(defaults).toEqual([null, null, "'it''s'", "'NULL'", "''", expect.stringMatching(/^current_timestamp/i)]);
  });

  test('a new row gets each default from the server', async () => {
    const { table } = await createTestTable(engine, 'drafts', DRAFTS);

    table.addRow({ id: '1' });
    await table.commitEdits();

    expect(await table.readTexts()).toEqual([['1', null, "it's", 'NULL', '', expect.stringMatching(/^2\d{3}-/)]]);
  });

  test('enum values are unescaped', async () => {
    const { table } = await createTestTable(engine, 'sizes', [
      "CREATE TABLE sizes(size ENUM('a,b', 'it''s', 'c\\\\d', ''))",
    ]);

    expect(getColumn(table.definition, 'size').enumValues).toEqual(['a,b', "it's", 'c\\d', '']);
  });

  test('a JSON column is edited as JSON', async () => {
    const { table } = await createTestTable(engine, 'documents', ['CREATE TABLE documents(body JSON)']);

    expect(getColumn(table.definition, 'body').category).toBe('json');
  });
});

test('mysql reads the expression of a functional index', async () => {
  const { table } = await createTestTable('mysql', 'members', [
    'CREATE TABLE members(email VARCHAR(40), INDEX members_email((lower(email))))',
  ]);

  expect(table.definition.indexes).toMatchObject([{ keys: [{ text: 'lower(`email`)' }] }]);
});

describe('sqlite', () => {
  test('an index has its expression and predicate', async () => {
    const { table } = await createTestTable('sqlite', 'members', [
      'CREATE TABLE members(email TEXT, team INT)',
      `CREATE INDEX "by (email)" ON members(team, replace(email, ',', ')') DESC) WHERE team IN (1, 2)`,
    ]);

    expect(table.definition.indexes).toMatchObject([
      {
        keys: [{ text: 'team' }, { text: "replace(email, ',', ')')", isDescending: true }],
        predicate: 'team IN (1, 2)',
      },
    ]);
  });

  test('a REFERENCES clause without columns refers to the primary key', async () => {
    const { table } = await createTestTable('sqlite', 'teams', [
      'CREATE TABLE teams(id INTEGER PRIMARY KEY)',
      'CREATE TABLE goals(team_id REFERENCES TEAMS)',
    ]);

    expect(table.catalog.foreignKeys).toMatchObject([
      { referencedTable: { name: 'teams' }, referencedColumnNames: ['id'] },
    ]);
  });

  test('a view of a dropped table is listed and explains itself when opened', async () => {
    const { table } = await createTestTable('sqlite', 'broken', ['CREATE VIEW broken AS SELECT * FROM dropped']);

    await expect(table.readPage()).rejects.toThrow('no such table');
  });

  test('a large table is estimated and a small one is counted', async () => {
    const { table } = await createTestTable('sqlite', 'small', [
      'CREATE TABLE small AS SELECT 1 AS id',
      'CREATE TABLE large AS WITH RECURSIVE n(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM n LIMIT 150000) SELECT * FROM n',
    ]);

    expect(table.catalog.tables).toMatchObject([
      { estimatedRowCount: 150_000, isRowCountExact: false },
      { estimatedRowCount: 1, isRowCountExact: true },
    ]);
  });
});
