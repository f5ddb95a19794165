export type TextRow = (string | null)[];

export interface SqlAdmin {
  /** Runs the statements in order and returns the rows of the last one as text. Rejects on the first error. */
  runSql(...statements: string[]): Promise<TextRow[]>;
}

export function createSqlAdmin(runStatement: (sql: string) => Promise<TextRow[]>): SqlAdmin {
  return {
    async runSql(...statements) {
      let rows: TextRow[] = [];
      for (const sql of statements) rows = await runStatement(sql);
      return rows;
    },
  };
}
