import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { SwitchIndicator } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../../../ui/theme/typography';
import { Touchable } from '../../../ui/Touchable';
import { useToast } from '../../../ui/useToast';
import { useAiFamily } from '../families/useAiFamily';
import { useSchemaQuery } from '../schema/useSchemaQuery';
import type { Prompt } from './buildPrompt';
import { PromptSheet } from './PromptSheet';

interface SchemaToggleProps {
  value: boolean;
  isDisabled: boolean;
  /** Takes only the width that it needs, with the schema's size below the label. */
  isCompact: boolean;
  onValueChange: (value: boolean) => void;
  previewPrompt: () => Promise<Prompt>;
}

/** Shows the size of the schema, and opens the text that would go with the current draft. */
function SchemaPreviewButton({ previewPrompt }: Pick<SchemaToggleProps, 'previewPrompt'>): ReactNode {
  const { t } = useTranslation(['ai', 'shared']);
  const family = useAiFamily();
  const { showError } = useToast();
  const schema = useQuery({ ...useSchemaQuery(), enabled: useIsFocused() });
  const preview = useMutation({ mutationFn: previewPrompt, onError: (error) => showError(error), gcTime: 0 });
  const pendingText = schema.isError ? t('composer.schemaFailed') : t('shared:loading');
  const text = schema.data ? t(`families.${family.name}.objectCount`, { count: schema.data.length }) : pendingText;

  return (
    <>
      <Touchable label={t('composer.viewSchema')} aria-valuetext={text} hitSlop={12} onPress={preview.mutate}>
        <Text variant="callout" color={schema.isError ? 'danger' : 'accent'} maxFontScale={BAR_MAX_FONT_SCALE}>
          {text}
        </Text>
      </Touchable>
      {preview.data && <PromptSheet prompt={preview.data} onClose={preview.reset} />}
    </>
  );
}

export function SchemaToggle({
  value,
  isDisabled,
  isCompact,
  onValueChange,
  previewPrompt,
}: SchemaToggleProps): ReactNode {
  const { t } = useTranslation('ai');
  return (
    <View style={styles.row}>
      <Icon icon={Database} size={16} color="textMuted" />
      <View style={!isCompact && styles.texts}>
        <Text aria-hidden variant="callout" maxFontScale={BAR_MAX_FONT_SCALE}>
          {t('composer.includeSchema')}
        </Text>
        {value && <SchemaPreviewButton previewPrompt={previewPrompt} />}
      </View>
      <Touchable
        role="switch"
        label={t('composer.includeSchema')}
        aria-checked={value}
        isDisabled={isDisabled}
        style={styles.switch}
        onPress={() => onValueChange(!value)}
      >
        <SwitchIndicator isOn={value} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingVertical: 11 },
  switch: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
