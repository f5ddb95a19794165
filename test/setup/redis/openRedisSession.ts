import type { RedisString } from '../../../modules/database-driver/src';
import type { Member } from '../../../src/engines/redis/collections/Collection';
import {
  type CollectionDetails,
  createMemberFetcher,
} from '../../../src/engines/redis/collections/createMemberFetcher';
import { describeKey } from '../../../src/engines/redis/keys/describeKey';
import type { KeySummary } from '../../../src/engines/redis/keys/KeySummary';
import { type KeyCursor, type KeyFilter, scanKeys } from '../../../src/engines/redis/keys/scanKeys';
import type { PageFetcher } from '../../../src/engines/redis/ScanPage';
import { streamItems } from '../../../src/engines/redis/streamItems';
import { QueryRunner } from '../../../src/features/query-editor/run/QueryRunner';
import type { RunOutcome } from '../../../src/features/query-editor/run/Run';
import { CommandSender } from '../../../src/features/redis/command/CommandSender';
import { type CommandOutput, prepareCommandLineRun } from '../../../src/features/redis/command/prepareCommandLineRun';
import type { DatabaseLogin } from '../../servers/TestServer';
import { createRunSource } from '../editor/createRunSource';
import { openTestSession, type TestSession, type TestSessionOptions } from '../sessions/openTestSession';

export interface RedisTestSession extends TestSession {
  /** Runs `text` as the Command tab does. It declines every confirmation, and then resolves to null. */
  runLine: (text: string) => Promise<RunOutcome<CommandOutput> | null>;
  listKeys: (filter?: Partial<KeyFilter>) => Promise<KeySummary[]>;
  describeCollection: (key: RedisString) => Promise<CollectionDetails>;
  listMembers: (key: RedisString, pattern?: RedisString) => Promise<Member[]>;
}

async function listItems<Item extends { id: string }, Cursor>(fetchPage: PageFetcher<Item, Cursor>): Promise<Item[]> {
  const items: Item[] = [];
  await streamItems(fetchPage, async (pageItems) => void items.push(...pageItems));
  return items;
}

export async function openRedisSession(
  login: DatabaseLogin<'redis'>,
  options?: TestSessionOptions,
): Promise<RedisTestSession> {
  return createRedisClient(await openTestSession(login, options));
}

export function createRedisClient(testSession: TestSession): RedisTestSession {
  const { session } = testSession;
  const context = {
    session,
    sender: new CommandSender(session.editor),
    confirmRisk: async () => false,
    onDatabaseChanged: () => undefined,
    onDatabaseSelected: () => undefined,
  };
  const describeCollection = async (key: RedisString) => (await describeKey(session.browse, key)) as CollectionDetails;

  return {
    ...testSession,
    describeCollection,
    runLine(text) {
      return new QueryRunner<CommandOutput>().startRun(createRunSource(text), () =>
        prepareCommandLineRun(text, context),
      );
    },
    listKeys: (filter) =>
      listItems((cursor: KeyCursor | null) =>
        scanKeys(session.browse, { pattern: null, type: null, ...filter }, cursor),
      ),
    async listMembers(key, pattern) {
      const query = { pattern: pattern ?? null, maxPageSize: 100 };
      return listItems(createMemberFetcher(session.browse, await describeCollection(key), query));
    },
  };
}
