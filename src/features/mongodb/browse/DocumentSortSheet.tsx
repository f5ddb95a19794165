import type { ReactNode } from 'react';
import { SortSheet } from '../../data-grid/table/SortSheet';
import { type FieldSource, useQueryableFields } from './useQueryableFields';

export function DocumentSortSheet({ onClose, ...source }: FieldSource & { onClose: () => void }): ReactNode {
  const columns = useQueryableFields(source);
  return <SortSheet columns={columns} sort={source.view.sort} onSortChange={source.view.setSort} onClose={onClose} />;
}
