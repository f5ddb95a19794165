import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from './Section';
import { TextField, type TextFieldProps } from './TextField';

interface RequiredTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A labeled form field whose schema refuses only an empty value. */
export function RequiredTextField<Values extends FieldValues>(props: RequiredTextFieldProps<Values>): ReactNode {
  const { control, name, ...fieldProps } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && t('valueRequired');

  return (
    <Section label={fieldProps.label}>
      <TextField {...fieldProps} value={field.value} error={error} onChangeText={field.onChange} />
    </Section>
  );
}
