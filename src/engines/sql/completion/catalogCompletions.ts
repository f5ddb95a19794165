import type { Completion } from '../../Completion';
import type { Catalog, ForeignKey, Table, TableName } from '../catalog/Catalog';
import type { SqlDialect } from '../SqlDialect';
import { formatName, formatTableName } from './formatName';
import type { QueryScope, TableReference } from './readQueryScope';

export interface CompletionSource {
  dialect: SqlDialect;
  /** Undefined until the catalog has loaded. */
  catalog: Catalog | undefined;
  scope: QueryScope;
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

function refersTo(reference: TableReference, table: TableName): boolean {
  return (
    isSameName(reference.name, table.name) && isSameName(reference.schemaName ?? table.schemaName, table.schemaName)
  );
}

export function listTableColumns(table: Table, dialect: SqlDialect): Completion[] {
  return table.columns.map(({ name, shortTypeName }) => ({
    label: name,
    detail: shortTypeName,
    insertText: formatName(name, dialect),
  }));
}

export function listReferenceColumns(reference: TableReference, source: CompletionSource): Completion[] {
  const derivedNames = source.scope.derivedTables.get(reference.name.toLowerCase());
  if (derivedNames) return derivedNames.map((name) => ({ label: name, insertText: formatName(name, source.dialect) }));
  const tables = source.catalog?.tables.filter((table) => refersTo(reference, table)) ?? [];
  return tables.flatMap((table) => listTableColumns(table, source.dialect));
}

/** With several tables in scope, each column is inserted with its qualifier so that it cannot be ambiguous. */
export function listScopeColumns(source: CompletionSource): Completion[] {
  const { references } = source.scope;
  return references.flatMap((reference) => {
    const columns = listReferenceColumns(reference, source);
    if (references.length === 1) return columns;
    const qualifier = reference.qualifier.text;
    return columns.map((column) => ({ ...column, detail: qualifier, insertText: `${qualifier}.${column.insertText}` }));
  });
}

/** Tables that a foreign key links to one in scope come first. */
export function listTables({ catalog, dialect, scope }: CompletionSource, isSchemaTyped: boolean): Completion[] {
  if (!catalog) return [];
  const isInScope = (table: TableName): boolean => scope.references.some((reference) => refersTo(reference, table));
  const linkedTables = [
    ...catalog.foreignKeys.filter((key) => isInScope(key.table)).map((key) => key.referencedTable),
    ...catalog.foreignKeys.filter((key) => isInScope(key.referencedTable)).map((key) => key.table),
  ].filter(({ schemaName }) => schemaName === catalog.schemaName);
  const linkedNames = new Set(linkedTables.map(({ name }) => name));
  return [...catalog.tables.filter(({ name }) => linkedNames.has(name)), ...catalog.tables].map(({ name }) => ({
    label: name,
    insertText: `${isSchemaTyped ? formatName(name, dialect) : formatTableName(name, catalog, dialect)} `,
  }));
}

function formatJoinCondition(key: ForeignKey, from: TableReference, to: TableReference, dialect: SqlDialect): string {
  const formatColumn = (reference: TableReference, name = ''): string =>
    `${reference.qualifier.text}.${formatName(name, dialect)}`;
  return key.columnNames
    .map((name, index) => `${formatColumn(to, key.referencedColumnNames[index])} = ${formatColumn(from, name)}`)
    .join(' AND ');
}

/** Returns a condition for each foreign key between the last table before `cursorIndex` and an earlier one. */
export function listJoinConditions({ catalog, dialect, scope }: CompletionSource, cursorIndex: number): string[] {
  const [joined, ...earlierReferences] = scope.references
    .filter((reference) => reference.qualifier.end <= cursorIndex)
    .sort((first, second) => second.qualifier.start - first.qualifier.start);
  if (!catalog || !joined) return [];

  const listConditions = (from: TableReference, to: TableReference): string[] =>
    catalog.foreignKeys
      .filter((key) => refersTo(from, key.table) && refersTo(to, key.referencedTable))
      .map((key) => formatJoinCondition(key, from, to, dialect));
  return earlierReferences.flatMap((earlier) => [
    ...listConditions(joined, earlier),
    ...listConditions(earlier, joined),
  ]);
}
