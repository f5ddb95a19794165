import { areCellsEqual } from '../../../encoding/cells';
import { ValueChangedError } from '../edit/ValueChangedError';
import { writeIfUnchanged } from '../edit/writeIfUnchanged';
import { formatName } from '../redisStrings';
import { findNumber, readNumber, readPairs, readString, type Reply } from '../replies';
import type { Collection, Entry } from './Collection';
import { assertMemberExists, assertMemberIsNew } from './memberChecks';
import { buildScanCommand, readScanPage } from './memberPages';

const buildAddCommand: Collection['buildAddCommand'] = (key, { label, value }) => ['HSET', key, label, value];

function assertUnchanged(valueReply: Reply, original: Entry): void {
  assertMemberExists(valueReply !== null);
  const value = readString(valueReply);
  if (!areCellsEqual(value, original.value)) throw new ValueChangedError({ label: original.label, value });
}

export const hashCollection: Collection = {
  isSearchable: true,
  columnNames: ['field', 'value'],
  getRows: ({ label, value }) => [[label, value]],
  buildPageCommand: (request) => buildScanCommand('HSCAN', request),
  readPage: (reply) =>
    readScanPage(reply, (elements) =>
      readPairs(elements).map(([label, value]) => ({ id: formatName(label), label, value })),
    ),
  buildAddCommand,

  addMember: (target, entry) =>
    writeIfUnchanged(target, {
      expectedType: 'hash',
      reads: [['HEXISTS', target.key, entry.label]],
      buildCommands([existsReply]) {
        assertMemberIsNew(readNumber(existsReply) === 0);
        return [buildAddCommand(target.key, entry)];
      },
    }),

  updateMember(target, original, edited) {
    const { key } = target;
    return writeIfUnchanged(target, {
      expectedType: 'hash',
      reads: [
        ['HGET', key, original.label],
        ['HEXISTS', key, edited.label],
        ['HPEXPIRETIME', key, 'FIELDS', '1', original.label],
      ],
      buildCommands([valueReply, existsReply, expiryReply]) {
        assertUnchanged(valueReply, original);
        const commands = [buildAddCommand(key, edited)];
        if (!areCellsEqual(original.label, edited.label)) {
          assertMemberIsNew(readNumber(existsReply) === 0);
          commands.push(['HDEL', key, original.label]);
        }
        // HSET clears the TTL that a field can have since Redis 7.4. An older server answers with an error.
        const expiresAt = Array.isArray(expiryReply) ? findNumber(expiryReply[0]) : null;
        if (expiresAt !== null && expiresAt > 0) {
          commands.push(['HPEXPIREAT', key, String(expiresAt), 'FIELDS', '1', edited.label]);
        }
        return commands;
      },
    });
  },

  deleteMember: (target, original) =>
    writeIfUnchanged(target, {
      expectedType: 'hash',
      reads: [['HGET', target.key, original.label]],
      buildCommands([valueReply]) {
        assertUnchanged(valueReply, original);
        return [['HDEL', target.key, original.label]];
      },
    }),
};
