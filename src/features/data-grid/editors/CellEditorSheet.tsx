import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Cell } from '../../../../modules/database-driver/src';
import { areCellsEqual } from '../../../encoding/cells';
import type { Column } from '../../../engines/sql/catalog/Catalog';
import type { ValueDialect } from '../../../engines/sql/values/ValueDialect';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { useValueProblemText } from './useValueProblemText';
import { adaptColumnToCell, canIgnoreProblem, resolveDraft, type ValueDraft } from './ValueDraft';
import { ValueEditor } from './ValueEditor';

interface CellEditorSheetProps {
  values: ValueDialect;
  column: Column;
  cell: Cell;
  onSave: (cell: Cell) => void;
  onClose: () => void;
}

export function CellEditorSheet({
  values,
  column: tableColumn,
  cell,
  onSave,
  onClose,
}: CellEditorSheetProps): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const getProblemText = useValueProblemText();
  const [draft, setDraft] = useState<ValueDraft>({ cell });
  const [rejectedDraft, setRejectedDraft] = useState<ValueDraft | null>(null);
  const column = adaptColumnToCell(tableColumn, cell);
  const resolved = resolveDraft(values, column, draft, cell);
  const newCell = resolved.cell ?? null;
  const canSaveAnyway = draft === rejectedDraft && canIgnoreProblem(values, resolved);

  function submitDraft(): void {
    if (resolved.problem && !canSaveAnyway) setRejectedDraft(draft);
    else onSave(newCell);
  }

  return (
    <Sheet
      title={t('editor.title')}
      closeButton="cancel"
      hasUnsavedChanges={!areCellsEqual(newCell, cell)}
      footer={
        <View style={styles.buttons}>
          {column.isNullable && (
            <Button
              label={t('editor.setNull')}
              variant="secondary"
              style={styles.button}
              onPress={() => onSave(null)}
            />
          )}
          <Button
            label={canSaveAnyway ? t('editor.saveAnyway') : t('shared:save')}
            style={styles.button}
            onPress={submitDraft}
          />
        </View>
      }
      onClose={onClose}
    >
      <ValueEditor
        values={values}
        column={column}
        draft={draft}
        error={draft === rejectedDraft ? getProblemText(resolved.problem) : undefined}
        isStandalone
        onChange={setDraft}
        onSubmit={submitDraft}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%' },
});
