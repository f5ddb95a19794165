import type { Catalog } from '../catalog/Catalog';
import type { SqlDialect } from '../SqlDialect';
import { createWordSet } from '../syntax/standardWords';

/** Words that at least one engine reserves and that are plausible names. Quoting one needlessly is harmless. */
const RESERVED_WORDS = createWordSet(`
  ADD ALL ALTER ANALYSE ANALYZE AND ANY ARRAY AS ASC AUTHORIZATION BEFORE BETWEEN BINARY BLOB BOTH BY CALL CASCADE
  CASE CAST CHANGE CHAR CHARACTER CHECK COLLATE COLLATION COLUMN COMMIT CONDITION CONSTRAINT CONTINUE CONVERT CREATE
  CROSS CUBE CURRENT_CATALOG CURRENT_DATE CURRENT_ROLE CURRENT_SCHEMA CURRENT_TIME CURRENT_TIMESTAMP CURRENT_USER
  CURSOR DATABASE DATABASES DEC DECIMAL DEFAULT DELAYED DELETE DESC DESCRIBE DISTINCT DIV DO DOUBLE DROP DUAL EACH
  ELSE EMPTY END ESCAPE EXCEPT EXISTS EXIT EXPLAIN FALSE FETCH FLOAT FOR FORCE FOREIGN FREEZE FROM FULL FUNCTION
  GENERATED GRANT GROUP GROUPS HAVING IF IGNORE IN INDEX INNER INSERT INT INTEGER INTERSECT INTERVAL INTO IS JOIN
  KEY KEYS KILL LAG LATERAL LEAD LEADING LEAVE LEFT LIBRARY LIKE LIMIT LINES LOAD LOCALTIME LOCALTIMESTAMP LOCK LONG
  LOOP MATCH MOD NATURAL NOT NOTHING NULL NUMERIC OF OFFSET ON ONLY OPTION OR ORDER OUT OUTER OVER PARTITION PLACING
  PRECISION PRIMARY PROCEDURE RANGE RANK READ READS REAL RECURSIVE REFERENCES RELEASE RENAME REPEAT REPLACE REQUIRE
  RETURN RETURNING RIGHT ROW ROWS ROW_NUMBER SCHEMA SCHEMAS SELECT SENSITIVE SEPARATOR SESSION_USER SET SHOW SIGNAL
  SIMILAR SOME SQL SSL STORED SYSTEM SYSTEM_USER TABLE THEN TO TRAILING TRANSACTION TRIGGER TRUE UNION UNIQUE UPDATE
  USAGE USE USER USING UTC_DATE UTC_TIME UTC_TIMESTAMP VALUES VERBOSE VIRTUAL WHEN WHERE WHILE WINDOW WITH WRITE
  YEAR_MONTH`);

export function isReservedWord(word: string): boolean {
  return RESERVED_WORDS.has(word.toUpperCase());
}

/** Returns `name` as a person would type it: quoted only where the engine would misread it otherwise. */
export function formatName(name: string, dialect: SqlDialect): string {
  const plainNamePattern = dialect.syntax.foldsIdentifierCase ? /^[a-z_][a-z\d_]*$/ : /^[A-Za-z_]\w*$/;
  return plainNamePattern.test(name) && !isReservedWord(name) ? name : dialect.quoteIdentifier(name);
}

/** Qualifies the name only when the server would not find the table without its schema. */
export function formatTableName(name: string, catalog: Catalog, dialect: SqlDialect): string {
  const names = catalog.schemaName === catalog.defaultSchemaName ? [name] : [catalog.schemaName, name];
  return names.map((part) => formatName(part, dialect)).join('.');
}
