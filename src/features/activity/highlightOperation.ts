import { getSqlDialect } from '../../engines/getSqlDialect';
import { highlightCommandLine } from '../../engines/redis/command/highlightCommandLine';
import { highlightSql } from '../../engines/sql/syntax/highlightSql';
import { maskPasswords } from '../../engines/sql/syntax/maskPasswords';
import type { DatabaseEngine } from '../../storage/Profile';
import type { CodeSpan } from '../../ui/CodeText';
import { highlightJson } from '../data-grid/viewers/highlightJson';

/** MongoDB and Redis redact passwords themselves. */
const COMMAND_HIGHLIGHTERS: Partial<Record<DatabaseEngine, (text: string) => CodeSpan[]>> = {
  mongodb: highlightJson,
  redis: highlightCommandLine,
};

export function highlightOperation(engine: DatabaseEngine, text: string): CodeSpan[] {
  const highlightCommand = COMMAND_HIGHLIGHTERS[engine];
  if (highlightCommand) return highlightCommand(text);
  const { syntax } = getSqlDialect(engine);
  return highlightSql(maskPasswords(text, syntax), syntax);
}
