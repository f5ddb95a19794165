import { randomUUID } from 'node:crypto';
import type { Cell } from '../../../modules/database-driver/src';
import { getSqlDialect } from '../../../src/engines/getSqlDialect';
import type { Catalog, Table } from '../../../src/engines/sql/catalog/Catalog';
import { findTable, getColumn } from '../../../src/engines/sql/catalog/catalogLookup';
import { fetchPage, type Page } from '../../../src/engines/sql/page/fetchPage';
import { EMPTY_FILTER, type Filter, type FilterOperator } from '../../../src/engines/sql/page/Filter';
import { FIRST_PAGE_CURSOR, type PageRequest } from '../../../src/engines/sql/page/tableStatements';
import { commitEdits, type CommitReport } from '../../../src/features/data-grid/commit/commitEdits';
import { resolveTableEdits } from '../../../src/features/data-grid/commit/resolveTableEdits';
import type { DatabaseScope } from '../../../src/features/data-grid/DatabaseScope';
import { adaptColumnToCell, resolveDraft } from '../../../src/features/data-grid/editors/ValueDraft';
import { listEffectiveEdits } from '../../../src/features/data-grid/edits/editList';
import { EditQueue } from '../../../src/features/data-grid/edits/EditQueue';
import { getDuplicateValues } from '../../../src/features/data-grid/edits/getDuplicateValues';
import { getRowTexts } from '../getRowTexts';
import type { TestSession } from '../sessions/openTestSession';

export const FIRST_PAGE: PageRequest = { filter: EMPTY_FILTER, sort: null, pageSize: 50, cursor: FIRST_PAGE_CURSOR };

export function createFilter(columnName: string, operator: FilterOperator, value = ''): Filter {
  return { conditions: [{ columnName, operator, value }], combinator: 'AND' };
}

/** Does to one table what the Data tab does, through the same functions and without React. */
export class TestTable {
  readonly scope: DatabaseScope;
  readonly queue: EditQueue;
  readonly catalog: Catalog;
  readonly definition: Table;
  private readonly testSession: TestSession;

  static async open(testSession: TestSession, tableName: string, schemaName: string | null = null): Promise<TestTable> {
    const { session } = testSession;
    const scope = {
      session,
      databaseName: session.state.getState().database,
      dialect: getSqlDialect(session.profile.engine),
    };
    const catalog = await scope.dialect.loadCatalog(session.browse, schemaName);
    const definition = findTable(catalog, tableName);
    if (!definition) throw new Error(`schema ${catalog.schemaName} has no table ${tableName}`);
    return new TestTable(testSession, scope, catalog, definition);
  }

  private constructor(testSession: TestSession, scope: DatabaseScope, catalog: Catalog, definition: Table) {
    const { session, stores, services } = testSession;
    this.testSession = testSession;
    this.scope = scope;
    this.catalog = catalog;
    this.definition = definition;
    this.queue = new EditQueue(
      stores.pendingEdits,
      { profileId: session.profile.id, databaseName: scope.databaseName },
      services.createUuid,
    );
  }

  readPage(request: Partial<PageRequest> = {}): Promise<Page> {
    return fetchPage(this.scope.session.browse, this.scope.dialect, this.definition, { ...FIRST_PAGE, ...request });
  }

  async readTexts(request?: Partial<PageRequest>): Promise<(string | null)[][]> {
    return getRowTexts((await this.readPage(request)).rows);
  }

  /** Follows the cursors to the end, and returns the first column of each page. */
  async readIdPages(request: Partial<PageRequest> = {}): Promise<number[][]> {
    const { rows, nextCursor } = await this.readPage(request);
    const ids = getRowTexts(rows).map(([id]) => Number(id));
    return nextCursor ? [ids, ...(await this.readIdPages({ ...request, cursor: nextCursor }))] : [ids];
  }

  async readRow(rowIndex: number): Promise<Cell[]> {
    const row = (await this.readPage()).rows[rowIndex];
    if (!row) throw new Error(`table ${this.definition.name} has no row at rowIndex ${rowIndex}`);
    return row;
  }

  /** Queues `text` as the cell editor does, or NULL. It throws where the editor would refuse the text. */
  async editCell(rowIndex: number, columnName: string, text: string | null): Promise<void> {
    const row = await this.readRow(rowIndex);
    const storedCell = row[this.definition.columns.indexOf(getColumn(this.definition, columnName))];
    this.queue.setCell(
      this.definition,
      row,
      columnName,
      text === null ? null : this.parseText(columnName, text, storedCell),
    );
  }

  addRow(texts: Record<string, string>): void {
    const values = Object.entries(texts).map(([columnName, text]) => ({
      columnName,
      value: this.parseText(columnName, text),
    }));
    this.queue.saveNewRow(this.definition, randomUUID(), values);
  }

  async duplicateRow(rowIndex: number): Promise<void> {
    const values = getDuplicateValues(this.definition, await this.readRow(rowIndex));
    this.queue.saveNewRow(this.definition, randomUUID(), values);
  }

  async deleteRow(rowIndex: number): Promise<void> {
    this.queue.deleteRow(this.definition, await this.readRow(rowIndex));
  }

  commitEdits(signal?: AbortSignal): Promise<CommitReport> {
    const tableEdits = resolveTableEdits(listEffectiveEdits(this.queue.listEdits()), [this.catalog]);
    return commitEdits(
      { scope: this.scope, queue: this.queue, history: this.testSession.stores.history, signal },
      tableEdits,
    );
  }

  private parseText(columnName: string, text: string, storedCell?: Cell): Cell {
    const column = adaptColumnToCell(getColumn(this.definition, columnName), storedCell);
    const { cell, problem } = resolveDraft(this.scope.dialect.values, column, { text }, storedCell);
    if (problem) throw new Error(`column ${columnName} refuses ${text}: ${problem.code}`);
    return cell ?? null;
  }
}
