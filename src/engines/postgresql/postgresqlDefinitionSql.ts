// Each statement takes the quoted, schema-qualified name of a relation as $1, and has no rows when it does not exist.

const RELATION_OID = 'to_regclass($1::text)';

function selectQualifiedName(relationOid: string): string {
  return `(SELECT format('%I.%I', qn.nspname, q.relname) FROM pg_catalog.pg_class q
    JOIN pg_catalog.pg_namespace qn ON qn.oid = q.relnamespace WHERE q.oid = ${relationOid})`;
}

const QUALIFIED_NAME = selectQualifiedName(RELATION_OID);

export const RELATION_SQL = `
SELECT ${QUALIFIED_NAME} AS qualified_name, c.relkind AS kind, c.relpersistence = 'u' AS is_unlogged,
  pg_get_viewdef(c.oid, true) AS view_query, pg_get_partkeydef(c.oid) AS partition_key,
  pg_get_expr(c.relpartbound, c.oid) AS partition_bound, array_to_string(c.reloptions, ', ') AS options,
  (SELECT string_agg(${selectQualifiedName('i.inhparent')}, ', ' ORDER BY i.inhseqno)
    FROM pg_catalog.pg_inherits i WHERE i.inhrelid = c.oid) AS parent_names,
  quote_ident(s.srvname) AS server_name,
  (SELECT string_agg(format('%I %L', option_name, option_value), ', ')
    FROM pg_options_to_table(f.ftoptions)) AS server_options
FROM pg_catalog.pg_class c
LEFT JOIN pg_catalog.pg_foreign_table f ON f.ftrelid = c.oid
LEFT JOIN pg_catalog.pg_foreign_server s ON s.oid = f.ftserver
WHERE c.oid = ${RELATION_OID}`;

/** Lists only the options that differ from those of a default sequence. */
const SEQUENCE_OPTIONS = `NULLIF(concat_ws(' ',
  CASE WHEN s.seqincrement < 0 OR s.seqstart <> s.seqmin THEN 'START WITH ' || s.seqstart END,
  'INCREMENT BY ' || NULLIF(s.seqincrement, 1),
  CASE WHEN s.seqincrement < 0 OR s.seqmin <> 1 THEN 'MINVALUE ' || s.seqmin END,
  CASE WHEN s.seqincrement < 0 OR s.seqmax <> power(2::numeric, st.typlen * 8 - 1) - 1 THEN 'MAXVALUE ' || s.seqmax END,
  'CACHE ' || NULLIF(s.seqcache, 1), CASE WHEN s.seqcycle THEN 'CYCLE' END), '')`;

export const COLUMNS_SQL = `
SELECT quote_ident(a.attname) AS name, format_type(a.atttypid, a.atttypmod) AS type_name,
  a.attnotnull AS is_not_null, a.attidentity AS identity_kind, a.attgenerated AS generated_kind,
  pg_get_expr(d.adbin, d.adrelid) AS expression, owned.sequence_name, owned.sequence_type, owned.sequence_options,
  (SELECT format('%s.%I', collnamespace::regnamespace, collname) FROM pg_catalog.pg_collation
    WHERE oid = a.attcollation AND oid <> t.typcollation) AS collation_name
FROM pg_catalog.pg_attribute a
JOIN pg_catalog.pg_type t ON t.oid = a.atttypid
LEFT JOIN pg_catalog.pg_attrdef d ON d.adrelid = a.attrelid AND d.adnum = a.attnum
LEFT JOIN LATERAL (
  SELECT ${selectQualifiedName('s.seqrelid')} AS sequence_name, format_type(s.seqtypid, NULL) AS sequence_type,
    ${SEQUENCE_OPTIONS} AS sequence_options
  FROM pg_catalog.pg_depend e
  JOIN pg_catalog.pg_sequence s ON s.seqrelid = e.objid AND e.classid = 'pg_catalog.pg_class'::regclass
  JOIN pg_catalog.pg_type st ON st.oid = s.seqtypid
  WHERE e.refclassid = e.classid AND e.refobjid = a.attrelid AND e.refobjsubid = a.attnum
  LIMIT 1
) owned ON true
WHERE a.attrelid = ${RELATION_OID} AND a.attnum > 0 AND a.attislocal AND NOT a.attisdropped
ORDER BY a.attnum`;

export const CONSTRAINTS_SQL = `
SELECT format('CONSTRAINT %I %s', conname, pg_get_constraintdef(oid, true)) AS sql FROM pg_catalog.pg_constraint
WHERE conrelid = ${RELATION_OID} AND conislocal AND conparentid = 0 AND contype IN ('p', 'u', 'f', 'c', 'x')
ORDER BY contype <> 'p', conname`;

/** Omits the indexes that a constraint or a partitioned parent creates. */
export const INDEXES_SQL = `
SELECT pg_get_indexdef(i.indexrelid) AS sql FROM pg_catalog.pg_index i
JOIN pg_catalog.pg_class c ON c.oid = i.indexrelid AND NOT c.relispartition
WHERE i.indrelid = ${RELATION_OID} AND NOT EXISTS (
  SELECT FROM pg_catalog.pg_constraint WHERE conindid = i.indexrelid AND contype IN ('p', 'u', 'x'))
ORDER BY c.relname`;

export const TRIGGERS_SQL = `
SELECT tgname AS name, quote_ident(tgname) AS quoted_name, tgenabled <> 'D' AS is_enabled, pg_get_triggerdef(oid) AS sql,
  EXISTS (SELECT FROM pg_catalog.pg_depend WHERE classid = t.tableoid AND objid = t.oid AND deptype = 'P') AS is_inherited
FROM pg_catalog.pg_trigger t WHERE tgrelid = ${RELATION_OID} AND NOT tgisinternal
ORDER BY tgname`;

export const COMMENTS_SQL = `
SELECT quote_ident(a.attname) AS column_name, quote_literal(d.description) AS literal
FROM pg_catalog.pg_description d
LEFT JOIN pg_catalog.pg_attribute a ON a.attrelid = d.objoid AND a.attnum = d.objsubid
WHERE d.objoid = ${RELATION_OID} AND d.classoid = 'pg_catalog.pg_class'::regclass
ORDER BY d.objsubid`;
