import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardItem } from './Card';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { SearchField } from './SearchField';
import { SEPARATOR_INSET } from './Separator';
import { Sheet } from './Sheet';
import { SCREEN_MARGIN } from './theme/metrics';

const MAX_UNSEARCHED_OPTION_COUNT = 10;

export interface PickerOption<Value> extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'iconColor' | 'leading' | 'isDisabled'
> {
  value: Value;
  label: string;
}

export interface PickerSheetProps<Value> {
  isOpen?: boolean;
  title: string;
  options: readonly PickerOption<Value>[];
  value?: NoInfer<Value> | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
  isMono?: boolean;
  /** Content above the options, such as their loading or error state. */
  children?: ReactNode;
}

interface SearchableListProps<Value> extends Pick<PickerSheetProps<Value>, 'options' | 'children'> {
  renderOption: (option: PickerOption<Value>, index: number, options: readonly PickerOption<Value>[]) => ReactElement;
}

function SearchableList<Value>({ options, renderOption, children }: SearchableListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const matches = options.filter((option) => option.label.toLowerCase().includes(query));
  return (
    <>
      <View style={styles.top}>
        {children}
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('noMatches.title')}
          message={t('noMatches.message', { query: searchText })}
        />
      ) : (
        <FlashList
          data={matches}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => renderOption(item, index, matches)}
        />
      )}
    </>
  );
}

/** Picks one option, then closes. A long list is virtualized and gets a search field. */
export function PickerSheet<Value>({
  options,
  value,
  onSelect,
  isMono,
  children,
  ...sheetProps
}: PickerSheetProps<Value>): ReactNode {
  const renderOption: SearchableListProps<Value>['renderOption'] = (option, index, { length }) => {
    const { value: optionValue, label, ...rowProps } = option;
    const isChecked = optionValue === value;
    return (
      <CardItem
        isFirst={index === 0}
        isLast={index === length - 1}
        separatorInset={option.icon ? SEPARATOR_INSET.icon : SEPARATOR_INSET.text}
      >
        <ListRow
          role="radio"
          title={label}
          titleVariant={isMono ? 'code' : 'body'}
          isChecked={isChecked}
          trailing={isChecked && <Icon icon={Check} />}
          onPress={() => {
            sheetProps.onClose();
            onSelect(optionValue);
          }}
          {...rowProps}
        />
      </CardItem>
    );
  };
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;

  return (
    <Sheet closeButton="cancel" layout={isSearchable ? 'fill' : 'scroll'} {...sheetProps}>
      {isSearchable ? (
        <SearchableList options={options} renderOption={renderOption}>
          {children}
        </SearchableList>
      ) : (
        <>
          {children}
          <View role="radiogroup" aria-label={sheetProps.title}>
            {options.map((option, index) => (
              <View key={index}>{renderOption(option, index, options)}</View>
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
