/** Optimizer hints for the statements that read a table's rows. */
export interface PageHints {
  /** Follows SELECT in a statement that has an ORDER BY. */
  sort?: string;
  /** Follows the table name, and makes the engine scan a table that has no row id in storage order. */
  storageOrder?: string;
}
