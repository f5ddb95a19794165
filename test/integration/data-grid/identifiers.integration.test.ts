import { getExportLayout } from '../../../src/features/export/ExportSource';
import { formatRows } from '../../../src/formats/export/exportFormats';
import { createTestTable } from '../../setup/data-grid/createTestTable';
import { createFilter } from '../../setup/data-grid/TestTable';

describe('a postgresql table with quotes, spaces, capitals and keywords in its names', () => {
  function createLineItems() {
    return createTestTable('postgresql', 'Line"Items', [
      'CREATE SCHEMA "Sales Data"',
      'CREATE TABLE "Sales Data"."Line""Items"("Id" int PRIMARY KEY, "order" text)',
      `INSERT INTO "Sales Data"."Line""Items" VALUES (1,'a'),(2,'b')`,
    ]);
  }

  test('is sorted', async () => {
    const { table } = await createLineItems();

    expect(await table.readIdPages({ sort: { columnName: 'order', direction: 'desc' } })).toEqual([[2, 1]]);
  });

  test('is filtered', async () => {
    const { table } = await createLineItems();

    expect(await table.readIdPages({ filter: createFilter('Id', '=', '2') })).toEqual([[2]]);
  });

  test('is edited', async () => {
    const { table } = await createLineItems();

    await table.editCell(1, 'order', 'c');
    await table.commitEdits();

    expect(await table.readRow(1)).toEqual(['2', 'c']);
  });

  test('is exported with quoted names', async () => {
    const { table } = await createLineItems();
    const { name, columns } = table.definition;
    const { rows } = await table.readPage();

    const sql = formatRows('sql', getExportLayout(name, { columns, rows }, table.scope.dialect), rows);

    expect(sql).toContain('"Line""Items" ("Id", "order")');
  });
});

describe('a sqlite table with an apostrophe, a keyword and Japanese in its names', () => {
  function createGroups() {
    return createTestTable('sqlite', "user's-group", [
      `CREATE TABLE "user's-group"("index" INTEGER PRIMARY KEY, "名前" TEXT)`,
      `CREATE INDEX "by-name" ON "user's-group"("名前")`,
      `INSERT INTO "user's-group" VALUES (1,'a')`,
    ]);
  }

  test('has its columns and index', async () => {
    const { table } = await createGroups();

    expect(table.definition).toMatchObject({
      columns: [{ name: 'index' }, { name: '名前' }],
      indexes: [{ name: 'by-name', isUnique: false, keys: [{ text: '名前' }] }],
    });
  });

  test('takes a new row', async () => {
    const { table } = await createGroups();

    table.addRow({ index: '2', 名前: 'b' });
    await table.commitEdits();

    expect(await table.readTexts()).toEqual([
      ['1', 'a'],
      ['2', 'b'],
    ]);
  });
});
