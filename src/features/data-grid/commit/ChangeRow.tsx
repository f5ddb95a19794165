import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColumnValue } from '../../../engines/sql/edit/RowEdit';
import { Button, type Action } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { RowError } from '../../../ui/RowError';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { CARD_PADDING, RADIUS } from '../../../ui/theme/metrics';
import { FieldValue } from '../row-sheet/FieldValue';

export function ColumnValueList({ values }: { values: ColumnValue[] }): ReactNode {
  const styles = useStyles();
  return values.map(({ columnName, value }) => (
    <View key={columnName} style={styles.columnValue}>
      <Text variant="caption" color="textMuted">
        {columnName}
      </Text>
      <FieldValue cell={value} />
    </View>
  ));
}

export interface Conflict {
  /** What the server holds now. */
  currentValues: ColumnValue[];
  overwrite: Action;
}

interface ChangeRowProps {
  children: ReactNode;
  undo: Action;
  conflict?: Conflict;
  error?: string;
}

/** One change in the review, with the reason why it could not be written. */
export function ChangeRow({ children, undo, conflict, error }: ChangeRowProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.body}>{children}</View>
        <IconButton {...undo} icon={Undo2} iconSize={19} color="textMuted" />
      </View>
      {conflict && (
        <View style={styles.conflict}>
          <Text variant="label" color="warning">
            {t('commit.conflict')}
          </Text>
          <ColumnValueList values={conflict.currentValues} />
          <View style={styles.buttons}>
            <Button {...undo} label={t('commit.keepTheirs')} variant="surface" size="small" />
            <Button {...conflict.overwrite} variant="warning" size="small" />
          </View>
        </View>
      )}
      <RowError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, gap: 2, paddingLeft: CARD_PADDING, paddingVertical: 9 },
  columnValue: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  conflict: {
    gap: 4,
    marginHorizontal: 10,
    marginBottom: 10,
    padding: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningSoft,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, marginTop: 4 },
}));
