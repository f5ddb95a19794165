import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CSV_DELIMITERS, CSV_ENCODINGS, type CsvOptions, MAX_TITLE_ROW_COUNT } from '../../formats/csv/CsvOptions';
import { Chip } from '../../ui/Chip';
import { type PickerOption, PickerSheet } from '../../ui/PickerSheet';
import { DELIMITER_KEYS, ENCODING_SCRIPTS } from './csvOptionLabels';

export type PickedOptionName = 'delimiter' | 'encoding' | 'titleRowCount';

interface CsvOptionChipsProps {
  options: CsvOptions;
  /** When false, the chips scroll in one line. */
  shouldWrap: boolean;
  onChange: (options: Partial<CsvOptions>) => void;
  /** The option whose picker is open. */
  openPickerName: PickedOptionName | null;
  onOpenPickerChange: (name: PickedOptionName | null) => void;
}

export function CsvOptionChips({
  options,
  shouldWrap,
  onChange,
  openPickerName,
  onOpenPickerChange,
}: CsvOptionChipsProps): ReactNode {
  const { t } = useTranslation('import');

  function renderPicker<Name extends PickedOptionName>(
    name: Name,
    title: string,
    choices: PickerOption<CsvOptions[Name]>[],
  ): ReactNode {
    const label = choices.find(({ value }) => value === options[name])?.label ?? '';
    return (
      <>
        <Chip
          label={label}
          accessibilityLabel={t('preview.optionLabel', { option: title, value: label })}
          trailingIcon={ChevronDown}
          tone={name === 'titleRowCount' && options.titleRowCount > 0 ? 'warning' : 'neutral'}
          onPress={() => onOpenPickerChange(name)}
        />
        <PickerSheet
          isOpen={openPickerName === name}
          title={title}
          options={choices}
          value={options[name]}
          onSelect={(value) => onChange({ [name]: value })}
          onClose={() => onOpenPickerChange(null)}
        />
      </>
    );
  }

  function renderToggle(name: 'hasHeader' | 'hasQuotedFields', label: string): ReactNode {
    const isOn = options[name];
    return (
      <Chip
        label={label}
        icon={isOn ? Check : undefined}
        isSelected={isOn}
        onPress={() => onChange({ [name]: !isOn })}
      />
    );
  }

  const delimiters = CSV_DELIMITERS.map((value) => ({ value, label: t(DELIMITER_KEYS[value]) }));
  const encodings = CSV_ENCODINGS.map((value) => ({
    value,
    label: value,
    subtitle: t(`preview.scripts.${ENCODING_SCRIPTS[value]}`),
  }));
  const titleRowCounts = Array.from({ length: MAX_TITLE_ROW_COUNT + 1 }, (_, count) => ({
    value: count,
    label: count === 0 ? t('preview.noTitleRows') : t('preview.titleRowCount', { count }),
  }));

  const chips = (
    <View style={[styles.chips, shouldWrap && styles.wrappingChips]}>
      {renderPicker('delimiter', t('preview.delimiter'), delimiters)}
      {renderPicker('encoding', t('preview.encoding'), encodings)}
      {renderPicker('titleRowCount', t('preview.titleRows'), titleRowCounts)}
      {renderToggle('hasHeader', t('preview.headerRow'))}
      {renderToggle('hasQuotedFields', t('preview.quotedValues'))}
    </View>
  );
  return shouldWrap ? chips : <ScrollView horizontal>{chips}</ScrollView>;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: 8, paddingVertical: 6 },
  wrappingChips: { flexWrap: 'wrap', rowGap: 12 },
});
