import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';
import { createStyles } from './theme/createStyles';
import { RADIUS, TOUCH_TARGET_SIZE } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A placeholder cannot wrap, so large text would cut a longer one off.
  const placeholder = useTheme().isLargeText ? t('search') : inputProps.label;
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput placeholder={placeholder} returnKeyType="search" style={styles.input} {...inputProps} />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('clearText')}
          color="textMuted"
          iconSize={18}
          style={styles.clearButton}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE, marginVertical: -2, paddingHorizontal: 8, paddingVertical: 8 },
  clearButton: { marginVertical: -2 },
}));
