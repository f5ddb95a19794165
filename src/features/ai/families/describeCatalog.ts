import type { Catalog, Column, Table, TableName } from '../../../engines/sql/catalog/Catalog';
import { groupBy } from '../../../engines/sql/catalog/groupBy';
import { formatName, formatTableName } from '../../../engines/sql/completion/formatName';
import { quoteText } from '../../../engines/sql/quoteText';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import type { SchemaObject } from '../schema/SchemaObject';

function formatType({ typeName, enumValues }: Column): string {
  return enumValues ? `enum(${enumValues.map((value) => quoteText(value, "'")).join(',')})` : typeName;
}

/** Leaves out defaults, checks, index conditions and view definitions, because they can hold literal values. */
export function describeCatalog(catalog: Catalog, dialect: SqlDialect): SchemaObject[] {
  const formatTable = ({ schemaName, name }: TableName): string =>
    formatTableName(name, { ...catalog, schemaName }, dialect);
  const outgoingKeys = groupBy(catalog.foreignKeys, (key) => formatTable(key.table));
  const incomingKeys = groupBy(catalog.foreignKeys, (key) => formatTable(key.referencedTable));

  function describeTable(table: Table): SchemaObject {
    const name = formatTable(table);
    const foreignKeys = outgoingKeys.get(name) ?? [];

    function formatDefinition(column: Column): string {
      const references = foreignKeys.flatMap(({ columnNames, referencedTable, referencedColumnNames }) => {
        const referencedName = referencedColumnNames[columnNames.indexOf(column.name)];
        return referencedName ? `-> ${formatTable(referencedTable)}.${formatName(referencedName, dialect)}` : [];
      });
      const primaryKeyMark = table.primaryKey.includes(column.name) ? 'PK' : '';
      return [formatType(column), primaryKeyMark, ...references].filter(Boolean).join(' ');
    }

    return {
      name,
      fields: table.columns.map((column) => ({
        name: formatName(column.name, dialect),
        definition: formatDefinition(column),
      })),
      relatedNames: [
        ...foreignKeys.map((key) => formatTable(key.referencedTable)),
        ...(incomingKeys.get(name) ?? []).map((key) => formatTable(key.table)),
      ],
    };
  }

  return catalog.tables.map(describeTable);
}
