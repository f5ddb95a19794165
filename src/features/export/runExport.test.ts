import { setUpTransfer } from '../../../test/setup/transfer/setUpTransfer';

const NUMBERS_FILE = { directory: 'cache', path: 'shared/exports/numbers.csv' } as const;
const CREATE_NUMBERS = `CREATE TABLE numbers AS
  WITH RECURSIVE series(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series WHERE n < 50000) SELECT n FROM series`;

describe('text with markup', () => {
  const sql = `SELECT count(*), 'a<b & c]]>' AS "2nd value", 'x'||char(1)||'y' AS marker`;

  test('XML keeps names in attributes and encodes a control character', async () => {
    const { exportResult } = await setUpTransfer('sqlite');

    expect((await exportResult(sql, 'xml')).match(/<field.*/g)).toEqual([
      '<field name="count(*)">1</field>',
      '<field name="2nd value">a&lt;b &amp; c]]&gt;</field>',
      '<field name="marker" encoding="base64">eAF5</field>',
    ]);
  });

  test('HTML escapes it', async () => {
    const { exportResult } = await setUpTransfer('sqlite');

    expect(await exportResult(sql, 'html')).toContain('<td>a&lt;b &amp; c]]&gt;</td>');
  });
});

test('Markdown keeps pipes and line breaks inside their cell', async () => {
  const { exportResult } = await setUpTransfer('sqlite');

  const text = await exportResult(`SELECT 'on|off' AS "mode|state", 'top'||char(10)||'bottom' AS body`, 'markdown');

  expect(text).toBe('| mode\\|state | body |\n| --- | --- |\n| on\\|off | top<br>bottom |\n');
});

describe('formulas', () => {
  const sql = `SELECT -5 AS a, '-7.5' AS b, '=1+1' AS c, ' @SUM(A1)' AS d`;

  test('CSV asks about the first one', async () => {
    const { exportResult } = await setUpTransfer('sqlite');

    await expect(exportResult(sql, 'csv', { formulaHandling: 'ask' })).rejects.toMatchObject({ cellText: '=1+1' });
  });

  test('JSON does not ask', async () => {
    const { exportResult } = await setUpTransfer('sqlite');

    expect(await exportResult(sql, 'json', { formulaHandling: 'ask' })).toContain('"c": "=1+1"');
  });

  test('protecting them changes no number', async () => {
    const { exportResult } = await setUpTransfer('sqlite');

    expect(await exportResult(sql, 'csv', { formulaHandling: 'protect' })).toBe(
      "a,b,c,d\r\n-5,-7.5,'=1+1,' @SUM(A1)\r\n",
    );
  });

  test('protecting them covers column names', async () => {
    const { exportResult } = await setUpTransfer('sqlite');

    expect(await exportResult('SELECT 1 AS "=A2"', 'csv', { formulaHandling: 'protect' })).toBe("'=A2\r\n1\r\n");
  });
});

test('a finished export leaves its file for the share sheet', async () => {
  const { exportTable, services } = await setUpTransfer('sqlite', CREATE_NUMBERS);

  await exportTable('numbers', 'csv');

  expect(await services.files.getSize(NUMBERS_FILE)).toBe(338_897);
});

test('a cancelled export leaves no file', async () => {
  const { exportTable, services } = await setUpTransfer('sqlite', CREATE_NUMBERS);
  const controller = new AbortController();

  const exporting = exportTable('numbers', 'csv', { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
  expect(services.files.listCacheFileNames()).toEqual([]);
});

test('an export onto a full disk leaves no file', async () => {
  const { exportTable, services } = await setUpTransfer('sqlite', CREATE_NUMBERS);
  services.files.setFreeByteCount(100_000);

  await expect(exportTable('numbers', 'csv')).rejects.toMatchObject({ code: 'fileAccessFailed' });
  expect(services.files.listCacheFileNames()).toEqual([]);
});
