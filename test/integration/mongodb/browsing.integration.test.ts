import fc from 'fast-check';
import { Decimal128, Long, MaxKey, ObjectId, UUID } from 'mongodb';
import { estimateDocumentCounts } from '../../../src/engines/mongodb/catalog/estimateDocumentCounts';
import { type Collection, listCollections } from '../../../src/engines/mongodb/catalog/listCollections';
import { listIndexes } from '../../../src/engines/mongodb/catalog/listIndexes';
import { sampleFields } from '../../../src/engines/mongodb/catalog/sampleFields';
import { findNumber } from '../../../src/engines/mongodb/json/BsonType';
import type { JsonObject } from '../../../src/engines/mongodb/json/JsonValue';
import { countDocuments } from '../../../src/engines/mongodb/page/countDocuments';
import { fetchDocumentPage } from '../../../src/engines/mongodb/page/fetchDocumentPage';
import type { Filter, FilterOperator } from '../../../src/engines/sql/page/Filter';
import { createTestDatabase } from '../../servers/createTestDatabase';
import {
  createNumberedDocuments,
  FIRST_PAGE_REQUEST,
  openTestCollection,
  readAllPages,
  SAMPLES,
  type TestCollection,
} from '../../setup/mongodb/openTestCollection';

function listNumbers(documents: JsonObject[], fieldName = '_id'): (number | undefined)[] {
  return documents.map((document) => findNumber(document, fieldName));
}

function createFilter(operator: FilterOperator, value: string): Filter {
  return { combinator: 'AND', conditions: [{ columnName: 'nested.value', operator, value }] };
}

describe('paging', () => {
  test.each([
    ['asc', [0, 1, 2, 3, 4, 5, 6, 7, 8]],
    ['desc', [8, 7, 6, 5, 4, 3, 2, 1, 0]],
  ] as const)('in %s order crosses _id values of different types', async (direction, expectedRanks) => {
    const ids = [NaN, 1, 2.5, '$text', { part: 1 }, new ObjectId(), true, new Date(0), new MaxKey()];
    const { database } = await openTestCollection(ids.map((_id, rank) => ({ _id, rank })));

    const documents = await readAllPages(database, { pageSize: 1, sort: { columnName: '_id', direction } });

    expect(listNumbers(documents, 'rank')).toEqual(expectedRanks);
  });

  test('shows each document once when sort values are equal', async () => {
    const { database } = await openTestCollection(
      createNumberedDocuments(9).map(({ _id }) => ({ _id, group: _id % 2 })),
    );

    const documents = await readAllPages(database, { pageSize: 2, sort: { columnName: 'group', direction: 'asc' } });

    expect(listNumbers(documents)).toEqual([2, 4, 6, 8, 1, 3, 5, 7, 9]);
  });

  test('skips nothing after a document of an earlier page is deleted', async () => {
    const { database, admin } = await openTestCollection(createNumberedDocuments(4));
    const { nextCursor } = await fetchDocumentPage(database, SAMPLES, { ...FIRST_PAGE_REQUEST, pageSize: 2 });
    await admin.deleteOne({ _id: 1 });

    expect(listNumbers(await readAllPages(database, { cursor: nextCursor ?? undefined }))).toEqual([3, 4]);
  });

  test('orders a view that has no _id', async () => {
    const { database, login } = await openTestCollection(createNumberedDocuments(7));
    const pipeline = [{ $group: { _id: '$_id' } }, { $project: { _id: 0, rank: '$_id' } }];
    const view: Collection = { name: 'ranks', kind: 'view', hasUniqueId: false };
    await login.admin.createCollection(view.name, { viewOn: SAMPLES.name, pipeline });

    const sort = { columnName: 'absent', direction: 'desc' } as const;

    expect(listNumbers(await readAllPages(database, { pageSize: 2, sort }, view), 'rank')).toEqual([
      7, 6, 5, 4, 3, 2, 1,
    ]);
  });
});

