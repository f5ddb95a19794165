import type { SqlSyntax } from '../sql/syntax/SqlSyntax';
import { createFunctionNameSet, createKeywordSet } from '../sql/syntax/standardWords';
import { createPostgresqlLexer } from './createPostgresqlLexer';
import { findCommittingStatements } from './findCommittingStatements';

const standardLexer = createPostgresqlLexer({ hasStandardStrings: true });
const backslashLexer = createPostgresqlLexer({ hasStandardStrings: false });

/** A read-only transaction stops few of these. The last line runs SQL text, which could call any of the others. */
const UNSAFE_FUNCTION_NAMES = [
  'set_config|nextval|setval|pg_notify|pg_(?:try_)?advisory_\\w+',
  'lo_(?:unlink|create?|import|export|put|from_bytea|truncate\\d*)|lowrite|pg_file_(?:write|rename|unlink|sync)',
  'pg_(?:terminate|cancel)_backend|pg_reload_conf|pg_rotate_logfile\\w*|pg_log_\\w+|pg_promote|pg_switch_wal',
  'pg_wal_replay_\\w+|pg_backup_(?:start|stop)|pg_(?:start|stop)_backup|pg_(?:create|copy|drop|sync|import)_\\w+',
  'pg_replication_slot_advance|pg_replication_origin_(?!status)\\w+|pg_logical_(?:slot_get|emit)_\\w+',
  'pg_stat_(?:statements_)?reset\\w*|pg_(?:restore|clear)_\\w+_stats|pg_truncate_visibility_map|heap_force_\\w+',
  'brin_(?:de)?summarize_\\w+|gin_clean_pending_list',
  'dblink\\w*|query_to_xml\\w*|ts_stat|ts_rewrite|crosstab\\d?|connectby|xpath_table',
];

export const postgresqlSyntax: SqlSyntax = {
  languageName: 'postgresql',
  lexer: standardLexer,
  quotingSetting: {
    alternativeLexers: [backslashLexer],
    valueSql: 'SHOW standard_conforming_strings',
    assignmentPattern: /^SET\s+(?:SESSION\s+)?standard_conforming_strings\s*(?:=|TO)\s*'?(\w+)/i,
    selectLexer: (value) => (/^(?:off|false|no|0)$/i.test(value) ? backslashLexer : standardLexer),
  },
  // pg_dump writes these two. Any other psql command, such as \connect, must fail instead of being skipped.
  clientCommandPattern: /\\(?:un)?restrict[ \t]+\w+/y,
  compoundStatementPattern: /^CREATE (?:OR REPLACE )?(?:RULE |(?:FUNCTION|PROCEDURE) .* BEGIN ATOMIC)/,
  inlineDataPattern: /^COPY (?!\().* FROM STDIN(?: |$)/,
  statementRules: [
    // These cannot run inside a transaction.
    { pattern: /^(?:CREATE|DROP) (?:DATABASE|TABLESPACE|SUBSCRIPTION) /, kind: 'other' },
    { pattern: /^ALTER (?:SYSTEM|SUBSCRIPTION|DATABASE \S+ SET TABLESPACE) /, kind: 'other' },
    { pattern: /^(?:CREATE|DROP) (?:UNIQUE )?INDEX CONCURRENTLY |^ALTER .* CONCURRENTLY$/, kind: 'other' },
    { pattern: /^(?:COMMIT|ROLLBACK) PREPARED /, kind: 'other' },
    { pattern: /^PREPARE TRANSACTION '/, kind: 'transactionControl' },
    { pattern: /^(?:DO|CALL|EXECUTE) |^COPY (?!\().* FROM (?!PROGRAM )/, kind: 'dataChange' },
    { pattern: /^(?:REFRESH|REASSIGN|IMPORT|SECURITY) /, kind: 'definition' },
    { pattern: /^(?:RESET|DISCARD|DECLARE|FETCH|MOVE|CLOSE|LISTEN|UNLISTEN|LOCK) /, kind: 'session' },
  ],
  unsafeFunctionPattern: new RegExp(`^(?:${UNSAFE_FUNCTION_NAMES.join('|')})$`, 'i'),
  writingFunctionsSql: `
    SELECT proname AS function_name FROM pg_catalog.pg_proc JOIN pg_catalog.pg_language l ON l.oid = prolang
    WHERE provolatile = 'v' AND lanname NOT IN ('c', 'internal') AND pronamespace <> 'pg_catalog'::regnamespace`,
  findIrreversibleStatements: findCommittingStatements,
  hasTransactionalDefinitions: true,
  foldsIdentifierCase: true,
  keywords: createKeywordSet(`
    RETURNING ILIKE INTERVAL LATERAL FILTER ANY ARRAY CONFLICT DO NOTHING NULLS FIRST LAST FETCH ONLY TRUNCATE MERGE
    MATCHED COPY SHOW GRANT REVOKE VACUUM REFRESH MATERIALIZED CONCURRENTLY SCHEMA DATABASE SEQUENCE EXTENSION FUNCTION
    PROCEDURE RETURNS LANGUAGE REPLACE CALL EXECUTE DECLARE IDENTITY WITHIN ZONE PRECISION SERIAL BIGSERIAL TIMESTAMPTZ
    UUID JSON JSONB BYTEA`),
  functionNames: createFunctionNameSet(`
    now date_trunc date_part extract age to_char to_date to_timestamp to_number make_date make_interval string_agg
    array_agg array_length array_to_string unnest generate_series greatest least ceil floor power sqrt mod trunc random
    split_part position initcap lpad rpad format md5 regexp_replace regexp_match bool_and bool_or stddev variance
    percentile_cont json_agg json_build_object jsonb_agg jsonb_build_object jsonb_array_elements jsonb_each jsonb_set
    jsonb_pretty to_jsonb gen_random_uuid pg_size_pretty pg_total_relation_size pg_typeof current_setting version`),
};
