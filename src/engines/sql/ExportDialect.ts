/** For an engine whose defaults would change exported values. */
export interface ExportDialect {
  /** The lines before the INSERTs of SQL output. */
  scriptHeader: string;
  scriptFooter: string;
  /** The result types that the server rounds in the user's own queries. */
  roundedTypeNames: string[];
}
