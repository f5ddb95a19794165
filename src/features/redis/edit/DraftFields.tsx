import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { useToast } from '../../../ui/useToast';
import { TypeChips } from '../keys/TypeChips';
import { getToggledValueText } from './draftText';
import type { DraftField } from './findDraftProblems';
import type { DraftEditor } from './useDraftEditor';

const VALUE_LABELS = {
  string: 'editor.value',
  hash: 'editor.value',
  list: 'editor.value',
  set: 'editor.member',
  zset: 'editor.member',
  stream: 'editor.streamFields',
} as const;

interface DraftInputProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  editor: DraftEditor;
  field: DraftField;
  hint?: string;
}

function DraftInput({ editor, field, hint, ...fieldProps }: DraftInputProps): ReactNode {
  const { t } = useTranslation('redis');
  const problem = editor.problems[field];
  return (
    <Section label={fieldProps.label} footer={hint}>
      <TextField
        variant="code"
        value={editor.draft[field]}
        error={problem && t(`editor.problems.${problem}`)}
        readOnly={editor.isSaving}
        onChangeText={(text) => editor.changeDraft({ [field]: text })}
        {...fieldProps}
      />
    </Section>
  );
}

export function DraftFields({ editor }: { editor: DraftEditor }): ReactNode {
  const { t } = useTranslation('redis');
  const { showInfo } = useToast();
  const { draft, changeDraft } = editor;
  const { type, isNewKey } = draft;

  function setEscaped(isEscaped: boolean): void {
    const valueText = getToggledValueText(draft);
    if (valueText === null) showInfo(t('editor.escapesRequired'));
    else changeDraft({ valueText, isEscaped });
  }

  return (
    <>
      {isNewKey && (
        <>
          <View style={styles.types}>
            <TypeChips
              selectedType={type}
              chipStyle={styles.type}
              onSelect={(selectedType) => changeDraft({ type: selectedType })}
            />
          </View>
          <DraftInput editor={editor} field="keyText" label={t('editor.key')} />
        </>
      )}
      {type === 'hash' && <DraftInput editor={editor} field="labelText" label={t('editor.field')} />}
      {type === 'zset' && (
        <DraftInput
          editor={editor}
          field="labelText"
          label={t('editor.score')}
          keyboardType="numbers-and-punctuation"
        />
      )}
      <DraftInput
        editor={editor}
        field="valueText"
        label={t(VALUE_LABELS[type])}
        hint={type === 'stream' ? t('editor.streamHint') : undefined}
        multiline
      />
      {type !== 'stream' && (
        <Card>
          <SwitchRow
            label={t('editor.escapes')}
            subtitle={t('editor.escapesHint')}
            value={draft.isEscaped}
            onValueChange={setEscaped}
          />
        </Card>
      )}
      {isNewKey && (
        <DraftInput
          editor={editor}
          field="ttlText"
          label={t('editor.ttl')}
          placeholder={t('ttl.none')}
          keyboardType="number-pad"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
  type: { flexGrow: 1, minWidth: '30%' },
});
