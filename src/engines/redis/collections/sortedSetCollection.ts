import type { RedisString } from '../../../../modules/database-driver/src';
import { areCellsEqual } from '../../../encoding/cells';
import { ValueChangedError } from '../edit/ValueChangedError';
import { writeIfUnchanged } from '../edit/writeIfUnchanged';
import { formatName } from '../redisStrings';
import { readPairs, readReply, readText, type Reply } from '../replies';
import type { Collection, Entry, Member } from './Collection';
import { assertMemberExists, assertMemberIsNew } from './memberChecks';
import { buildRangeCommand, buildScanCommand, createRangePage, readScanPage } from './memberPages';

const buildAddCommand: Collection['buildAddCommand'] = (key, { label, value }) => ['ZADD', key, label, value];

function readMembers(reply: Reply): Member[] {
  return readPairs(reply).map(([value, label]) => ({ id: formatName(value), label, value }));
}

/** ZSCAN and ZSCORE can write the same score with different digits. */
function parseScore(score: RedisString): number {
  return Number(readText(score).replace('inf', 'Infinity'));
}

function assertUnchanged(scoreReply: Reply, original: Entry): void {
  assertMemberExists(scoreReply !== null);
  const label = readText(scoreReply);
  if (parseScore(label) !== parseScore(original.label)) throw new ValueChangedError({ label, value: original.value });
}

export const sortedSetCollection: Collection = {
  isSearchable: true,
  columnNames: ['member', 'score'],
  getRows: ({ label, value }) => [[value, label]],
  buildPageCommand: (request) =>
    request.pattern === null
      ? [...buildRangeCommand('ZRANGE', request), 'WITHSCORES']
      : buildScanCommand('ZSCAN', request),
  readPage: (reply, request) =>
    request.pattern === null ? createRangePage(readMembers(reply), request) : readScanPage(reply, readMembers),
  buildAddCommand,

  addMember: (target, entry) =>
    writeIfUnchanged(target, {
      expectedType: 'zset',
      reads: [['ZSCORE', target.key, entry.value]],
      buildCommands([scoreReply]) {
        assertMemberIsNew(readReply(scoreReply) === null);
        return [buildAddCommand(target.key, entry)];
      },
    }),

  updateMember: (target, original, edited) =>
    writeIfUnchanged(target, {
      expectedType: 'zset',
      reads: [original, edited].map(({ value }) => ['ZSCORE', target.key, value]),
      buildCommands([originalReply, editedReply]) {
        assertUnchanged(originalReply, original);
        const addCommand = buildAddCommand(target.key, edited);
        if (areCellsEqual(original.value, edited.value)) return [addCommand];
        assertMemberIsNew(readReply(editedReply) === null);
        return [addCommand, ['ZREM', target.key, original.value]];
      },
    }),

  deleteMember: (target, original) =>
    writeIfUnchanged(target, {
      expectedType: 'zset',
      reads: [['ZSCORE', target.key, original.value]],
      buildCommands([scoreReply]) {
        assertUnchanged(scoreReply, original);
        return [['ZREM', target.key, original.value]];
      },
    }),
};
