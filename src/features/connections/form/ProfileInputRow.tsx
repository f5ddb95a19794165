import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormRow, type FormRowProps } from '../../../ui/FormRow';
import type { ProfileFormValues } from './profileFormSchema';
import { SecretRow } from './SecretRow';
import { useProfileField } from './useProfileField';

type InputName =
  | 'name'
  | 'host'
  | 'port'
  | 'database'
  | 'username'
  | 'password'
  | 'passphrase'
  | 'authDatabase'
  | 'replicaSet'
  | 'additionalHosts'
  | 'tmuxSessionName';

interface ProfileInputRowProps extends Pick<
  FormRowProps,
  'placeholder' | 'keyboardType' | 'autoCapitalize' | 'control'
> {
  name: InputName;
  /** The input that the return key moves to. */
  nextName?: InputName;
}

export function ProfileInputRow({ name, nextName, ...rowProps }: ProfileInputRowProps): ReactNode {
  const { t } = useTranslation('connections');
  const { setFocus } = useFormContext<ProfileFormValues>();
  const { value, setValue, errorText, registerInput } = useProfileField(name);
  const Row = name === 'password' || name === 'passphrase' ? SecretRow : FormRow;

  return (
    <Row
      ref={registerInput}
      label={t(`fields.${name}`)}
      value={value}
      error={errorText}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onChangeText={setValue}
      onSubmitEditing={() => nextName && setFocus(nextName)}
      {...rowProps}
    />
  );
}
