import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column, Table } from '../../../engines/sql/catalog/Catalog';
import type { Filter, FilterCondition } from '../../../engines/sql/page/Filter';
import { findConditionProblem } from '../../../engines/sql/page/findConditionProblem';
import { formatFilter } from '../../../engines/sql/page/formatFilter';
import { SqlCodeBlock } from '../../query-editor/SqlCodeBlock';
import { useValueProblemText } from '../editors/useValueProblemText';
import { FilterSheet, type FilterSheetProps } from '../filter/FilterSheet';
import { useDatabaseScope } from '../useDatabaseScope';

interface TableFilterSheetProps extends Pick<FilterSheetProps, 'filter' | 'onApply' | 'onClose'> {
  table: Table;
}

/** The filter builder with a table's type checks and a preview of the WHERE clause. */
export function TableFilterSheet({ table, ...sheetProps }: TableFilterSheetProps): ReactNode {
  const { t } = useTranslation('errors');
  const { dialect } = useDatabaseScope();
  const getProblemText = useValueProblemText();

  function findColumn({ columnName }: FilterCondition): Column | undefined {
    return table.columns.find(({ name }) => name === columnName);
  }

  function validateCondition(condition: FilterCondition): string | undefined {
    const column = findColumn(condition);
    return column ? getProblemText(findConditionProblem(dialect.values, column, condition)) : t('columnNotFound');
  }

  function renderPreview(filter: Filter): ReactNode {
    if (!filter.conditions.every(findColumn)) return null;
    return (
      <SqlCodeBlock
        sql={`WHERE ${formatFilter(dialect, table, filter, dialect.formatLiteral)}`}
        syntax={dialect.syntax}
      />
    );
  }

  return (
    <FilterSheet
      columns={table.columns}
      validateCondition={validateCondition}
      renderPreview={renderPreview}
      {...sheetProps}
    />
  );
}
