import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { isWritableColumn } from '../../../engines/sql/catalog/catalogLookup';
import { findColumnValue, type ColumnValue } from '../../../engines/sql/edit/RowEdit';
import type { ValueDialect } from '../../../engines/sql/values/ValueDialect';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/FieldError';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useValueProblemText } from './useValueProblemText';
import { adaptColumnToCell, canIgnoreProblem, resolveDraft, type ValueDraft } from './ValueDraft';
import { ValueEditor } from './ValueEditor';

type Drafts = ReadonlyMap<string, ValueDraft>;

interface NewRowSheetProps {
  values: ValueDialect;
  table: Table;
  /** The other columns start with their default. */
  initialValues: ColumnValue[];
  onSave: (newValues: ColumnValue[]) => void;
  onClose: () => void;
}

export function NewRowSheet({ values, table, initialValues, onSave, onClose }: NewRowSheetProps): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const getProblemText = useValueProblemText();
  const [drafts, setDrafts] = useState<Drafts>(new Map());
  const [rejectedDrafts, setRejectedDrafts] = useState<Drafts | null>(null);

  const fields = table.columns.filter(isWritableColumn).map((tableColumn) => {
    const initialCell = findColumnValue(initialValues, tableColumn.name)?.value;
    const column = adaptColumnToCell(tableColumn, initialCell);
    const draft = drafts.get(column.name) ?? { cell: initialCell };
    return { column, draft, ...resolveDraft(values, column, draft, initialCell) };
  });
  const invalidNames = fields.filter(({ problem }) => problem).map(({ column }) => column.name);
  const generatedNames = table.columns.filter((column) => !isWritableColumn(column)).map(({ name }) => name);
  const canSaveAnyway = drafts === rejectedDrafts && fields.every((field) => canIgnoreProblem(values, field));

  function submitRow(): void {
    if (invalidNames.length > 0 && !canSaveAnyway) setRejectedDrafts(drafts);
    else
      onSave(
        fields.flatMap(({ column, cell }) => (cell === undefined ? [] : { columnName: column.name, value: cell })),
      );
  }

  return (
    <Sheet
      title={t('edits.newRow')}
      closeButton="cancel"
      hasUnsavedChanges={drafts.size > 0}
      footer={
        <>
          {rejectedDrafts && invalidNames.length > 0 && (
            <FieldError message={t('editor.checkFields', { names: invalidNames.join(', ') })} />
          )}
          <Button label={canSaveAnyway ? t('editor.saveAnyway') : t('shared:save')} onPress={submitRow} />
        </>
      }
      onClose={onClose}
    >
      {fields.map(({ column, draft, problem }) => (
        <ValueEditor
          key={column.name}
          values={values}
          column={column}
          draft={draft}
          error={rejectedDrafts ? getProblemText(problem) : undefined}
          isNewRow
          onChange={(nextDraft) => setDrafts((currentDrafts) => new Map(currentDrafts).set(column.name, nextDraft))}
        />
      ))}
      {generatedNames.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t('editor.generatedColumns', { names: generatedNames.join(', ') })}
        </Text>
      )}
    </Sheet>
  );
}
