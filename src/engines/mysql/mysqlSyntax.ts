import type { SqlSyntax } from '../sql/syntax/SqlSyntax';
import { createFunctionNameSet, createKeywordSet } from '../sql/syntax/standardWords';
import { findNonTransactionalChanges } from './findNonTransactionalChanges';
import { ansiQuotesLexer, defaultLexer, noBackslashLexer, selectLexer } from './mysqlLexers';

export const mysqlSyntax: SqlSyntax = {
  languageName: 'mysql',
  lexer: defaultLexer,
  quotingSetting: {
    alternativeLexers: [ansiQuotesLexer, noBackslashLexer],
    valueSql: 'SELECT @@SESSION.sql_mode',
    assignmentPattern: /^SET\s+(?:SESSION\s+|@@(?:SESSION\.)?)?sql_mode\s*=\s*['"]([\w,]*)['"]$/i,
    selectLexer,
  },
  clientCommandPattern: /DELIMITER[ \t]+(\S+)/iy,
  compoundStatementPattern:
    /^(?:CREATE|ALTER) (?:OR REPLACE )?(?:DEFINER = (?:\S+ ){1,3})?(?:AGGREGATE )?(?:PROCEDURE|FUNCTION|TRIGGER|EVENT) |^BEGIN NOT ATOMIC/,
  statementRules: [
    { pattern: /^BEGIN NOT ATOMIC| (?:OUTFILE|DUMPFILE) ['"]/, kind: 'other' },
    { pattern: /^SET (?:PASSWORD|DEFAULT ROLE|STATEMENT|RESOURCE GROUP) /, kind: 'other' },
    { pattern: /^SET (?:.* , )?(?:@@)?(?:GLOBAL|PERSIST|PERSIST_ONLY)[ .]/, kind: 'other' },
    { pattern: /^(?:\( )*(?:SELECT|WITH) (?:.* )?INTO @|^DROP PREPARE /, kind: 'session' },
    { pattern: /^LOAD (?:DATA|XML) /, kind: 'dataChange' },
  ],
  unsafeFunctionPattern:
    /^(?:get_lock|nextval|setval|sys_(?:exec|eval)|spider_\w*(?:direct_sql|copy_tables)|group_replication_(?:set|switch|reset|enable|disable)_\w+|asynchronous_connection_failover_\w+|keyring_key_(?:generate|store|remove)|audit_log_(?:filter_\w+|rotate))$/i,
  // The server does not enforce a function's READS SQL DATA, so any stored function may write.
  writingFunctionsSql: `
    SELECT ROUTINE_NAME AS function_name FROM information_schema.ROUTINES WHERE ROUTINE_TYPE = 'FUNCTION'`,
  findIrreversibleStatements: findNonTransactionalChanges,
  hasTransactionalDefinitions: false,
  foldsIdentifierCase: false,
  keywords: createKeywordSet(`
    SHOW TABLES DATABASES COLUMNS PROCESSLIST VARIABLES DESCRIBE USE INTERVAL REGEXP DIV ANY REPLACE IGNORE DUPLICATE
    TRUNCATE START GRANT REVOKE IDENTIFIED DATABASE SCHEMA PROCEDURE FUNCTION RETURNS RETURN CALL DECLARE DELIMITER
    MODIFY CHANGE FORCE ENGINE AUTO_INCREMENT UNSIGNED TINYINT MEDIUMINT DATETIME LONGTEXT BLOB ENUM JSON`),
  functionNames: createFunctionNameSet(`
    now curdate date year month day hour date_format date_add date_sub datediff timestampdiff str_to_date from_unixtime
    unix_timestamp extract ifnull group_concat greatest least ceil floor power sqrt mod rand char_length locate instr
    substring_index lpad rpad format convert hex unhex md5 sha2 regexp_replace json_extract json_unquote json_object
    json_array json_arrayagg json_contains json_set stddev variance uuid last_insert_id row_count found_rows version`),
};

export const mariadbSyntax: SqlSyntax = {
  ...mysqlSyntax,
  languageName: 'mariadb',
  keywords: new Set([...mysqlSyntax.keywords, 'RETURNING', 'SEQUENCE']),
};
