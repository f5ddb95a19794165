import { runOnExistingKey } from '../edit/runOnExistingKey';
import { sendWrite } from '../edit/sendWrite';
import { readArray, readNumber, readPairs, readText, type Reply } from '../replies';
import type { Collection, Member } from './Collection';
import { assertMemberExists } from './memberChecks';
import { formatStreamFields, parseStreamFields } from './streamFields';

function readMember(reply: Reply): Member {
  const [idReply, fieldsReply] = readArray(reply);
  const id = readText(idReply);
  return { id, label: id, value: formatStreamFields(readPairs(fieldsReply)) };
}

/** Lists the newest entry first. The cursor is the id of a page's first entry. */
export const streamCollection: Collection = {
  isSearchable: false,
  columnNames: ['id', 'field', 'value'],
  getRows: ({ label, value }) => readPairs(parseStreamFields(readText(value))).map((pair) => [label, ...pair]),
  buildPageCommand: ({ key, cursor, pageSize }) => [
    'XREVRANGE',
    key,
    cursor ?? '+',
    '-',
    'COUNT',
    String(pageSize + 1),
  ],

  readPage(reply, { pageSize }) {
    const members = readArray(reply).map(readMember);
    return { items: members.slice(0, pageSize), nextCursor: members[pageSize]?.id ?? null };
  },

  buildAddCommand: (key, { value }) => ['XADD', key, '*', ...parseStreamFields(readText(value))],
  addMember: ({ connection, key }, { value }) =>
    runOnExistingKey(connection, ['XADD', key, 'NOMKSTREAM', '*', ...parseStreamFields(readText(value))]),

  async deleteMember({ connection, key }, { label }) {
    const [reply] = await sendWrite(connection, [['XDEL', key, label]]);
    assertMemberExists(readNumber(reply) === 1);
  },
};
