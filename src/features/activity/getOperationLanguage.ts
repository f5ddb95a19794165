import { getSqlDialect } from '../../engines/getSqlDialect';
import { highlightCommandLine } from '../../engines/redis/command/highlightCommandLine';
import { highlightSql } from '../../engines/sql/syntax/highlightSql';
import { maskPasswords } from '../../engines/sql/syntax/maskPasswords';
import type { DatabaseEngine } from '../../storage/Profile';
import type { CodeSpan } from '../../ui/CodeText';
import { highlightJson } from '../data-grid/viewers/highlightJson';

interface OperationLanguage {
  maskSecrets: (text: string) => string;
  highlightText: (text: string) => CodeSpan[];
}

/** MongoDB and Redis redact passwords themselves. */
const COMMAND_LANGUAGES: Partial<Record<DatabaseEngine, OperationLanguage>> = {
  mongodb: { maskSecrets: (text) => text, highlightText: highlightJson },
  redis: { maskSecrets: (text) => text, highlightText: highlightCommandLine },
};

export function getOperationLanguage(engine: DatabaseEngine): OperationLanguage {
  const commandLanguage = COMMAND_LANGUAGES[engine];
  if (commandLanguage) return commandLanguage;
  const { syntax } = getSqlDialect(engine);
  return { maskSecrets: (text) => maskPasswords(text, syntax), highlightText: (text) => highlightSql(text, syntax) };
}
