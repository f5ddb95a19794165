import type { Statement } from '../../../modules/database-driver/src';
import type { TableName } from '../sql/catalog/Catalog';
import { queryRecords, type ResultRecord } from '../sql/catalog/queryRecords';
import type { DefinitionDialect } from '../sql/definition/DefinitionDialect';
import { formatDdlScript } from '../sql/definition/formatDdlScript';
import { readTriggerEvent } from '../sql/definition/readTriggerEvent';
import { quoteTableName } from '../sql/quoteTableName';
import { quoteStandardIdentifier } from '../sql/quoteText';
import {
  COLUMNS_SQL,
  COMMENTS_SQL,
  CONSTRAINTS_SQL,
  INDEXES_SQL,
  RELATION_SQL,
  TRIGGERS_SQL,
} from './postgresqlDefinitionSql';
import { postgresqlSyntax } from './postgresqlSyntax';

const OBJECT_TYPES: Record<string, string> = { v: 'VIEW', m: 'MATERIALIZED VIEW', f: 'FOREIGN TABLE' };
const IDENTITY_KINDS: Record<string, string> = { a: 'ALWAYS', d: 'BY DEFAULT' };
const GENERATED_KINDS: Record<string, string> = { s: 'STORED', v: 'VIRTUAL' };

type RelationParts = Record<'columns' | 'constraints' | 'indexes' | 'triggers' | 'comments', ResultRecord[]>;

function bindTable(sql: string, table: TableName): Statement {
  return { sql, parameters: [quoteTableName({ quoteIdentifier: quoteStandardIdentifier }, table)] };
}

/** Returns the clause with a leading space, or an empty string when `value` is null. */
function formatClause(prefix: string, value: string | null, suffix = ''): string {
  return value === null ? '' : ` ${prefix}${value}${suffix}`;
}

function getObjectType(relation: ResultRecord): string {
  return OBJECT_TYPES[relation.getText('kind')] ?? 'TABLE';
}

function formatValueSource(column: ResultRecord): string {
  const identityKind = IDENTITY_KINDS[column.getText('identity_kind')];
  const generatedKind = GENERATED_KINDS[column.getText('generated_kind')];
  if (identityKind)
    return ` GENERATED ${identityKind} AS IDENTITY${formatClause('(', column.findText('sequence_options'), ')')}`;
  if (generatedKind) return ` GENERATED ALWAYS AS (${column.getText('expression')}) ${generatedKind}`;
  return formatClause('DEFAULT ', column.findText('expression'));
}

function formatColumn(column: ResultRecord): string {
  return [
    `${column.getText('name')} ${column.getText('type_name')}`,
    formatClause('COLLATE ', column.findText('collation_name')),
    formatValueSource(column),
    column.getBoolean('is_not_null') ? ' NOT NULL' : '',
  ].join('');
}

function formatCreateStatement(relation: ResultRecord, { columns, constraints }: RelationParts): string {
  const persistence = relation.getBoolean('is_unlogged') ? 'UNLOGGED ' : '';
  const heading = `CREATE ${persistence}${getObjectType(relation)} ${relation.getText('qualified_name')}`;
  const options = formatClause('WITH (', relation.findText('options'), ')');
  const viewQuery = relation.findText('view_query');
  if (viewQuery !== null) return `${heading}${options} AS\n${viewQuery.replace(/;$/, '')}`;

  const elements = [...columns.map(formatColumn), ...constraints.map((constraint) => constraint.getText('sql'))];
  const elementList = elements.length > 0 ? ` (\n  ${elements.join(',\n  ')}\n)` : '';
  const parentNames = relation.findText('parent_names');
  const partitionBound = relation.findText('partition_bound');
  return [
    heading,
    partitionBound === null
      ? (elementList || ' ()') + formatClause('INHERITS (', parentNames, ')')
      : ` PARTITION OF ${parentNames}${elementList} ${partitionBound}`,
    formatClause('PARTITION BY ', relation.findText('partition_key')),
    options,
    formatClause('SERVER ', relation.findText('server_name')),
    formatClause('OPTIONS (', relation.findText('server_options'), ')'),
  ].join('');
}

function listStatements(relation: ResultRecord, parts: RelationParts): string[] {
  const name = relation.getText('qualified_name');
  const serialColumns = parts.columns.filter(
    (column) => column.findText('sequence_name') !== null && column.getText('identity_kind') === '',
  );
  const ownTriggers = parts.triggers.filter((trigger) => !trigger.getBoolean('is_inherited'));
  return [
    ...serialColumns.map(
      (column) =>
        `CREATE SEQUENCE ${column.getText('sequence_name')} AS ${column.getText('sequence_type')}` +
        formatClause('', column.findText('sequence_options')),
    ),
    formatCreateStatement(relation, parts),
    ...serialColumns.map(
      (column) => `ALTER SEQUENCE ${column.getText('sequence_name')} OWNED BY ${name}.${column.getText('name')}`,
    ),
    ...[...parts.indexes, ...ownTriggers].map((record) => record.getText('sql')),
    ...parts.triggers
      .filter((trigger) => !trigger.getBoolean('is_enabled'))
      .map((trigger) => `ALTER TABLE ${name} DISABLE TRIGGER ${trigger.getText('quoted_name')}`),
    ...parts.comments.map((comment) => {
      const columnName = comment.findText('column_name');
      const target = columnName === null ? `${getObjectType(relation)} ${name}` : `COLUMN ${name}.${columnName}`;
      return `COMMENT ON ${target} IS ${comment.getText('literal')}`;
    }),
  ];
}

/** PostgreSQL has no SHOW CREATE TABLE, so the script is assembled from pg_catalog. */
export const postgresqlDefinition: DefinitionDialect = {
  async loadTriggers(executor, table) {
    const { triggers } = await queryRecords(executor, { triggers: bindTable(TRIGGERS_SQL, table) });
    return triggers.map((record) => ({
      name: record.getText('name'),
      event: readTriggerEvent(record.getText('sql'), postgresqlSyntax),
      isEnabled: record.getBoolean('is_enabled'),
      sql: record.getText('sql'),
    }));
  },

  async loadDdl(executor, table) {
    const { relations, ...parts } = await queryRecords(executor, {
      relations: bindTable(RELATION_SQL, table),
      columns: bindTable(COLUMNS_SQL, table),
      constraints: bindTable(CONSTRAINTS_SQL, table),
      indexes: bindTable(INDEXES_SQL, table),
      triggers: bindTable(TRIGGERS_SQL, table),
      comments: bindTable(COMMENTS_SQL, table),
    });
    return formatDdlScript(
      table,
      relations.flatMap((relation) => listStatements(relation, parts)),
    );
  },
};
