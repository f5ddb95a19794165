import type { RedisString } from '../../../modules/database-driver/src';
import type { Member } from '../../engines/redis/collections/Collection';
import { COLLECTIONS } from '../../engines/redis/collections/collections';
import { type CollectionDetails, createMemberFetcher } from '../../engines/redis/collections/createMemberFetcher';
import { assertKeyExists } from '../../engines/redis/keys/assertKeyExists';
import type { KeySummary } from '../../engines/redis/keys/KeySummary';
import type { KeyCursor } from '../../engines/redis/keys/scanKeys';
import type { RedisExecutor } from '../../engines/redis/RedisExecutor';
import { readString } from '../../engines/redis/replies';
import type { PageFetcher } from '../../engines/redis/ScanPage';
import { streamItems } from '../../engines/redis/streamItems';
import type { ExportRow } from '../../formats/export/RowWriter';
import type { ExportSource, ExportSourceColumn } from '../export/ExportSource';

const EXPORT_PAGE_SIZE = 2000;

export function createTextColumns(names: string[]): ExportSourceColumn[] {
  return names.map((name) => ({ name, typeName: '' }));
}

function getKeyRow({ key, type, expiresAt }: KeySummary): ExportRow {
  return [key, type, expiresAt === null ? null : String(Math.max(0, Math.round((expiresAt - Date.now()) / 1000)))];
}

/** Streams every key of a scan. `loadedKeys` are its preview. */
export function createKeySource(loadedKeys: KeySummary[], fetchPage: PageFetcher<KeySummary, KeyCursor>): ExportSource {
  return {
    columns: [...createTextColumns(['key', 'type']), { name: 'ttl_seconds', typeName: '', category: 'decimal' }],
    rows: loadedKeys.map(getKeyRow),
    streamRows: (onRows, signal) => streamItems(fetchPage, (keys) => onRows(keys.map(getKeyRow)), signal),
  };
}

/** Streams every member that matches `pattern`. `loadedMembers` are its preview. */
export function createMemberSource(
  executor: RedisExecutor,
  details: CollectionDetails,
  pattern: RedisString | null,
  loadedMembers: Member[],
): ExportSource {
  const { columnNames, getRows } = COLLECTIONS[details.type];
  const fetchPage = createMemberFetcher(executor, details, { pattern, maxPageSize: EXPORT_PAGE_SIZE });
  return {
    columns: createTextColumns(columnNames),
    rows: loadedMembers.flatMap(getRows),
    isFiltered: pattern !== null,
    estimatedRowCount: pattern === null ? details.length : null,
    streamRows: (onRows, signal) => streamItems(fetchPage, (members) => onRows(members.flatMap(getRows)), signal),
  };
}

/** Reads the whole string in one command, so that it cannot be a mix of two versions. */
export function createStringSource(executor: RedisExecutor, key: RedisString, loadedValue: RedisString): ExportSource {
  return {
    columns: createTextColumns(['key', 'value']),
    rows: [[key, loadedValue]],
    async streamRows(onRows, signal) {
      const [reply] = await executor.runRedisCommands([['GET', key]], { signal });
      assertKeyExists(reply !== null);
      await onRows([[key, readString(reply)]]);
    },
  };
}
