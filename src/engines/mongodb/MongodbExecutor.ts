import type { MongodbCommand, MongodbCommandOptions, MongodbOutcome } from '../../../modules/database-driver/src';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { formatExactJson, type JsonInput } from './json/formatExactJson';
import type { JsonObject } from './json/JsonValue';
import { parseReplyDocument } from './json/parseReplyDocument';

export const ADMIN_DATABASE_NAME = 'admin';

export interface MongodbExecutor {
  runMongodbCommand(command: MongodbCommand, options?: MongodbCommandOptions): Promise<MongodbOutcome>;
}

/** Where commands run. Aborting `signal` cancels them. */
export interface MongodbDatabase {
  executor: MongodbExecutor;
  name: string;
  signal?: AbortSignal;
}

export interface CommandResult {
  /** The documents of a cursor, or the one reply of a command without a cursor. */
  documents: JsonObject[];
  isCursor: boolean;
  isTruncated: boolean;
}

function sendCommand(
  { executor, name, signal }: MongodbDatabase,
  command: JsonInput,
  options: MongodbCommandOptions,
): Promise<MongodbOutcome> {
  return executor.runMongodbCommand({ database: name, command: formatExactJson(command) }, { ...options, signal });
}

export async function runCommand(
  database: MongodbDatabase,
  command: JsonInput,
  limits?: Pick<MongodbCommandOptions, 'rowLimit' | 'byteLimit'>,
): Promise<CommandResult> {
  const documents: JsonObject[] = [];
  const { reply, isTruncated } = await sendCommand(database, command, {
    ...limits,
    // Parsing each chunk in a task of its own keeps a large result from blocking the JavaScript thread.
    async onDocuments(texts) {
      if (documents.length > 0) await yieldToEventLoop();
      for (const text of texts) documents.push(parseReplyDocument(text));
    },
  });
  return { documents: reply === null ? documents : [parseReplyDocument(reply)], isCursor: reply === null, isTruncated };
}

/** Delivers every document of a cursor, and awaits `onDocuments` before the next chunk. */
export async function streamDocuments(
  database: MongodbDatabase,
  command: JsonInput,
  onDocuments: (documents: JsonObject[]) => Promise<void>,
): Promise<void> {
  await sendCommand(database, command, { onDocuments: (texts) => onDocuments(texts.map(parseReplyDocument)) });
}
