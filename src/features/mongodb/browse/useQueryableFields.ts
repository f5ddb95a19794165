import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import { summarizeFields } from '../../../engines/mongodb/catalog/summarizeFields';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import type { GridColumn } from '../../data-grid/grid/GridColumn';
import { getFieldSampleQuery } from '../catalogQueries';
import { useMongodbScope } from '../useMongodbScope';
import type { CollectionView } from './useCollectionView';

export interface FieldSource {
  collection: Collection;
  view: CollectionView;
  /** The documents of the current page. */
  documents: readonly JsonObject[] | undefined;
}

/** Lists the fields to filter and sort by: those of the page, of a sample, and of the current filter and sort. */
export function useQueryableFields({ collection, view, documents }: FieldSource): GridColumn[] {
  const { data: sample } = useQuery(getFieldSampleQuery(useMongodbScope(), collection));
  const pageFields = useMemo(() => summarizeFields(documents ?? []), [documents]);
  const columns = [...pageFields, ...(sample?.fields ?? [])]
    .filter((field) => field.isQueryable)
    .map(({ path, types }) => ({ name: path, typeName: types.map(({ type }) => type).join(' | ') }));
  const usedNames = [view.sort?.columnName ?? '_id', ...view.filter.conditions.map(({ columnName }) => columnName)];

  const typeNames = new Map(columns.map(({ name, typeName }) => [name, typeName]));
  return Array.from(new Set([...typeNames.keys(), ...usedNames]), (name) => ({
    name,
    typeName: typeNames.get(name) ?? '',
  }));
}
