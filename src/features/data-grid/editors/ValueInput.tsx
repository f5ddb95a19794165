import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { Column, TypeCategory } from '../../../engines/sql/catalog/Catalog';
import { isNumericCategory } from '../../../engines/sql/catalog/catalogLookup';
import { TextField } from '../../../ui/TextField';
import { LIST_ROW_HEIGHT } from '../../../ui/theme/metrics';
import { getDraftText, type ValueDraft } from './ValueDraft';

/** A single-line input would replace the line breaks of these values with spaces. */
const MULTILINE_CATEGORIES: TypeCategory[] = ['text', 'json', 'binary', 'other'];

/** The number pads of iOS have no minus sign. */
const NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' } as const);

const FORMAT_EXAMPLES: Partial<Record<TypeCategory, string>> = {
  date: 'YYYY-MM-DD',
  time: 'HH:MM:SS',
  timestamp: 'YYYY-MM-DD HH:MM:SS',
  binary: '0x',
};

export interface ValueInputProps {
  column: Column;
  draft: ValueDraft;
  error: string | undefined;
  /** True for the only input of a sheet, which takes the focus and has room for several lines. */
  isStandalone?: boolean;
  onChange: (draft: ValueDraft) => void;
  onSubmit?: () => void;
}

export function ValueInput({
  column,
  draft,
  error,
  isStandalone = false,
  onChange,
  onSubmit,
}: ValueInputProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const isMultiline = MULTILINE_CATEGORIES.includes(column.category);

  function getPlaceholder(): string | undefined {
    if ('cell' in draft && draft.cell === null) return 'NULL';
    if ('cell' in draft && draft.cell === undefined) {
      if (column.identity) return t('editor.automatic');
      return (
        column.defaultExpression ??
        (column.isNullable ? 'NULL' : (FORMAT_EXAMPLES[column.category] ?? t('editor.required')))
      );
    }
    return column.category === 'text' ? t('row.emptyText') : FORMAT_EXAMPLES[column.category];
  }

  return (
    <TextField
      label={column.name}
      variant="code"
      value={getDraftText(draft)}
      placeholder={getPlaceholder()}
      error={error}
      autoFocus={isStandalone}
      multiline={isMultiline}
      keyboardType={isNumericCategory(column.category) ? NUMBER_KEYBOARD : 'default'}
      style={!isStandalone && styles.compact}
      onChangeText={(text) => onChange({ text })}
      onSubmitEditing={isMultiline ? undefined : onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: LIST_ROW_HEIGHT },
});
