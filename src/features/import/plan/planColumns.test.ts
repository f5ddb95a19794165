import { openMemoryReader } from '../../../../test/setup/transfer/openMemoryReader';
import { getSqlDialect } from '../../../engines/getSqlDialect';
import type { CsvOptions } from '../../../formats/csv/CsvOptions';
import { summarizeCsv } from '../../../formats/csv/summarizeCsv';
import { applyColumnChoice } from './applyColumnChoice';
import { type ColumnChoices, countOpenQuestions } from './ColumnPlan';
import { planColumns } from './planColumns';

const OPTIONS: CsvOptions = {
  encoding: 'UTF-8',
  delimiter: ';',
  hasQuotedFields: true,
  titleRowCount: 0,
  hasHeader: true,
};

async function planNewTable(lines: string[], choices: ColumnChoices = {}) {
  const summary = await summarizeCsv(() => openMemoryReader(lines.join('\n')), OPTIONS);
  return planColumns(summary, null, getSqlDialect('mysql'), choices);
}

async function listAnswers(values: string[]) {
  const [plan] = await planNewTable(['value', ...values]);
  return plan?.questions.flatMap((question) => question.answers.flatMap((answer) => answer.readings));
}

test.each([
  [['1', ' -20 ', 'NULL', '１２'], 'integer'],
  [['1', '2,50'], 'decimal'],
  [['1,234', '1,234,567'], 'integer'],
  [['1.5', '2.5e-9'], 'float'],
  [['yes', 'FALSE'], 'boolean'],
  [['2024-01-05', '25.12.2024'], 'date'],
  [['2024-01-05', '2024-01-05 10:00'], 'timestamp'],
  [['9:30', '1:05 PM'], 'time'],
  [['12345', '00420'], 'text'],
  [['+4930123456'], 'text'],
  [['89014103211118510720'], 'text'],
  [['$5', '€5'], 'text'],
  [['1', 'one'], 'text'],
  [[''], 'text'],
])('the values %j suggest the type %s', async (values, expected) => {
  const [plan] = await planNewTable(['value', ...values]);

  expect(plan?.newType?.category).toBe(expected);
});

test.each([
  [['03/04/2024'], ['2024-04-03', '2024-03-04']],
  [['03/04/24'], ['2024-04-03', '2024-03-04', '2003-04-24']],
  [
    ['03/04/2024', '13/04/2024', '04/13/2024'],
    ['2024-04-03', '2024-03-04'],
  ],
  [
    ['7', '1,234'],
    ['1234', '1.234'],
  ],
  [['2024-01-05T01:00:00+02:00'], ['2024-01-05 01:00:00', '2024-01-04 23:00:00']],
])('the values %j ask for a choice among %j', async (values, expected) => {
  expect(await listAnswers(values)).toEqual(expected);
});

test.each([
  [['03/04/2024', '25/04/2024']],
  [['04/04/2024']],
  [['1,234', '12,5']],
  [['1.234', '0.125']],
  [['2024-01-05T01:00:00Z']],
])('the values %j have one meaning and ask nothing', async (values) => {
  expect(await listAnswers(values)).toEqual([]);
});

test('an ambiguous column that is imported as text asks nothing', async () => {
  expect(countOpenQuestions(await planNewTable(['value', '1,234'], { 0: { category: 'text' } }))).toBe(0);
});

test('new columns get unique lowercase names', async () => {
  const plans = await planNewTable(['SignedUp (UTC);Code;code;', 'a;b;c;d']);

  expect(plans.map((plan) => plan.columnName)).toEqual(['signed_up_utc', 'code', 'code_2', 'column_4']);
});

test('a trailing delimiter adds no column', async () => {
  expect(await planNewTable(['a;b;', '1;2;'])).toHaveLength(2);
});

test('choosing a column that is taken skips the file column that had it', async () => {
  const plans = await planNewTable(['a;b', '1;2']);

  expect(applyColumnChoice({}, plans, 1, { columnName: 'a' })).toEqual({
    0: { columnName: null },
    1: { columnName: 'a' },
  });
});
