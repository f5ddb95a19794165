import type { QueryOutcome } from '../../../../modules/database-driver/src';
import { SQL_ENGINES } from '../../../servers/engines';
import type { TestConnection } from './openTestConnection';
import { buildInsert, buildRowsQuery, openItemsDatabase } from './sqlFixtures';

const ENDLESS_QUERY = buildRowsQuery(10);

describe.each(SQL_ENGINES)('%s', (engine) => {
  test('rowLimit stops an endless result', async () => {
    const { query } = await openItemsDatabase(engine);

    const { results } = await query([ENDLESS_QUERY], { rowLimit: 2 });

    expect(results).toMatchObject([{ rows: [['0123456789'], ['0123456789']], isTruncated: true }]);
  });

  test.each([{ rowLimit: 10 }, { byteLimit: 100 }])('a result that exactly meets %j is complete', async (limits) => {
    const { query } = await openItemsDatabase(engine);

    const { results } = await query([buildRowsQuery(1)], limits);

    expect(results).toMatchObject([{ rows: { length: 10 }, isTruncated: false }]);
  });

  test('byteLimit counts the rows of the whole batch', async () => {
    const { query } = await openItemsDatabase(engine);

    const { results } = await query([buildRowsQuery(1), buildRowsQuery(1)], { byteLimit: 135 });

    expect(results).toMatchObject([
      { rows: { length: 10 }, isTruncated: false },
      { rows: { length: 3 }, isTruncated: true },
    ]);
  });

  test.each([{ rowLimit: 1 }, { byteLimit: 10 }])(
    '%j leaves the transaction and later statements intact',
    async (limits) => {
      const { query, getCommittedNames } = await openItemsDatabase(engine);
      const largeQuery = `${buildRowsQuery(5)} LIMIT 50000`;

      await query(['BEGIN', buildInsert('a'), largeQuery, buildInsert('b'), largeQuery], limits);
      await query(['COMMIT']);

      expect(await getCommittedNames()).toEqual(['a', 'b']);
    },
  );

  test('rowLimit does not limit the rows that a statement writes', async () => {
    const { query, getCommittedNames } = await openItemsDatabase(engine);

    await query([`INSERT INTO items ${buildRowsQuery(1, 'digit')}`], { rowLimit: 1 });

    expect(await getCommittedNames()).toHaveLength(10);
  });

  test('rowLimit does not apply to the next request', async () => {
    const { query, queryRows } = await openItemsDatabase(engine);

    await query([buildRowsQuery(1)], { rowLimit: 1 });

    expect(await queryRows(buildRowsQuery(1))).toHaveLength(10);
  });

  test('streams a large result in bounded chunks', async () => {
    const { query } = await openItemsDatabase(engine);
    const chunkRowCounts: number[] = [];

    await query([buildRowsQuery(5)], { onRows: (chunk) => void chunkRowCounts.push(chunk.rows.length) });

    expect(chunkRowCounts.reduce((sum, count) => sum + count)).toBe(100_000);
    expect(Math.max(...chunkRowCounts)).toBeLessThan(20_000);
  });

  describe('cancelling an endless stream', () => {
    let connection: TestConnection;
    let outcome: QueryOutcome;

    beforeAll(async () => {
      connection = await openItemsDatabase(engine);
      const controller = new AbortController();
      outcome = await connection.query([ENDLESS_QUERY], {
        signal: controller.signal,
        onRows: () => controller.abort(),
      });
    });

    test('reports a statement error', () => {
      expect(outcome).toMatchObject({ results: [], errors: [{ code: 'cancelled' }] });
    });

    test('leaves the connection usable', async () => {
      expect(await connection.queryRows("SELECT 'next'")).toEqual([['next']]);
    });
  });

  test('a consumer that fails stops an endless stream', async () => {
    const { query } = await openItemsDatabase(engine);

    const outcome = query([ENDLESS_QUERY], { onRows: () => Promise.reject(new Error('disk full')) });

    await expect(outcome).rejects.toThrow('disk full');
  });
});

describe.each(['postgresql', 'mariadb', 'sqlite'] as const)('%s', (engine) => {
  test('a capped INSERT … RETURNING writes every row', async () => {
    const { query, getCommittedNames } = await openItemsDatabase(engine);

    const { results } = await query(["INSERT INTO items VALUES ('a'), ('b'), ('c') RETURNING name"], { rowLimit: 1 });

    expect(results).toMatchObject([{ rows: [['a']], isTruncated: true }]);
    expect(await getCommittedNames()).toEqual(['a', 'b', 'c']);
  });
});
