import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { PAGE_SIZES } from '../../../storage/createSettingsStore';
import { PickerSheet } from '../../../ui/PickerSheet';
import { useSettings } from '../../settings/useSettings';

export function PageSizeSheet(sheetProps: { title: string; onClose: () => void }): ReactNode {
  const { formatCount } = useFormatters();
  const [{ pageSize }, updateSettings] = useSettings();
  return (
    <PickerSheet
      options={PAGE_SIZES.map((value) => ({ value, label: formatCount(value) }))}
      value={pageSize}
      onSelect={(value) => updateSettings({ pageSize: value })}
      {...sheetProps}
    />
  );
}
