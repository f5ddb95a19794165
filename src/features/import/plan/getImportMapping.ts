import type { Catalog } from '../../../engines/sql/catalog/Catalog';
import type { ImportRequest } from '../job/ImportRequest';
import type { ColumnPlan } from './ColumnPlan';

/** Returns the part of an import request that the column plans decide. */
export function getImportMapping(
  plans: ColumnPlan[],
  catalog: Catalog,
  tableName: string,
): Pick<ImportRequest, 'destination' | 'mappings'> {
  const mappings = plans.flatMap(({ fieldIndex, columnName, notation }) =>
    columnName === null ? [] : [{ fieldIndex, columnName, ...notation }],
  );
  const columns = plans.flatMap(({ columnName, newType }) =>
    columnName !== null && newType ? [{ name: columnName, type: newType }] : [],
  );
  const newTable = { schemaName: catalog.schemaName, name: tableName, columns };
  return { mappings, destination: columns.length > 0 ? { newTable } : { catalog, tableName } };
}
