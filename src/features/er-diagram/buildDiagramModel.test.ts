import { createSqliteCatalog } from '../../../test/setup/schema/createSqliteCatalog';
import { buildDiagramModel, getEntityId, selectNeighborhood } from './buildDiagramModel';

const TEAMS_SQL = 'CREATE TABLE teams (id integer PRIMARY KEY)';

async function buildModel(...statements: string[]) {
  return buildDiagramModel(await createSqliteCatalog(TEAMS_SQL, ...statements));
}

test.each([
  ['NOT NULL', { parent: { cardinality: 'one' }, child: { cardinality: 'many' } }],
  ['NULL', { parent: { cardinality: 'zeroOrOne' }, child: { cardinality: 'many' } }],
  ['NOT NULL UNIQUE', { parent: { cardinality: 'one' }, child: { cardinality: 'zeroOrOne' } }],
  ['PRIMARY KEY', { parent: { cardinality: 'one' }, child: { cardinality: 'zeroOrOne' } }],
])('a foreign key column that is %s has the matching cardinality', async (constraint, expected) => {
  const model = await buildModel(`CREATE TABLE goals (team_id integer ${constraint} REFERENCES teams)`);

  expect(model.relationships).toMatchObject([expected]);
});

test('a partial unique index does not make a relationship one-to-one', async () => {
  const model = await buildModel(
    'CREATE TABLE goals (team_id integer REFERENCES teams, is_open boolean)',
    'CREATE UNIQUE INDEX open_goal ON goals (team_id) WHERE is_open',
  );

  expect(model.relationships).toMatchObject([{ child: { cardinality: 'many' } }]);
});

test('views are left out', async () => {
  const model = await buildModel('CREATE VIEW team_ids AS SELECT id FROM teams');

  expect(model.entities).toMatchObject([{ title: 'teams' }]);
});

test('a wide table keeps its key columns and counts the hidden ones', async () => {
  const columns = Array.from({ length: 20 }, (_, index) => `value_${index} text`);
  const model = await buildModel(`CREATE TABLE goals (${columns.join()}, team_id integer REFERENCES teams)`);

  expect(model.entities[0]).toMatchObject({
    columns: expect.arrayContaining([{ name: 'team_id', typeName: 'integer', key: 'foreign' }]),
    hiddenColumnCount: 8,
  });
});

test('a referenced table outside the catalog gets a box with the referenced column', async () => {
  const model = await buildModel('CREATE TABLE goals (season_id integer REFERENCES seasons (id))');

  expect(model.entities.at(-1)).toMatchObject({ title: 'main.seasons', columns: [{ name: 'id' }] });
});

test('a neighborhood has the tables that are one foreign key away in either direction', async () => {
  const model = await buildModel(
    'CREATE TABLE goals (id integer PRIMARY KEY, team_id integer REFERENCES teams)',
    'CREATE TABLE notes (goal_id integer REFERENCES goals)',
    'CREATE TABLE players (team_id integer REFERENCES teams)',
  );

  const { entities } = selectNeighborhood(model, getEntityId({ schemaName: 'main', name: 'goals' }));

  expect(entities.map((entity) => entity.title)).toEqual(['goals', 'notes', 'teams']);
});
