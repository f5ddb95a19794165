import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardItem } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { type ItemRenderer, SearchableList } from './SearchableList';
import { SEPARATOR_INSET } from './Separator';
import { Sheet } from './Sheet';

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

/** Picks one option, then closes. A long list is virtualized and gets a search field. */
export function PickerSheet<Value>({
  options,
  value,
  onSelect,
  isMono,
  children,
  ...sheetProps
}: PickerSheetProps<Value>): ReactNode {
  const renderOption: ItemRenderer<PickerOption<Value>> = (option, index, { length }) => {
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
        <SearchableList items={options} getSearchText={(option) => option.label} renderItem={renderOption}>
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