describe('the filter builder', () => {
  const values = [
    'paid',
    42,
    '42',
    54.9,
    new Decimal128('54.90'),
    Long.fromString('9007199254740993'),
    Long.fromString('9007199254740992'),
    new Date('2027-01-08T00:00:00Z'),
    new ObjectId('677e4a1c9f1b2c0012ab34cd'),
    new UUID('0e3a6c52-6f0b-4d0e-9a55-0a3f1b2c3d4e'),
    false,
    null,
    '{"$ne": null}',
    'A.B (100%)',
  ];
  let samples: TestCollection;

  beforeAll(async () => {
    samples = await openTestCollection(values.map((value, _id) => ({ _id, nested: { value } })));
  });

  test.each<[FilterOperator, string, number[]]>([
    ['=', 'paid', [0]],
    ['=', '42', [1, 2]],
    ['=', '54.9', [3, 4]],
    ['=', '9007199254740993', [5]],
    ['=', '2027-01-08T09:00+09:00', [7]],
    ['=', '677E4A1C9F1B2C0012AB34CD', [8]],
    ['=', '0e3a6c52-6f0b-4d0e-9a55-0a3f1b2c3d4e', [9]],
    ['=', 'false', [10]],
    ['=', '{"$ne": null}', [12]],
    ['=', '1e9999', []],
    ['=', '.5', []],
    ['!=', '42', [0, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]],
    ['<', '54.9', [1, 2]],
    ['<=', '54.9', [1, 2, 3, 4]],
    ['IN', 'paid, false', [0, 10]],
    ['CONTAINS', 'a.', [13]],
    ['CONTAINS', '\0', []],
    ['LIKE', 'p_i%', [0]],
    ['LIKE', '%\\%)', [13]],
    ['IS NULL', '', [11]],
  ])('%s %j', async (operator, value, expectedIds) => {
    const documents = await readAllPages(samples.database, { filter: createFilter(operator, value) });

    expect(listNumbers(documents)).toEqual(expectedIds);
  });

  test('a count applies the conditions and the JSON filter together', async () => {
    const selection = { filter: createFilter('=', '42'), jsonFilter: '{"_id": {"$gt": 1}}', sort: null };

    expect(await countDocuments(samples.database, SAMPLES, selection)).toBe(1);
  });
});

test('any LIKE pattern matches the same texts as in PostgreSQL', async () => {
  const literals = ['a', 'A', '.', '*', '$', '[', '\n', '😀'];
  const texts = fc.sample(fc.string({ unit: fc.constantFrom(...literals, '%', '_', '\\'), maxLength: 3 }), {
    seed: 1,
    numRuns: 500,
  });
  const patterns = fc.string({
    unit: fc.constantFrom(...literals, '%', '_', '\\%', '\\_', '\\\\', '\\a'),
    maxLength: 3,
  });
  const { database } = await openTestCollection(texts.map((value, index) => ({ _id: index + 1, nested: { value } })));
  const postgresql = await createTestDatabase('postgresql');

  const property = fc.asyncProperty(patterns, async (pattern) => {
    const expectedRows = await postgresql.runSql(
      `SELECT id FROM json_array_elements_text('${JSON.stringify(texts)}') WITH ORDINALITY AS texts(value, id)
      WHERE value LIKE '${pattern}' ORDER BY id`,
    );

    const documents = await readAllPages(database, { filter: createFilter('LIKE', pattern) });

    expect(listNumbers(documents)).toEqual(expectedRows.flat().map(Number));
  });

  await fc.assert(property, { seed: 1 });
});

describe('the catalog', () => {
  let samples: TestCollection;

  beforeAll(async () => {
    samples = await openTestCollection([{ _id: 1, note: 'a' }, { _id: 2, note: 5 }, { _id: 3 }]);
    const { admin } = samples.login;
    await admin.collection('archive').insertOne({});
    await admin.createCollection('recent', { viewOn: SAMPLES.name, pipeline: [] });
    await admin.createCollection('metrics', { timeseries: { timeField: 'at' } });
    await admin.collection('metrics').insertMany([1, 2, 3].map((rank) => ({ at: new Date(rank), rank })));
    await samples.admin.createIndex(new Map().set('b', 1).set('2', -1), { name: 'compound' });
    await samples.admin.createIndex({ note: 'text' }, { name: 'search' });
  });

  test('tells collections, views and time series apart', async () => {
    const collections = (await listCollections(samples.database)).filter(({ name }) => !name.startsWith('system.'));

    expect(collections.map(({ name, kind }) => `${name} ${kind}`)).toEqual([
      'archive collection',
      'metrics timeseries',
      'recent view',
      'samples collection',
    ]);
  });

  test('a time series is paged in its natural order', async () => {
    const metrics: Collection = { name: 'metrics', kind: 'timeseries', hasUniqueId: false };

    expect(listNumbers(await readAllPages(samples.database, { pageSize: 2 }, metrics), 'rank')).toEqual([1, 2, 3]);
  });

  test('estimates the size of each collection', async () => {
    const counts = await estimateDocumentCounts(samples.database, await listCollections(samples.database));

    expect(Object.fromEntries(counts)).toEqual({ archive: 1, samples: 3 });
  });

  test('lists index keys in their order', async () => {
    const indexes = await listIndexes(samples.database, SAMPLES);

    expect(indexes.map(({ keys }) => keys)).toEqual([['_id'], ['b', '2 DESC'], ['note text']]);
  });

  test('samples the types and the frequency of a field', async () => {
    const { documentCount, fields } = await sampleFields(samples.database, SAMPLES);

    expect(documentCount).toBe(3);
    expect(fields[1]).toMatchObject({ path: 'note', documentCount: 2 });
    expect(fields[1]?.types).toContainEqual({ type: 'Int32', fraction: 0.5 });
  });
});
