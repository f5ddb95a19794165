import { listCommandTemplates } from '../../../src/engines/mongodb/command/listCommandTemplates';
import { formatExactJson } from '../../../src/engines/mongodb/json/formatExactJson';
import {
  createNumberedDocuments,
  openTestCollection,
  type TestCollection,
} from '../../setup/mongodb/openTestCollection';
import { runCommandText } from '../../setup/mongodb/runCommandText';

test('digits and the order of integer-like keys survive a write and a read', async () => {
  const { scope } = await openTestCollection([]);
  await runCommandText(scope, '{"insert":"samples","documents":[{"_id":"a","b":9007199254740993,"2":true,"1":null}]}');

  const { output } = await runCommandText(scope, '{"find":"samples"}');

  expect(output?.documents.map(formatExactJson)).toEqual([
    '{"_id":"a","b":{"$numberLong":"9007199254740993"},"2":true,"1":null}',
  ]);
});

test('a reply with writeErrors is a failure', async () => {
  const { scope } = await openTestCollection([{ _id: 1 }]);

  const { failure } = await runCommandText(scope, '{"insert":"samples","documents":[{"_id":1}]}');

  expect(failure?.error).toMatchObject({ code: 'server', engineCode: '11000' });
});

test('a cursor ends at the result cap and is marked as truncated', async () => {
  const { scope } = await openTestCollection(createNumberedDocuments(10_001));

  const { output, rowCount } = await runCommandText(scope, '{"find":"samples"}');

  expect([rowCount, output?.isTruncated]).toEqual([10_000, true]);
});

test('a declined drop is not sent', async () => {
  const { scope, admin } = await openTestCollection([{ _id: 1 }]);

  await runCommandText(scope, '{"drop":"samples"}', { isRiskAccepted: false });

  expect(await admin.countDocuments()).toBe(1);
});

test('an admin-only command runs while another database is selected', async () => {
  const { scope } = await openTestCollection([]);

  const { output } = await runCommandText(scope, '{"listDatabases":1,"nameOnly":true}');

  expect(output?.documents[0]?.has('databases')).toBe(true);
});

test('every template runs, except the two that wait for an id', async () => {
  const { scope } = await openTestCollection([{ _id: 1 }]);
  const failedNames = [];

  for (const { commandName, text } of listCommandTemplates('samples')) {
    if ((await runCommandText(scope, text)).failure) failedNames.push(commandName);
  }

  expect(failedNames).toEqual(['update', 'delete']);
});

describe('a read-only profile', () => {
  let samples: TestCollection;

  beforeAll(async () => {
    samples = await openTestCollection([{ _id: 1 }], { isReadOnly: true });
  });

  function sendCommand(command: string): Promise<unknown> {
    return samples.scope.session.editor.runMongodbCommand({ database: samples.login.database, command });
  }

  test('refuses every command that the server lists as needing the primary', async () => {
    const { commands } = await samples.login.admin.command({ listCommands: 1 });
    const writeNames = Object.keys(commands).filter(
      (name) => !commands[name].secondaryOk && !commands[name].secondaryOverrideOk,
    );

    expect(writeNames).toEqual(expect.arrayContaining(['insert', 'update', 'delete', 'drop', 'createUser']));
    for (const name of writeNames) {
      await expect(sendCommand(`{"${name}":"samples"}`)).rejects.toMatchObject({ code: 'readOnlyProfile' });
    }
  });

  test.each([
    '{"aggregate":"samples","pipeline":[{"$out":"copy"}],"cursor":{}}',
    '{"aggregate":"samples","pipeline":[{"\\u0024merge":"copy"}],"cursor":{}}',
    '{"mapReduce":"samples","map":"function(){}","reduce":"function(){}","out":"copy"}',
  ])('refuses %s', async (command) => {
    await expect(sendCommand(command)).rejects.toMatchObject({ code: 'readOnlyProfile' });
  });

  test('runs an aggregation that only reads', async () => {
    const { rowCount } = await runCommandText(samples.scope, '{"aggregate":"samples","pipeline":[],"cursor":{}}');

    expect(rowCount).toBe(1);
  });
});
