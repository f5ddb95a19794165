import type { QueryClient } from '@tanstack/react-query';
import type { DatabaseSession } from '../../../sessions/DatabaseSession';
import type { CodeSpan } from '../../../ui/CodeText';
import type { SchemaObject } from '../schema/SchemaObject';

export interface SchemaScope {
  queryClient: QueryClient;
  session: DatabaseSession;
  databaseName: string;
  schemaName: string | null;
}

/** What the AI panel needs to know about an engine. */
export interface AiFamily {
  /** Selects the texts under `families` in the `ai` namespace. */
  name: 'sql' | 'mongodb' | 'redis';
  dialectName: string;
  /** Tells the model which form of command the editor runs. */
  commandInstruction: string;
  /** The languages of a code fence that holds a command. The model is asked for the first. */
  fenceLanguages: [string, ...string[]];
  isReadOnly(command: string): boolean;
  highlightCommand(command: string): CodeSpan[];
  loadSchema(scope: SchemaScope): Promise<SchemaObject[]>;
}
