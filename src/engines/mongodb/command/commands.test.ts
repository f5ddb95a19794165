import fc from 'fast-check';
import { findCommandRisk } from './findCommandRisk';
import { getCommandCompletions } from './getCommandCompletions';
import { isReadOnlyCommandText } from './isReadOnlyCommand';
import { maskCommandPasswords } from './maskCommandPasswords';
import { parseCommand } from './parseCommand';

test.each(['db.users.find()', '[{"ping":1}]', '{}', '"ping"', '{"ping":1}{"ping":1}'])(
  '%s is not a command',
  (text) => {
    expect(() => parseCommand(text)).toThrow(expect.objectContaining({ code: 'mongodbCommandInvalid' }));
  },
);

test.each([
  ['{"find":"a","filter":{"drop":"$out"}}', true],
  ['{"find":"a","1":1}', true],
  ['{"explain":{"find":"a"}}', true],
  ['{"drop":"a","find":"a"}', false],
  ['{"findAndModify":"a"}', false],
  ['{"unknownCommand":1}', false],
  ['{"explain":{"delete":"a"}}', false],
  ['{"aggregate":"a","pipeline":[{"$facet":{"x":[{"$merge":"b"}]}}]}', false],
  ['{"aggregate":"a","pipeline":[],"pipeline":[{"$out":"b"}]}', false],
])('%s is a read: %s', (text, isRead) => {
  expect(isReadOnlyCommandText(text)).toBe(isRead);
});

test.each([
  ['{"dropDatabase":1}', 'drop'],
  ['{"delete":"a","deletes":[{"q":{},"limit":0}]}', 'deleteAll'],
  ['{"delete":"a","deletes":[{"q":{"b":1},"limit":0}]}', null],
  ['{"update":"a","updates":[{"q":{},"u":{},"multi":true}]}', 'updateAll'],
  ['{"bulkWrite":1,"ops":[{"delete":0,"filter":{},"multi":true}]}', 'overwrite'],
  ['{"aggregate":"a","pipeline":[{"$out":"b"}]}', 'overwrite'],
  ['{"renameCollection":"d.a","to":"d.b","dropTarget":true}', 'overwrite'],
  ['{"renameCollection":"d.a","to":"d.b"}', null],
  ['{"shutdown":1}', 'interrupt'],
])('%s has the risk %s', (text, expectedRisk) => {
  expect(findCommandRisk(parseCommand(text))).toBe(expectedRisk);
});

test.each([
  ['{"createUser":"a","pwd":"s\\"e,c","roles":[]}', '{"createUser":"a","pwd":"********","roles":[]}'],
  ['{"updateUser":"a","pwd": "never closed', '{"updateUser":"a","pwd": "********"'],
  ["db.createUser({user: 'a', pwd: 'secret'})", `db.createUser({user: 'a', pwd: "********"})`],
  ["db.auth('a', 'secret')", `db.auth('a', "********")`],
  ['{"saslStart":1,"payload":"AGEAcw=="}', '{"saslStart":1,"payload":"********"}'],
  ['mongodb://a:p@ss@localhost/b', 'mongodb://a:********@localhost/b'],
  ['{"find":"a","projection":{"password":0}}', '{"find":"a","projection":{"password":0}}'],
])('%s is masked as %s', (text, expectedText) => {
  expect(maskCommandPasswords(text)).toBe(expectedText);
});

test.each([
  ['{fi|}', '{"find": }'],
  ['{"find": "or|"}', '{"find": "orders"}'],
  ['{"find": "orders", "fil|": {}}', '{"find": "orders", "filter": {}}'],
  ['{"find": "orders", "filter": {to|}}', '{"find": "orders", "filter": {"total": }}'],
  ['{"pipeline": [{$ma|', '{"pipeline": [{"$match": '],
  ['{"filter": {"a": "to|"}}', undefined],
  ['{"filter": {"a": [1, to|]}}', undefined],
])('%s completes to %s', (markedText, expectedText) => {
  const text = markedText.replace('|', '');
  const names = { collectionNames: ['orders'], fieldPaths: ['total'] };

  const { start, end, items } = getCommandCompletions(text, markedText.indexOf('|'), names);

  expect(items[0] && text.slice(0, start) + items[0].insertText + text.slice(end)).toBe(expectedText);
});

test('any password is masked', () => {
  const property = fc.property(fc.string({ unit: 'binary-ascii' }), (prefix) => {
    expect(maskCommandPasswords(JSON.stringify({ createUser: 'ann', pwd: `${prefix}hunter2` }))).not.toContain(
      'hunter2',
    );
  });

  fc.assert(property, { seed: 1 });
});
