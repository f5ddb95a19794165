import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormRow, type FormRowProps } from '../../../ui/FormRow';
import { IconButton } from '../../../ui/IconButton';

/** A masked input. Text typed into it can be revealed; a secret that came from the keychain cannot. */
export function SecretRow({ onChangeText, control, ...rowProps }: FormRowProps): ReactNode {
  const { label, value } = rowProps;
  const { t } = useTranslation('connections');
  const [canReveal, setCanReveal] = useState(value === '');
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormRow
      {...rowProps}
      secureTextEntry={!isRevealed}
      onChangeText={(text) => {
        if (text === '') setCanReveal(true);
        onChangeText(text);
      }}
      control={
        canReveal && value !== '' ? (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            iconSize={19}
            color="textMuted"
            label={isRevealed ? t('editor.hideSecret', { label }) : t('editor.showSecret', { label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : (
          control
        )
      }
    />
  );
}
