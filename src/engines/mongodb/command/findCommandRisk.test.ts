import { findCommandRisk } from './findCommandRisk';
import { parseCommand } from './parseCommand';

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
