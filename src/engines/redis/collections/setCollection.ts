import { areCellsEqual } from '../../../encoding/cells';
import { sendWrite } from '../edit/sendWrite';
import { writeIfUnchanged } from '../edit/writeIfUnchanged';
import { formatName } from '../redisStrings';
import { readNumber } from '../replies';
import type { Collection } from './Collection';
import { assertMemberExists, assertMemberIsNew } from './memberChecks';
import { buildScanCommand, readScanPage } from './memberPages';

const buildAddCommand: Collection['buildAddCommand'] = (key, { value }) => ['SADD', key, value];

export const setCollection: Collection = {
  isSearchable: true,
  columnNames: ['member'],
  getRows: ({ value }) => [[value]],
  buildPageCommand: (request) => buildScanCommand('SSCAN', request),
  readPage: (reply) =>
    readScanPage(reply, (elements) => elements.map((value) => ({ id: formatName(value), label: '', value }))),
  buildAddCommand,

  addMember: (target, entry) =>
    writeIfUnchanged(target, {
      expectedType: 'set',
      reads: [['SISMEMBER', target.key, entry.value]],
      buildCommands([existsReply]) {
        assertMemberIsNew(readNumber(existsReply) === 0);
        return [buildAddCommand(target.key, entry)];
      },
    }),

  updateMember: (target, original, edited) =>
    writeIfUnchanged(target, {
      expectedType: 'set',
      reads: [original, edited].map(({ value }) => ['SISMEMBER', target.key, value]),
      buildCommands([originalReply, editedReply]) {
        assertMemberExists(readNumber(originalReply) === 1);
        if (areCellsEqual(original.value, edited.value)) return [];
        assertMemberIsNew(readNumber(editedReply) === 0);
        // Removing an only member first would delete the key, and its TTL with it.
        return [buildAddCommand(target.key, edited), ['SREM', target.key, original.value]];
      },
    }),

  async deleteMember({ connection, key }, { value }) {
    const [reply] = await sendWrite(connection, [['SREM', key, value]]);
    assertMemberExists(readNumber(reply) === 1);
  },
};
