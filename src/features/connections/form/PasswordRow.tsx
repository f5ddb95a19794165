import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { CARD_PADDING } from '../../../ui/theme/metrics';
import { RemoveButton } from '../RemoveButton';
import type { ProfileFormValues } from './profileFormSchema';
import { ProfileInputRow } from './ProfileInputRow';
import { findSavedPassword } from './savedPassword';
import { useProfileField } from './useProfileField';

/** The input holds typed text only. While it is empty, its placeholder says whether the saved password is used. */
export function PasswordRow(): ReactNode {
  const { t } = useTranslation('connections');
  const savedPassword = useProfileField('savedPassword');
  const isEmpty = useProfileField('password').value === '';
  const isSaved = useWatch({ compute: (values: ProfileFormValues) => findSavedPassword(values) !== null });

  return (
    <View>
      <ProfileInputRow
        name="password"
        placeholder={isSaved ? t('editor.passwordSaved') : t('editor.askWhenNeeded')}
        control={isSaved && <RemoveButton name={t('fields.password')} onPress={() => savedPassword.setValue(null)} />}
      />
      {savedPassword.value !== null && !isSaved && isEmpty && (
        <Text variant="footnote" color="textMuted" accessibilityLiveRegion="polite" style={styles.note}>
          {t('editor.passwordServerChanged')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: CARD_PADDING, paddingBottom: 10 },
});
