import { getSqlDialect } from '../../../src/engines/getSqlDialect';
import { findTable } from '../../../src/engines/sql/catalog/catalogLookup';
import { EMPTY_FILTER, type Filter } from '../../../src/engines/sql/page/Filter';
import { buildTableSelect } from '../../../src/engines/sql/page/tableStatements';
import { runStatement } from '../../../src/engines/sql/SqlExecutor';
import { createQueryRowStream } from '../../../src/features/export/createQueryRowStream';
import type { ExportSource } from '../../../src/features/export/ExportSource';
import { type ExportRequest, runExport } from '../../../src/features/export/runExport';
import type { ImportReport } from '../../../src/features/import/job/ImportReport';
import { DEFAULT_ROW_RULES, type ImportRequest } from '../../../src/features/import/job/ImportRequest';
import { runImport } from '../../../src/features/import/job/runImport';
import type { ColumnChoices } from '../../../src/features/import/plan/ColumnPlan';
import { getImportMapping } from '../../../src/features/import/plan/getImportMapping';
import { planColumns } from '../../../src/features/import/plan/planColumns';
import type { OpenByteReader } from '../../../src/formats/csv/readCsvRecords';
import { suggestCsvOptions } from '../../../src/formats/csv/suggestCsvOptions';
import { summarizeCsv } from '../../../src/formats/csv/summarizeCsv';
import type { ExportFormat } from '../../../src/formats/export/exportFormats';
import type { TestSession } from '../sessions/openTestSession';
import { openMemoryReader } from './openMemoryReader';

type ImportOverrides = Partial<ImportRequest> & { choices?: ColumnChoices };
type TableExportOverrides = Partial<ExportRequest> & { filter?: Filter };

/** Makes the calls that the import wizard and the export sheet make, without their screens. */
export interface TransferClient extends TestSession {
  /** Accepts the wizard's suggestions, and plans a new table when `tableName` does not exist. */
  planImport(tableName: string, openReader: OpenByteReader, choices?: ColumnChoices): Promise<ImportRequest>;
  importCsv(tableName: string, content: string | Uint8Array, overrides?: ImportOverrides): Promise<ImportReport>;
  planTableExport(tableName: string, format: ExportFormat, filter?: Filter): Promise<ExportRequest>;
  /** Returns the exported file's text, as does `exportResult`. */
  exportTable(tableName: string, format: ExportFormat, overrides?: TableExportOverrides): Promise<string>;
  exportResult(sql: string, format: ExportFormat, overrides?: Partial<ExportRequest>): Promise<string>;
}

export function createTransferClient(testSession: TestSession): TransferClient {
  const { browse, profile } = testSession.session;
  const { files } = testSession.services;
  const dialect = getSqlDialect(profile.engine);

  const planImport: TransferClient['planImport'] = async (tableName, openReader, choices = {}) => {
    const catalog = await dialect.loadCatalog(browse, null);
    const csvOptions = await suggestCsvOptions(openReader, 'UTF-8');
    const summary = await summarizeCsv(openReader, csvOptions);
    const plans = planColumns(summary, findTable(catalog, tableName) ?? null, dialect, choices);
    return { dialect, openReader, csvOptions, ...getImportMapping(plans, catalog, tableName), ...DEFAULT_ROW_RULES };
  };

  function planExport(name: string, source: ExportSource, format: ExportFormat): ExportRequest {
    return { name, source, dialect, format, formulaHandling: 'ask', signal: new AbortController().signal };
  }

  const planTableExport: TransferClient['planTableExport'] = async (tableName, format, filter = EMPTY_FILTER) => {
    const table = findTable(await dialect.loadCatalog(browse, null), tableName);
    if (!table) throw new Error(`tableName must name a table, received ${tableName}`);
    const streamRows = createQueryRowStream(browse, buildTableSelect(dialect, table, { filter, sort: null }));
    return planExport(tableName, { columns: table.columns, rows: [], streamRows }, format);
  };

  async function exportText(request: ExportRequest): Promise<string> {
    return Buffer.from(await files.readBytes(await runExport(files, request))).toString();
  }

  return {
    ...testSession,
    planImport,
    planTableExport,
    importCsv: async (tableName, content, { choices, ...overrides } = {}) =>
      runImport(browse, { ...(await planImport(tableName, () => openMemoryReader(content), choices)), ...overrides }),
    exportTable: async (tableName, format, { filter, ...overrides } = {}) =>
      exportText({ ...(await planTableExport(tableName, format, filter)), ...overrides }),
    exportResult: async (sql, format, overrides) =>
      exportText({ ...planExport('result', await runStatement(browse, { sql }), format), ...overrides }),
  };
}
