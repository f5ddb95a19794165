export type TypeCategory =
  | 'integer'
  | 'decimal'
  | 'float'
  | 'boolean'
  | 'text'
  | 'enum'
  | 'date'
  | 'time'
  | 'timestamp'
  | 'json'
  | 'uuid'
  | 'binary'
  | 'other';

/** A constraint that the type does not have is absent. A domain has the constraints of its base type. */
export interface ColumnType {
  /** As declared, with modifiers: `numeric(6,2)`. Empty for a SQLite column without a type. */
  typeName: string;
  /** For the grid header: `int8`, `varchar`, `enum`. */
  shortTypeName: string;
  category: TypeCategory;
  /** False when the engine has no `=` and `<` for the type, as for PostgreSQL's `json` and `point`. */
  isComparable: boolean;
  /** In code points. */
  maxLength?: number;
  maxByteCount?: number;
  /** Total digits of a decimal. */
  precision?: number;
  /** Digits after the decimal point, of a number or of seconds. */
  scale?: number;
  /** Inclusive bounds as decimal digits. A boolean has them where the engine stores it as an integer. */
  integerRange?: { min: string; max: string };
  /** Present when a value with a fraction is stored in binary floating point. */
  floatBitCount?: 32 | 64;
  /** True for a vector or a geometric type. The constraints then apply to each number. */
  hasNumberElements?: boolean;
  /** True when a value may include a UTC offset. */
  hasTimeZone?: boolean;
  /** True for MySQL's TIME, which also holds negative values and up to 838 hours. */
  isDuration?: boolean;
  /** True when the type has PostgreSQL's `NaN`, infinities, BC dates or the octal bytes of `"char"`. */
  hasSpecialValues?: boolean;
  enumValues?: string[];
  container?: ContainerType;
  /** The type as which the column stores text that looks like a number, under SQLite's NUMERIC affinity. */
  numberTextType?: ColumnType;
}

/** A PostgreSQL type whose values consist of values of other types. A multirange counts as a range. */
export type ContainerType =
  { kind: 'array' | 'range'; elementType: ColumnType } | { kind: 'composite'; fieldTypes: ColumnType[] };

export interface Column extends ColumnType {
  name: string;
  isNullable: boolean;
  /** An SQL expression, so a text default is quoted. Null when the default is absent or SQL NULL. */
  defaultExpression: string | null;
  /** `byDefault` includes serial, AUTO_INCREMENT and rowid aliases. An `always` column refuses explicit values. */
  identity: 'always' | 'byDefault' | null;
  /** True for a computed column. */
  isGenerated: boolean;
}

interface IndexKey {
  /** A column name, or the text of an expression. */
  text: string;
  isDescending: boolean;
}

export interface Index {
  name: string;
  keys: IndexKey[];
  isUnique: boolean;
  isPrimary: boolean;
  /** The condition of a partial index. */
  predicate: string | null;
}

export interface TableName {
  schemaName: string;
  name: string;
}

export type TableKind = 'table' | 'view' | 'materializedView';

export interface Table extends TableName {
  kind: TableKind;
  columns: Column[];
  /** Column names in key order. Empty when there is no primary key. */
  primaryKey: string[];
  /** SQL expressions of the hidden columns that identify a stored row, such as `ctid`. */
  rowIdExpressions: string[];
  indexes: Index[];
  /** Null when the engine has no statistics. */
  estimatedRowCount: number | null;
  isRowCountExact: boolean;
  /** False for a storage engine without transactions, such as MyISAM. */
  canRollBack: boolean;
}

export interface ForeignKey {
  table: TableName;
  columnNames: string[];
  referencedTable: TableName;
  referencedColumnNames: string[];
  /** `CASCADE`, `SET NULL` and so on. Null when the account may not read it. */
  onUpdate: string | null;
  onDelete: string | null;
}

/** The objects of one schema. On MySQL and MariaDB a schema is a database. */
export interface Catalog {
  /** Null when the connection has no database selected. */
  databaseName: string | null;
  databaseNames: string[];
  /** Empty when no schema is available. */
  schemaName: string;
  schemaNames: string[];
  /** The schema in which the server resolves an unqualified name. */
  defaultSchemaName: string | null;
  /** Tables and views, sorted by name. */
  tables: Table[];
  /** Every foreign key that starts or ends in this schema. */
  foreignKeys: ForeignKey[];
}
