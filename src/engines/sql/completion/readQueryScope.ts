import type { Token } from '../syntax/Lexer';
import { getIdentifierName, isIdentifierToken } from '../syntax/tokenizeSql';
import { isReservedWord } from './formatName';
import type { CursorContext } from './readCursorContext';

export interface TableReference {
  schemaName: string | null;
  name: string;
  /** The alias, or else the table's name, as it was typed. */
  qualifier: Token;
}

export interface QueryScope {
  /** The keyword that starts the clause around the cursor, or an empty string before the first one. */
  clause: string;
  /** The tables visible at the cursor, those of the innermost query first. */
  references: TableReference[];
  /** The column names of each common table expression and aliased subquery, by its lowercase name. */
  derivedTables: Map<string, string[]>;
}

interface QueryLevel {
  clause: string;
  references: TableReference[];
  outputNames: string[];
  openingIndex: number;
}

const CLAUSE_PATTERN = /^(?:SELECT|FROM|JOIN|ON|WHERE|GROUP|HAVING|ORDER|LIMIT|UPDATE|SET|INTO|VALUES|RETURNING)$/;
const TABLE_KEYWORD_PATTERN = /^(?:FROM|JOIN|UPDATE|INTO|TABLE|TRUNCATE|DESCRIBE|REFERENCES)$/;

export function isTablePosition(previousTerm: string, clause: string): boolean {
  return TABLE_KEYWORD_PATTERN.test(previousTerm) || (previousTerm === ',' && clause === 'FROM');
}

function findNameToken(tokens: Token[], index: number): Token | undefined {
  const token = tokens[index];
  return token && isIdentifierToken(token) && !isReservedWord(token.text) ? token : undefined;
}

function findAliasToken(tokens: Token[], index: number): Token | undefined {
  return findNameToken(tokens, tokens[index]?.text.toUpperCase() === 'AS' ? index + 1 : index);
}

function readReference(tokens: Token[], index: number): TableReference[] {
  const schemaToken = tokens[index + 1]?.text === '.' ? tokens[index] : undefined;
  const nameIndex = schemaToken ? index + 2 : index;
  const nameToken = findNameToken(tokens, nameIndex);
  if (!nameToken) return [];
  const schemaName = schemaToken ? getIdentifierName(schemaToken) : null;
  const qualifier = findAliasToken(tokens, nameIndex + 1) ?? nameToken;
  return [{ schemaName, name: getIdentifierName(nameToken), qualifier }];
}

function createLevel(clause: string, openingIndex: number): QueryLevel {
  return { clause, references: [], outputNames: [], openingIndex };
}

export function readQueryScope({ precedingTokens, followingTokens }: CursorContext): QueryScope {
  const tokens = [...precedingTokens, ...followingTokens];
  const derivedTables = new Map<string, string[]>();
  const outerLevels: QueryLevel[] = [];
  let level = createLevel('', -1);
  let cursorScope = { clause: '', levels: [level] };

  function closeLevel(closingIndex: number): void {
    const { outputNames, openingIndex } = level;
    level = outerLevels.shift() ?? level;
    if (outputNames.length === 0) return;
    const isCommonTable = tokens[openingIndex - 1]?.text.toUpperCase() === 'AS';
    const nameToken = isCommonTable
      ? findNameToken(tokens, openingIndex - 2)
      : findAliasToken(tokens, closingIndex + 1);
    if (!nameToken) return;
    const name = getIdentifierName(nameToken);
    derivedTables.set(name.toLowerCase(), outputNames);
    if (level.clause === 'FROM' || level.clause === 'JOIN') {
      level.references.push({ schemaName: null, name, qualifier: nameToken });
    }
  }

  tokens.forEach((token, index) => {
    const term = token.text.toUpperCase();
    const outputToken = level.clause === 'SELECT' && /^(?:,|FROM|\))$/.test(term) && findNameToken(tokens, index - 1);
    if (outputToken) level.outputNames.push(getIdentifierName(outputToken));

    if (term === '(') {
      outerLevels.unshift(level);
      level = createLevel('', index);
    } else if (term === ')') {
      closeLevel(index);
    } else if (/^(?:UNION|INTERSECT|EXCEPT)$/.test(term)) {
      level = { ...level, references: [] };
    } else if (CLAUSE_PATTERN.test(term)) {
      level.clause = term;
    }
    if (isTablePosition(term, level.clause)) level.references.push(...readReference(tokens, index + 1));
    if (index === precedingTokens.length - 1) cursorScope = { clause: level.clause, levels: [level, ...outerLevels] };
  });

  const references = cursorScope.levels.flatMap((visibleLevel) => visibleLevel.references);
  return { clause: cursorScope.clause, references, derivedTables };
}
