import { type ReactNode, useState } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { PickerSheet, type PickerSheetProps } from './PickerSheet';
import { RowError } from './RowError';

interface PickerRowProps<Value>
  extends
    Pick<PickerSheetProps<Value>, 'options' | 'value' | 'onSelect' | 'isMono'>,
    Pick<ListRowProps, 'icon' | 'subtitle' | 'isDisabled'> {
  label: string;
  placeholder?: string;
  error?: string;
}

/** A row that shows the chosen option and opens a `PickerSheet`. */
export function PickerRow<Value>({
  label,
  placeholder,
  error,
  icon,
  subtitle,
  isDisabled,
  ...pickerProps
}: PickerRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={subtitle}
        value={pickerProps.options.find((option) => option.value === pickerProps.value)?.label ?? placeholder}
        valueVariant={pickerProps.isMono ? 'code' : 'body'}
        hasChevron
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <RowError message={error} />
      <PickerSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} {...pickerProps} />
    </>
  );
}
