import { type ReactNode, useState } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { PickerSheet, type PickerSheetProps } from './PickerSheet';

interface PickerRowProps<Value>
  extends Pick<PickerSheetProps<Value>, 'options' | 'value' | 'onSelect' | 'isMono'>, Pick<ListRowProps, 'icon'> {
  label: string;
  placeholder?: string;
}

/** A row that shows the chosen option and opens a `PickerSheet`. */
export function PickerRow<Value>({ label, placeholder, icon, ...pickerProps }: PickerRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        value={pickerProps.options.find((option) => option.value === pickerProps.value)?.label ?? placeholder}
        valueVariant={pickerProps.isMono ? 'code' : 'body'}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} {...pickerProps} />
    </>
  );
}
