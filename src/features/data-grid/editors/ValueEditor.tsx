import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatJson, isValidJson } from '../../../encoding/formatJson';
import type { Column } from '../../../engines/sql/catalog/Catalog';
import type { ValueDialect } from '../../../engines/sql/values/ValueDialect';
import { useServices } from '../../../services/ServicesContext';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { FieldError } from '../../../ui/FieldError';
import { PickerRow } from '../../../ui/PickerRow';
import { Text } from '../../../ui/Text';
import { FieldLabel } from '../row-sheet/FieldLabel';
import { formatLocalTime, parseLocalDate, replaceDate } from './dateText';
import { findInputRestriction, getDraftText } from './ValueDraft';
import { ValueInput, type ValueInputProps } from './ValueInput';

const MAX_CHOICE_CHIP_COUNT = 12;

interface ValueEditorProps extends ValueInputProps {
  values: ValueDialect;
  /** Offers the column's default, which only a new row can take. */
  isNewRow?: boolean;
}

function hasDate({ category }: Column): boolean {
  return category === 'date' || category === 'timestamp';
}

function listChoices(column: Column, { booleanTexts }: ValueDialect): { value: string; label: string }[] {
  if (column.category === 'boolean') return Object.entries(booleanTexts).map(([label, value]) => ({ value, label }));
  return (column.enumValues ?? []).map((value) => ({ value, label: value || "''" }));
}

function TextShortcuts({ column, values, draft, onChange }: ValueEditorProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const services = useServices();
  const { category } = column;
  const text = getDraftText(draft);
  const hasOffset = Boolean(column.hasTimeZone) && values.enforcesColumnTypes;

  function renderShortcut(label: string, getText: () => string, isDisabled = false): ReactNode {
    return <Chip label={label} isDisabled={isDisabled} onPress={() => onChange({ text: getText() })} />;
  }

  return (
    <>
      {(hasDate(column) || category === 'time') &&
        renderShortcut(t(category === 'date' ? 'editor.today' : 'editor.now'), () =>
          formatLocalTime(new Date(), category, hasOffset),
        )}
      {category === 'json' && renderShortcut(t('editor.formatJson'), () => formatJson(text), !isValidJson(text))}
      {category === 'uuid' && renderShortcut(t('editor.generateUuid'), () => services.createUuid())}
    </>
  );
}

/** The input that suits a column's type, with shortcuts for NULL and the default. */
export function ValueEditor(props: ValueEditorProps): ReactNode {
  const { values, isNewRow = false, ...inputProps } = props;
  const { column, draft, error, onChange } = inputProps;
  const { t } = useTranslation('dataGrid');
  const { DatePicker } = useServices();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const restriction = 'cell' in draft ? findInputRestriction(draft.cell) : null;
  const isNull = 'cell' in draft && draft.cell === null;
  const isDefault = 'cell' in draft && draft.cell === undefined;
  const hasDefault = isNewRow && (column.defaultExpression !== null || column.identity !== null);
  const choices = listChoices(column, values);
  const selectedChoice = choices.length === 0 || isNull || isDefault ? null : getDraftText(draft);
  const hasPicker = choices.length > MAX_CHOICE_CHIP_COUNT;
  // A boolean that is stored as an integer can also hold other numbers.
  const hasInput = !restriction && (choices.length === 0 || Number(column.integerRange?.max) > 1);

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  }

  return (
    <View style={styles.editor}>
      <FieldLabel name={column.name} detail={column.typeName} />
      {restriction && (
        <Text variant="callout" color="textMuted">
          {t(`editor.${restriction}`)}
        </Text>
      )}
      {hasInput && <ValueInput {...inputProps} />}
      {hasPicker && (
        <Card>
          <PickerRow
            label={column.name}
            options={choices}
            value={selectedChoice}
            isMono
            onSelect={(text) => onChange({ text })}
          />
        </Card>
      )}
      <View style={styles.chips}>
        {!hasPicker &&
          choices.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isMono
              isSelected={value === selectedChoice}
              onPress={() => onChange({ text: value })}
            />
          ))}
        {hasDate(column) && (
          <Chip label={t('editor.calendar')} icon={Calendar} isSelected={isCalendarOpen} onPress={toggleCalendar} />
        )}
        {hasInput && <TextShortcuts {...props} />}
        {hasDefault && (
          <Chip label={t('editor.useDefault')} isSelected={isDefault} onPress={() => onChange({ cell: undefined })} />
        )}
        {isNewRow && column.isNullable && (
          <Chip
            label="NULL"
            isSelected={isNull || (isDefault && !hasDefault)}
            onPress={() => onChange({ cell: null })}
          />
        )}
      </View>
      {isCalendarOpen && (
        <DatePicker
          label={t('editor.calendar')}
          date={parseLocalDate(getDraftText(draft)) ?? new Date()}
          onSelect={(date) => onChange({ text: replaceDate(getDraftText(draft), date) })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
      {!hasInput && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
});
