import type { TypeCategory } from '../../../engines/sql/catalog/Catalog';

export interface GridColumn {
  name: string;
  typeName: string;
  /** Replaces `typeName` in the header. */
  shortTypeName?: string;
  category?: TypeCategory;
  isPrimaryKey?: boolean;
  isForeignKey?: boolean;
}

export interface GridSort {
  columnIndex: number;
  direction: 'asc' | 'desc';
}
