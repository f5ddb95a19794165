import type { TableName } from '../../engines/sql/catalog/Catalog';
import type { Filter } from '../../engines/sql/page/Filter';

interface ObjectVisit extends TableName {
  id: number;
  filter: Filter | null;
}

interface Selection {
  schemaName: string | null;
  /** The path along foreign keys that led to the selected object, which is the last entry. */
  visits: ObjectVisit[];
  lastVisitId: number;
}

export type SelectionAction =
  | { type: 'selectSchema'; schemaName: string | null }
  | { type: 'selectObject'; object: TableName; filter?: Filter }
  | { type: 'closeObject' };

export const EMPTY_SELECTION: Selection = { schemaName: null, visits: [], lastVisitId: 0 };

export function reduceSelection(selection: Selection, action: SelectionAction): Selection {
  switch (action.type) {
    case 'selectSchema':
      return { ...selection, schemaName: action.schemaName, visits: [] };
    case 'selectObject': {
      const { schemaName, name } = action.object;
      const visit = { id: selection.lastVisitId + 1, schemaName, name, filter: action.filter ?? null };
      return { schemaName, visits: action.filter ? [...selection.visits, visit] : [visit], lastVisitId: visit.id };
    }
    case 'closeObject': {
      const visits = selection.visits.slice(0, -1);
      return { ...selection, schemaName: visits.at(-1)?.schemaName ?? selection.schemaName, visits };
    }
  }
}
