import { SQL_SERVER_ENGINES } from '../servers/engines';
import { setUpTransfer } from '../setup/transfer/setUpTransfer';

test.each(SQL_SERVER_ENGINES)(
  'on %s, a 3-row CSV with one bad date reports 1 failed and leaves the table unchanged',
  async (engine) => {
    const { importCsv, runSql } = await setUpTransfer(
      engine,
      'CREATE TABLE visits(id INT PRIMARY KEY, day DATE)',
      "INSERT INTO visits VALUES (9, '2023-09-09')",
    );

    const report = await importCsv('visits', 'id,day\n1,2024-01-05\n2,2024-02-30\n3,2024-03-01\n');

    expect(report).toMatchObject({ outcome: 'rolledBack', insertedRowCount: 0, failedRowCount: 1, error: null });
    expect(await runSql('SELECT * FROM visits')).toEqual([['9', '2023-09-09']]);
  },
);
