import type { Cell } from '../../../modules/database-driver/src';
import type { Catalog, TypeCategory } from './catalog/Catalog';
import type { DefinitionDialect } from './definition/DefinitionDialect';
import type { EditDialect } from './edit/EditDialect';
import type { ExportDialect } from './ExportDialect';
import type { SessionDialect } from './SessionDialect';
import type { ImportDialect } from './import/ImportDialect';
import type { PageHints } from './page/PageHints';
import type { PlanDialect } from './plan/Plan';
import type { SqlExecutor } from './SqlExecutor';
import type { SqlSyntax } from './syntax/SqlSyntax';
import type { ValueDialect } from './values/ValueDialect';

/** What differs between the SQL engines. Shared code asks a dialect and never tests an engine's name. */
export interface SqlDialect {
  quoteIdentifier(name: string): string;
  /** Returns a literal that has the same meaning under every server setting. */
  formatLiteral(cell: Cell): string;
  /** Returns the placeholder of a 1-based parameter position. Null where values are sent as literals. */
  formatPlaceholder: ((position: number) => string) | null;
  /** Classifies the `typeName` of a result column. */
  getTypeCategory(typeName: string): TypeCategory;
  /** Loads the default schema when `schemaName` is null. */
  loadCatalog(executor: SqlExecutor, schemaName: string | null): Promise<Catalog>;
  definition: DefinitionDialect;
  syntax: SqlSyntax;
  plan: PlanDialect;
  values: ValueDialect;
  pageHints?: PageHints;
  edit: EditDialect;
  import: ImportDialect;
  export?: ExportDialect;
  session: SessionDialect;
}
