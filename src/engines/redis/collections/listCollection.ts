import { areCellsEqual } from '../../../encoding/cells';
import { runOnExistingKey } from '../edit/runOnExistingKey';
import { writeIfUnchanged, type WriteTarget } from '../edit/writeIfUnchanged';
import type { RedisCommand } from '../RedisExecutor';
import { readArray, readString } from '../replies';
import type { Collection, Entry } from './Collection';
import { assertMemberExists } from './memberChecks';
import { buildRangeCommand, createRangePage, getRangeStart } from './memberPages';

/** After a push or a pop the index holds another element, so a different value is never offered for overwriting. */
function writeElement(target: WriteTarget, original: Entry, commands: RedisCommand[]): Promise<void> {
  return writeIfUnchanged(target, {
    expectedType: 'list',
    reads: [['LINDEX', target.key, original.label]],
    buildCommands([valueReply]) {
      assertMemberExists(valueReply !== null && areCellsEqual(readString(valueReply), original.value));
      return commands;
    },
  });
}

export const listCollection: Collection = {
  isSearchable: false,
  columnNames: ['index', 'value'],
  getRows: ({ label, value }) => [[label, value]],
  buildPageCommand: (request) => buildRangeCommand('LRANGE', request),

  readPage(reply, request) {
    const members = readArray(reply).map((element, index) => {
      const label = String(getRangeStart(request) + index);
      return { id: label, label, value: readString(element) };
    });
    return createRangePage(members, request);
  },

  buildAddCommand: (key, { value }) => ['RPUSH', key, value],
  addMember: ({ connection, key }, { value }) => runOnExistingKey(connection, ['RPUSHX', key, value]),
  updateMember: (target, original, { value }) =>
    writeElement(target, original, [['LSET', target.key, original.label, value]]),

  deleteMember(target, original) {
    // Redis removes elements only by value, and a list can hold the same value twice.
    const uniqueValue = `deleted:${Date.now()}:${Math.random()}`;
    return writeElement(target, original, [
      ['LSET', target.key, original.label, uniqueValue],
      ['LREM', target.key, '1', uniqueValue],
    ]);
  },
};
