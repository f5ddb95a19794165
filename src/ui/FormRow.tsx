import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLabelColumn } from './LabelColumnProvider';
import { RowError } from './RowError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { createStyles } from './theme/createStyles';
import { CARD_PADDING, LIST_ROW_HEIGHT } from './theme/metrics';

export interface FormRowProps extends TextInputProps {
  error?: string;
  /** A control after the input, such as a button that reveals a password. */
  control?: ReactNode;
}

/** A labeled input as a row of a `Card`. */
export function FormRow({ error, control, style, ...inputProps }: FormRowProps): ReactNode {
  const styles = useStyles();
  const { columnWidth, handleLabelLayout } = useLabelColumn();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.labelColumn}>
          <Text color={error ? 'danger' : 'textMuted'} style={styles.label} onLayout={handleLabelLayout}>
            {inputProps.label}
          </Text>
          {/* A spacer, because a minimum width would override the column's maximum width. */}
          <View style={{ width: columnWidth }} />
        </View>
        <View style={styles.inputLine}>
          <TextInput style={[styles.input, style]} {...inputProps} />
          {control}
        </View>
      </View>
      <RowError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ fontScale, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    columnGap: 10,
    paddingLeft: CARD_PADDING,
  },
  label: { alignSelf: 'flex-start', maxWidth: '100%' },
  labelColumn: isLargeText ? { paddingTop: 10 } : { minWidth: 88 * fontScale, maxWidth: '50%', paddingVertical: 6 },
  inputLine: { flex: isLargeText ? undefined : 1, flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minHeight: LIST_ROW_HEIGHT, paddingVertical: 12, paddingRight: CARD_PADDING },
}));
