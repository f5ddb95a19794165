import { Lexer } from '../sql/syntax/Lexer';
import type { SqlSyntax } from '../sql/syntax/SqlSyntax';
import { createFunctionNameSet, createKeywordSet } from '../sql/syntax/standardWords';
import {
  BACKTICK_IDENTIFIER_RULE,
  BLOCK_COMMENT_RULE,
  createDelimitedRule,
  DOUBLE_QUOTED_IDENTIFIER_RULE,
  NUMBER_RULE,
  STANDARD_STRING_RULE,
  WORD_RULE,
} from '../sql/syntax/tokenRules';

export const sqliteSyntax: SqlSyntax = {
  languageName: 'sqlite',
  lexer: new Lexer([
    STANDARD_STRING_RULE,
    WORD_RULE,
    NUMBER_RULE,
    DOUBLE_QUOTED_IDENTIFIER_RULE,
    BACKTICK_IDENTIFIER_RULE,
    createDelimitedRule('quotedIdentifier', /\[/, /[^\]]*\]/),
    { kind: 'comment', pattern: /--[^\n]*/ },
    BLOCK_COMMENT_RULE,
    { kind: 'parameter', pattern: /\?\d*|[:@$][\w$\u0080-\uffff]+/ },
    { kind: 'symbol', pattern: /->>?|<<|>>|<>|[<>!=]=|\|\|/ },
  ]),
  compoundStatementPattern: /^(?:EXPLAIN (?:QUERY PLAN )?)?CREATE (?:TEMP |TEMPORARY )?TRIGGER /,
  statementRules: [
    // Many pragmas take effect when they are prepared, even under EXPLAIN.
    { pattern: /^EXPLAIN (?:QUERY PLAN )?PRAGMA /, kind: 'other' },
    {
      pattern:
        /^PRAGMA (?:\S+ \. )?(?:(?:TABLE|INDEX)_(?:X?INFO|LIST)|FOREIGN_KEY_(?:LIST|CHECK)|(?:INTEGRITY|QUICK)_CHECK) /,
      kind: 'read',
    },
    // Without an argument, every pragma except these four only reports a value.
    { pattern: /^PRAGMA (?:\S+ \. )?(?!OPTIMIZE|WAL_CHECKPOINT|INCREMENTAL_VACUUM|SHRINK_MEMORY)\w+$/, kind: 'read' },
  ],
  unsafeFunctionPattern: /^(?:load_extension|fts3_tokenizer)$/i,
  hasTransactionalDefinitions: true,
  foldsIdentifierCase: false,
  keywords: createKeywordSet(`
    RETURNING PRAGMA GLOB MATCH FILTER CONFLICT DO NOTHING REPLACE IGNORE NULLS FIRST LAST AUTOINCREMENT WITHOUT ROWID
    STRICT VIRTUAL VACUUM REINDEX ATTACH DETACH INSTEAD OF MATERIALIZED BLOB`),
  functionNames: createFunctionNameSet(`
    date time datetime strftime julianday unixepoch ifnull iif group_concat string_agg instr printf format typeof quote
    hex unhex unicode random json json_extract json_object json_array json_each json_set json_group_array
    json_group_object last_insert_rowid changes sqlite_version`),
};
