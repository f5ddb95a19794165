// These read pg_catalog, because information_schema omits materialized views and hides constraints from a role that
// only has SELECT.

const IS_LISTED_SCHEMA = `has_schema_privilege(n.oid, 'USAGE') AND n.nspname !~ '^pg_(toast|temp_)'`;

/** The schema named $1. When $1 is NULL: the current schema, or another one if only that has tables. */
const SCHEMA_OID = `(
  SELECT n.oid FROM pg_catalog.pg_namespace n
  WHERE COALESCE(n.nspname = $1::text, ${IS_LISTED_SCHEMA})
  ORDER BY n.nspname IN ('pg_catalog', 'information_schema'),
    NOT EXISTS (SELECT FROM pg_catalog.pg_class WHERE relnamespace = n.oid AND relkind IN ('r', 'p', 'f', 'v', 'm')),
    n.nspname IS DISTINCT FROM current_schema(), n.nspname
  LIMIT 1)`;

const IS_LISTED_TABLE = `c.relnamespace = ${SCHEMA_OID} AND c.relkind IN ('r', 'p', 'f', 'v', 'm')`;

const TABLE_COLUMNS = `pg_catalog.pg_class c
  JOIN pg_catalog.pg_attribute a ON a.attrelid = c.oid AND a.attnum > 0 AND NOT a.attisdropped`;

function selectColumnNames(tableOid: string, columnNumbers: string): string {
  return `(SELECT json_agg(a.attname ORDER BY k.position)
    FROM unnest(${columnNumbers}) WITH ORDINALITY k(attnum, position)
    JOIN pg_catalog.pg_attribute a ON a.attrelid = ${tableOid} AND a.attnum = k.attnum)`;
}

export const NAMES_SQL = `
SELECT current_database() AS database_name, current_schema() AS default_schema_name,
  (SELECT nspname FROM pg_catalog.pg_namespace WHERE oid = ${SCHEMA_OID}) AS schema_name,
  (SELECT json_agg(n.nspname ORDER BY n.nspname IN ('pg_catalog', 'information_schema'), n.nspname)
    FROM pg_catalog.pg_namespace n WHERE ${IS_LISTED_SCHEMA}) AS schema_names,
  (SELECT json_agg(datname ORDER BY datname) FROM pg_catalog.pg_database
    WHERE datallowconn AND NOT datistemplate AND has_database_privilege(oid, 'CONNECT')) AS database_names`;

/** `reltuples` is -1 until the first ANALYZE; the statistics collector counts rows before that. */
const ROW_ESTIMATE = `CASE WHEN p.reltuples > 0 THEN p.reltuples::bigint
  WHEN p.reltuples = 0 OR pg_stat_get_live_tuples(p.oid) > 0 THEN pg_stat_get_live_tuples(p.oid) END`;

export const TABLES_SQL = `
WITH RECURSIVE parts(table_oid, part_oid, relkind) AS (
  SELECT c.oid, c.oid, c.relkind FROM pg_catalog.pg_class c WHERE ${IS_LISTED_TABLE}
  UNION ALL
  SELECT parts.table_oid, p.oid, p.relkind FROM parts
  JOIN pg_catalog.pg_inherits i ON i.inhparent = parts.part_oid AND parts.relkind = 'p'
  JOIN pg_catalog.pg_class p ON p.oid = i.inhrelid
)
SELECT c.oid AS table_oid, c.relname AS name, c.relkind AS kind, c.relhassubclass AS has_children,
  sum(${ROW_ESTIMATE}) FILTER (WHERE p.relkind IN ('r', 'm')) AS row_count
FROM parts
JOIN pg_catalog.pg_class c ON c.oid = parts.table_oid
JOIN pg_catalog.pg_class p ON p.oid = parts.part_oid
GROUP BY 1, 2, 3, 4
ORDER BY lower(c.relname), c.relname`;

export const COLUMNS_SQL = `
SELECT c.oid AS table_oid, a.attname AS name, a.atttypid || ':' || a.atttypmod AS type_key,
  a.attnotnull AS is_not_null, a.attidentity AS identity_kind, a.attgenerated <> '' AS is_generated,
  pg_get_expr(d.adbin, d.adrelid) AS default_expression
FROM ${TABLE_COLUMNS}
LEFT JOIN pg_catalog.pg_attrdef d ON d.adrelid = c.oid AND d.adnum = a.attnum AND a.attgenerated = ''
WHERE ${IS_LISTED_TABLE}
ORDER BY c.oid, a.attnum`;

/**
 * Selects the types that the type `b` is built from: a domain's base, an array's element, a range's bound or a
 * composite's fields. The column `rngmultitypid` exists only on PostgreSQL 14 and later, so it cannot be named.
 */
function selectPartTypes(modifier: string): string {
  return `(
    SELECT 0 AS position, b.typbasetype AS type_oid, b.typtypmod AS modifier WHERE b.typtype = 'd'
    UNION ALL
    SELECT 0, b.typelem, ${modifier} WHERE b.typcategory = 'A' AND b.typelem <> 0
    UNION ALL
    SELECT 0, g.rngsubtype, -1 FROM pg_catalog.pg_range g
    WHERE b.typtype IN ('r', 'm') AND b.oid IN (g.rngtypid, (to_jsonb(g) ->> 'rngmultitypid')::oid)
    UNION ALL
    SELECT attnum, atttypid, atttypmod FROM pg_catalog.pg_attribute
    WHERE attrelid = b.typrelid AND attnum > 0 AND NOT attisdropped)`;
}

