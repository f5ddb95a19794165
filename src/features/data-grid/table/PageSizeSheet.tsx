import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../../i18n/useFormatters';
import { PAGE_SIZES } from '../../../storage/createSettingsStore';
import { PickerSheet } from '../../../ui/PickerSheet';
import { useStores } from '../../StoresContext';

export function PageSizeSheet(sheetProps: { title: string; onClose: () => void }): ReactNode {
  const { formatCount } = useFormatters();
  const { settings } = useStores();
  const { pageSize } = useStore(settings);
  return (
    <PickerSheet
      options={PAGE_SIZES.map((value) => ({ value, label: formatCount(value) }))}
      value={pageSize}
      onSelect={(value) => settings.update({ pageSize: value })}
      {...sheetProps}
    />
  );
}
