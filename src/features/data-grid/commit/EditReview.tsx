import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { areCellsEqual } from '../../../encoding/cells';
import { findColumnValue, type ColumnValue, type RowEdit } from '../../../engines/sql/edit/RowEdit';
import type { EditFailure } from '../../../engines/sql/edit/writeEdits';
import { Icon } from '../../../ui/Icon';
import { Separator, SEPARATOR_INSET } from '../../../ui/Separator';
import { Text } from '../../../ui/Text';
import { useChangeEdits } from '../edits/usePendingEdits';
import { getCellLabel } from '../grid/CellText';
import { FieldLabel } from '../row-sheet/FieldLabel';
import { FieldValue, ReplacedValue } from '../row-sheet/FieldValue';
import { ChangeRow, ColumnValueList, type Conflict } from './ChangeRow';
import { useFailureText } from './useFailureText';

interface EditReviewProps {
  edit: RowEdit;
  failure: EditFailure | undefined;
  isOrphaned: boolean;
  isDisabled: boolean;
}

/** The changes of one row: a line for each edited cell, or one for a new or deleted row. */
export function EditReview({ edit, failure, isOrphaned, isDisabled }: EditReviewProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const getFailureText = useFailureText();
  const changeEdits = useChangeEdits();
  const keyText = edit.key.map(({ columnName, value }) => `${columnName} = ${getCellLabel(value)}`).join(', ');
  const error = isOrphaned ? t('commit.tableChanged') : failure && getFailureText(failure);
  const removeEdit = (): void => changeEdits((queue) => queue.removeEdits([edit]));

  /** A conflict that the user resolved has the server's values as its old values. */
  function findConflict(oldValues: ColumnValue[], overwriteLabel: string): Conflict | undefined {
    if (failure?.kind !== 'conflict') return undefined;
    const currentValues = failure.currentValues.filter(({ columnName, value }) =>
      oldValues.some((oldValue) => oldValue.columnName === columnName && !areCellsEqual(oldValue.value, value)),
    );
    const onPress = (): void => changeEdits((queue) => queue.rebaseEdit(edit.id, currentValues));
    return currentValues.length > 0 ? { currentValues, overwrite: { label: overwriteLabel, onPress } } : undefined;
  }

  if (edit.operation === 'insert') {
    return (
      <ChangeRow undo={{ label: t('edits.undoInsert'), isDisabled, onPress: removeEdit }} error={error}>
        <FieldLabel name={t('edits.newRow')} detail="" color="success" />
        <ColumnValueList values={edit.newValues} />
        {edit.newValues.length === 0 && (
          <Text variant="caption" color="textMuted">
            {t('edits.allDefaults')}
          </Text>
        )}
      </ChangeRow>
    );
  }
  if (edit.operation === 'delete') {
    return (
      <ChangeRow
        undo={{ label: t('edits.undoDelete'), isDisabled, onPress: removeEdit }}
        conflict={findConflict(edit.oldValues, t('commit.deleteAnyway'))}
        error={error}
      >
        <FieldLabel name={t('edits.deletedRow')} detail={keyText} color="danger" />
      </ChangeRow>
    );
  }

  return edit.oldValues.map((oldValue, index) => {
    const { columnName } = oldValue;
    const undoCell = (): void => changeEdits((queue) => queue.undoCell(edit.id, columnName));
    return (
      <Fragment key={columnName}>
        {index > 0 && <Separator inset={SEPARATOR_INSET.text} />}
        <ChangeRow
          undo={{ label: t('edits.undoField', { name: columnName }), isDisabled, onPress: undoCell }}
          conflict={findConflict([oldValue], t('commit.keepMine'))}
          error={index === edit.oldValues.length - 1 ? error : undefined}
        >
          <FieldLabel name={columnName} detail={keyText} />
          <View style={styles.values}>
            <ReplacedValue cell={oldValue.value} />
            <Icon icon={ArrowRight} size={13} color="textMuted" />
            <FieldValue cell={findColumnValue(edit.newValues, columnName)?.value} />
          </View>
        </ChangeRow>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, minHeight: 22 },
});
