import { type RefCallBack, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldErrorCode, ProfileFormValues } from './profileFormSchema';

interface ProfileField<Value> {
  value: Value;
  setValue(value: Value): void;
  errorText: string | undefined;
  /** Lets the form focus the input when it is the first invalid one. */
  registerInput: RefCallBack;
}

export function useProfileField<Name extends keyof ProfileFormValues>(
  name: Name,
): ProfileField<ProfileFormValues[Name]> {
  const { t } = useTranslation('connections');
  const { field, fieldState } = useController({ name });
  const errorCode = fieldState.error?.message as FieldErrorCode | undefined;
  return {
    value: field.value,
    setValue: field.onChange,
    errorText: errorCode && t(`fieldErrors.${errorCode}`),
    registerInput: field.ref,
  };
}
