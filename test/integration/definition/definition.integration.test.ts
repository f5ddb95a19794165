import { getSqlDialect, type SqlEngine } from '../../../src/engines/getSqlDialect';
import type { Table } from '../../../src/engines/sql/catalog/Catalog';
import { findTable } from '../../../src/engines/sql/catalog/catalogLookup';
import { splitScript } from '../../../src/engines/sql/syntax/splitScript';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SQL_ENGINES } from '../../servers/engines';
import { openTestSession } from '../../setup/sessions/openTestSession';

const TRIGGER_FUNCTION_SQL =
  'CREATE FUNCTION keep_row() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RETURN NEW; END $$';

/** The session is read-only, so every test also shows that the read-only check accepts the statements. */
async function openDatabase(engine: SqlEngine, ...statements: string[]) {
  const database = await createTestDatabase(engine);
  await database.runSql(...statements);
  const { session } = await openTestSession(database, { isReadOnly: true });
  const dialect = getSqlDialect(engine);

  async function loadTable(name: string): Promise<Table> {
    return findTable(await dialect.loadCatalog(session.browse, null), name)!;
  }

  return {
    database,
    loadTable,
    loadDdl: (table: Table) => dialect.definition.loadDdl(session.browse, table),
    loadTriggers: (table: Table) => dialect.definition.loadTriggers(session.browse, table),
    runScript: (script: string) =>
      database.runSql(...splitScript(script, dialect.syntax).statements.map(({ sql }) => sql)),
  };
}

describe.each(SQL_ENGINES)('%s', (engine) => {
  const { quoteIdentifier } = getSqlDialect(engine);
  const tableName = 'user\'s "Line`Items';
  const quotedName = quoteIdentifier(tableName);
  const tableStatements = [
    'CREATE TABLE teams (id int PRIMARY KEY)',
    `CREATE TABLE ${quotedName} (${quoteIdentifier('index')} int PRIMARY KEY, 名前 varchar(9) NOT NULL DEFAULT 'it''s',
      team_id int, FOREIGN KEY (team_id) REFERENCES teams (id) ON DELETE CASCADE)`,
    `CREATE INDEX ${quoteIdentifier('by-name')} ON ${quotedName} (名前)`,
  ];
  const triggerHeading = `CREATE TRIGGER ${quoteIdentifier('on change')} BEFORE UPDATE ON ${quotedName} FOR EACH ROW`;
  const triggerStatements = {
    postgresql: [TRIGGER_FUNCTION_SQL, `${triggerHeading} EXECUTE FUNCTION keep_row()`],
    mysql: [`${triggerHeading} SET @keep_row = 1`],
    mariadb: [`${triggerHeading} SET @keep_row = 1`],
    sqlite: [`${triggerHeading} BEGIN SELECT 'keep_row'; END`],
  }[engine];

  test('the DDL of a table recreates its columns, key and indexes', async () => {
    const { loadTable, loadDdl, runScript } = await openDatabase(engine, ...tableStatements);
    const table = await loadTable(tableName);

    await runScript(`DROP TABLE ${quotedName}; ${await loadDdl(table)}`);

    const { columns, primaryKey, indexes } = table;
    expect(await loadTable(tableName)).toMatchObject({ columns, primaryKey, indexes });
  });

  test('the DDL of a view recreates it', async () => {
    const { database, loadTable, loadDdl, runScript } = await openDatabase(
      engine,
      'CREATE VIEW answer AS SELECT 42 AS value',
    );

    await runScript(`DROP VIEW answer; ${await loadDdl(await loadTable('answer'))}`);

    expect(await database.runSql('SELECT value FROM answer')).toEqual([['42']]);
  });

  test('a trigger is listed with its event and its statement', async () => {
    const { loadTable, loadTriggers } = await openDatabase(engine, ...tableStatements, ...triggerStatements);

    expect(await loadTriggers(await loadTable(tableName))).toEqual([
      { name: 'on change', event: 'BEFORE UPDATE', isEnabled: true, sql: expect.stringContaining('keep_row') },
    ]);
  });

  test('the DDL of a table that was dropped is an error', async () => {
    const { database, loadTable, loadDdl } = await openDatabase(engine, 'CREATE TABLE notes (id int)');
    const table = await loadTable('notes');
    await database.runSql('DROP TABLE notes');

    await expect(loadDdl(table)).rejects.toThrow('notes');
  });
});

describe('PostgreSQL', () => {
  test.each([
    {
      name: 'identity, generated and collated columns with constraints',
      ddl: `CREATE UNLOGGED TABLE public.subject (
  id bigint GENERATED ALWAYS AS IDENTITY (START WITH 100 INCREMENT BY 5) NOT NULL,
  "order" text COLLATE pg_catalog."C" DEFAULT 'a'::text,
  doubled bigint GENERATED ALWAYS AS ((id * 2)) STORED,
  CONSTRAINT subject_pkey PRIMARY KEY (id),
  CONSTRAINT "Positive" CHECK (id > 0)
) WITH (fillfactor=80);`,
    },
    {
      name: 'a serial column',
      ddl: `CREATE SEQUENCE public.subject_id_seq AS integer;

CREATE TABLE public.subject (
  id integer DEFAULT nextval('subject_id_seq'::regclass) NOT NULL
);

ALTER SEQUENCE public.subject_id_seq OWNED BY public.subject.id;`,
    },
    {
      name: 'a partial index, a disabled trigger and comments',
      ddl: `CREATE TABLE public.subject (
  email text
);

CREATE UNIQUE INDEX subject_email ON public.subject USING btree (lower(email)) WHERE (email IS NOT NULL);

CREATE TRIGGER audit AFTER INSERT ON public.subject FOR EACH ROW EXECUTE FUNCTION keep_row();

ALTER TABLE public.subject DISABLE TRIGGER audit;

COMMENT ON TABLE public.subject IS 'it''s';

COMMENT ON COLUMN public.subject.email IS 'unique';`,
    },
    { name: 'a partitioned table', ddl: 'CREATE TABLE public.subject (\n  day date\n) PARTITION BY RANGE (day);' },
    {
      name: 'a partition',
      ddl: 'CREATE TABLE public.subject PARTITION OF public.metrics FOR VALUES FROM (1) TO (10);',
    },
    { name: 'an inheriting table', ddl: 'CREATE TABLE public.subject () INHERITS (public.base);' },
    {
      name: 'a foreign table',
      ddl: "CREATE FOREIGN TABLE public.subject (\n  id integer\n) SERVER remote OPTIONS (source 'a');",
    },
    { name: 'a materialized view', ddl: 'CREATE MATERIALIZED VIEW public.subject AS\n SELECT 1 AS day_number;' },
  ])('the DDL of $name is the script that created it', async ({ ddl }) => {
    const { loadTable, loadDdl } = await openDatabase(
      'postgresql',
      TRIGGER_FUNCTION_SQL,
      'CREATE TABLE base (id int CHECK (id > 0))',
      'CREATE TABLE metrics (id int PRIMARY KEY) PARTITION BY RANGE (id)',
      'CREATE TRIGGER audit AFTER INSERT ON metrics FOR EACH ROW EXECUTE FUNCTION keep_row()',
      'CREATE FOREIGN DATA WRAPPER inert; CREATE SERVER remote FOREIGN DATA WRAPPER inert',
      ddl,
    );

    expect(await loadDdl(await loadTable('subject'))).toBe(ddl);
  });
});