/**
 * The column types, then their parts, and so on, with one row of arrays for each level. With a row for each type, the
 * planner expects so many rows that it spends a second on JIT compilation.
 */
const TYPE_LEVELS = `levels(type_oids, modifiers) AS (
  SELECT array_agg(atttypid), array_agg(atttypmod)
  FROM (SELECT DISTINCT a.atttypid, a.atttypmod FROM ${TABLE_COLUMNS} WHERE ${IS_LISTED_TABLE}) column_types
  UNION ALL
  SELECT next_level.* FROM levels, LATERAL (
    SELECT array_agg(type_oid), array_agg(modifier) FROM (
      SELECT DISTINCT p.type_oid, p.modifier FROM unnest(type_oids, modifiers) u(type_oid, modifier)
      JOIN pg_catalog.pg_type b ON b.oid = u.type_oid, LATERAL ${selectPartTypes('u.modifier')} p
    ) part_types
  ) next_level
  WHERE cardinality(type_oids) > 0
)`;

/** One row for each distinct type in `levels`, with domains resolved to their base type and arrays to their element. */
export const TYPES_SQL = `
WITH RECURSIVE ${TYPE_LEVELS}, resolved(type_oid, modifier, base_oid, base_modifier) AS (
  SELECT DISTINCT type_oid, modifier, type_oid, modifier FROM levels, unnest(type_oids, modifiers) u(type_oid, modifier)
  UNION ALL
  SELECT r.type_oid, r.modifier, t.typbasetype, t.typtypmod
  FROM resolved r JOIN pg_catalog.pg_type t ON t.oid = r.base_oid AND t.typtype = 'd'
)
SELECT r.type_oid || ':' || r.modifier AS type_key, format_type(r.type_oid, r.modifier) AS name,
  format_type(r.base_oid, r.base_modifier) AS formatted_base_name, e.typname AS base_name,
  e.oid <> b.oid AS is_array, e.typtype = 'c' AS is_composite, e.typtype = 'e' AS is_enum,
  (SELECT json_agg(p.type_oid || ':' || p.modifier ORDER BY p.position)
    FROM ${selectPartTypes('r.base_modifier')} p) AS part_type_keys,
  declared.typnotnull AS is_not_null, declared.typdefault AS default_expression,
  (SELECT json_agg(enumlabel ORDER BY enumsortorder) FROM pg_catalog.pg_enum WHERE enumtypid = e.oid) AS enum_values,
  e.typtype IN ('r', 'm') OR (e.typtype = 'e' AND declared.typtype <> 'd') OR e.typname IN ('varchar', 'cidr')
    OR e.oid IN (SELECT o.opcintype FROM pg_catalog.pg_opclass o
      JOIN pg_catalog.pg_am m ON m.oid = o.opcmethod AND m.amname = 'btree' AND o.opcdefault
      WHERE e.typtype <> 'p') AS is_comparable
FROM resolved r
JOIN pg_catalog.pg_type declared ON declared.oid = r.type_oid
JOIN pg_catalog.pg_type b ON b.oid = r.base_oid AND b.typtype <> 'd'
JOIN pg_catalog.pg_type e ON e.oid = CASE WHEN b.typcategory = 'A' AND b.typelem <> 0 THEN b.typelem ELSE b.oid END`;

export const INDEX_KEYS_SQL = `
SELECT k.indrelid AS table_oid, k.name, k.indisunique AS is_unique, k.indisprimary AS is_primary,
  pg_get_expr(k.indpred, k.indrelid, true) AS predicate,
  COALESCE(a.attname::text, pg_get_indexdef(k.indexrelid, k.key_index + 1, true)) AS key_text,
  k.indoption[k.key_index] & 1 = 1 AS is_descending
FROM (
  SELECT i.*, c.relname AS name, generate_series(0, i.indnkeyatts - 1) AS key_index
  FROM pg_catalog.pg_index i JOIN pg_catalog.pg_class c ON c.oid = i.indexrelid
  WHERE c.relnamespace = ${SCHEMA_OID}
) k
LEFT JOIN pg_catalog.pg_attribute a ON a.attrelid = k.indrelid AND a.attnum = k.indkey[k.key_index]
ORDER BY k.indisprimary DESC, k.name, k.key_index`;

/** Omits the copies that the server creates for each partition of a referenced table. */
export const FOREIGN_KEYS_SQL = `
SELECT f.confupdtype AS update_action, f.confdeltype AS delete_action,
  cn.nspname AS schema_name, c.relname AS table_name, ${selectColumnNames('f.conrelid', 'f.conkey')} AS column_names,
  rn.nspname AS referenced_schema_name, r.relname AS referenced_table_name,
  ${selectColumnNames('f.confrelid', 'f.confkey')} AS referenced_column_names
FROM pg_catalog.pg_constraint f
JOIN pg_catalog.pg_class c ON c.oid = f.conrelid
JOIN pg_catalog.pg_namespace cn ON cn.oid = c.relnamespace
JOIN pg_catalog.pg_class r ON r.oid = f.confrelid
JOIN pg_catalog.pg_namespace rn ON rn.oid = r.relnamespace
WHERE f.contype = 'f' AND ${SCHEMA_OID} IN (cn.oid, rn.oid)
  AND NOT EXISTS (SELECT FROM pg_catalog.pg_constraint p WHERE p.oid = f.conparentid AND p.conrelid = f.conrelid)
ORDER BY c.relname, f.conname`;
