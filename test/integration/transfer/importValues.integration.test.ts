import { SQL_ENGINES } from '../../servers/engines';
import { setUpTransfer } from '../../setup/transfer/setUpTransfer';

describe.each(SQL_ENGINES)('%s', (engine) => {
  let client: Awaited<ReturnType<typeof setUpTransfer>>;

  beforeAll(async () => {
    client = await setUpTransfer(engine);
  });

  async function importIntoColumn(typeName: string, field: string) {
    await client.runSql('DROP TABLE IF EXISTS samples', `CREATE TABLE samples(id INT, sample ${typeName})`);
    return client.importCsv('samples', `id;sample\n1;${field}`);
  }

  test('a byte-order mark and CRLF reach neither the headers nor the values', async () => {
    await client.runSql('CREATE TABLE cities(id INT PRIMARY KEY, name VARCHAR(20))');

    const report = await client.importCsv('cities', '\uFEFF"id",name\r\n1,Köln\r\n2,東京\r\n');

    expect(report).toMatchObject({ insertedRowCount: 2, failedRowCount: 0, error: null });
    expect(await client.runSql('SELECT name FROM cities ORDER BY id')).toEqual([['Köln'], ['東京']]);
  });

  test('backslashes, line breaks and quotes are stored as they are', async () => {
    await client.runSql('CREATE TABLE notes(id INT PRIMARY KEY, body TEXT)');

    await client.importCsv('notes', 'id,body\n1,"E:\\tmp\\"\n2,"first\nsecond, ""quoted"""\n3,last');

    expect(await client.runSql('SELECT body FROM notes ORDER BY id')).toEqual([
      ['E:\\tmp\\'],
      ['first\nsecond, "quoted"'],
      ['last'],
    ]);
  });

  test('NULL, the empty string, the text NULL, leading zeros and a large id stay distinct and exact', async () => {
    await client.runSql('CREATE TABLE parcels(id BIGINT PRIMARY KEY, postal_code TEXT, weight INT)');

    await client.importCsv('parcels', 'id,postal_code,weight\n1,,\n2,"",0\n9007199254740993,00420,7\n4,NULL,8\n');

    expect(await client.runSql('SELECT * FROM parcels ORDER BY id')).toEqual([
      ['1', null, null],
      ['2', '', '0'],
      ['4', 'NULL', '8'],
      ['9007199254740993', '00420', '7'],
    ]);
  });

  test.each([
    ['INT', ' 1 200 ', '1200'],
    ['INT', '12.0', '12'],
    ['INT', '""', null],
    ['DECIMAL(8,2)', '1.234,56 €', '1234.56'],
    ['DATE', '25.12.2024', '2024-12-25'],
    ['DATE', '12/25/2024 0:00', '2024-12-25'],
    ['TIMESTAMP NULL', 'Dec 25, 2024 1:05 PM', '2024-12-25 13:05:00'],
    ['TIME', '9:30', '09:30:00'],
    ['VARCHAR(9)', ' 007 ', ' 007 '],
  ])('a %s column stores "%s" as %j', async (typeName, field, expected) => {
    await importIntoColumn(typeName, field);

    expect(await client.runSql('SELECT sample FROM samples')).toEqual([[expected]]);
  });

  test('a BOOLEAN column stores Yes as true', async () => {
    await importIntoColumn('BOOLEAN', 'Yes');

    expect(await client.runSql('SELECT id FROM samples WHERE sample = TRUE')).toEqual([['1']]);
  });

  test.each([
    ['INT', '1.5', 'notInteger'],
    ['BIGINT', '9223372036854775808', 'outOfRange'],
    ['INT NOT NULL', '', 'required'],
    ['DECIMAL(4,2)', '0.125', 'tooManyFractionDigits'],
    ['DECIMAL(4,2)', '100', 'tooManyIntegerDigits'],
    ['DOUBLE PRECISION', '9007199254740993', 'floatNotExact'],
    ['VARCHAR(3)', 'abc ', 'tooLong'],
    ['BOOLEAN', 'maybe', 'notBoolean'],
    ['DATE', '0000-00-00', 'notDate'],
    ['DATE', '2024-01-05 10:30', 'timeNotStored'],
    ['DATE', '03/04/2024', 'otherNotation'],
  ])('a %s column refuses "%s" as %s', async (typeName, field, code) => {
    const { failures } = await importIntoColumn(typeName, field);

    expect(failures).toMatchObject([{ lineNumber: 2, columnName: 'sample', problem: { code } }]);
  });

  test('an ambiguous column is read as the user answered', async () => {
    await client.runSql('CREATE TABLE sales(sold_on DATE, quantity INT)');
    const choices = { 0: { dateNotationIndex: 0 }, 1: { numberNotationIndex: 0 } };

    await client.importCsv('sales', 'Sold on;Quantity\n03/04/2024;1,234', { choices });

    expect(await client.runSql('SELECT * FROM sales')).toEqual([['2024-04-03', '1234']]);
  });

  test('a new table gets the suggested names and holds the values', async () => {
    await client.importCsv('new "table`', 'Zip code;Total;Order;Paid on\n00420;1.234,56;7;25.12.2024');

    expect(await client.exportTable('new "table`', 'json')).toContain(
      '{"zip_code": "00420", "total": 1234.56, "order": 7, "paid_on": "2024-12-25"}',
    );
  });
});
