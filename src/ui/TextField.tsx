import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { TextInput, type TextInputProps } from './TextInput';
import { createStyles } from './theme/createStyles';
import { CARD_PADDING, LIST_ROW_HEIGHT, RADIUS } from './theme/metrics';

export interface TextFieldProps extends TextInputProps {
  error?: string;
}

/** A filled input that stands alone, under a title or a section label that names it. */
export function TextField({ error, style, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        style={[styles.input, inputProps.multiline && styles.multiline, error ? styles.invalid : null, style]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: LIST_ROW_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  multiline: { minHeight: 112, maxHeight: 220 },
  invalid: { borderColor: colors.danger },
}));
