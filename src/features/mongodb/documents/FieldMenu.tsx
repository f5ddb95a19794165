import Copy from 'lucide-react-native/icons/copy';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCellText, type NonNullCell } from '../../../encoding/cells';
import { formatFieldPath, isQueryablePath } from '../../../engines/mongodb/json/fieldNames';
import { MenuSheet } from '../../../ui/MenuSheet';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';
import type { Field } from './listFieldLines';
import { convertToCell } from './valueDisplay';

interface FieldMenuProps {
  field: Field;
  onEdit?: (field: Field) => void;
  onFilter?: (field: Field) => void;
  onView: (title: string, cell: NonNullCell) => void;
  onClose: () => void;
}

export function FieldMenu({ field, onEdit, onFilter, onView, onClose }: FieldMenuProps): ReactNode {
  const { t } = useTranslation(['mongodb', 'dataGrid']);
  const copyToClipboard = useCopyToClipboard();
  const title = formatFieldPath(field.path);
  const getCell = (): NonNullCell => convertToCell(field.value) ?? 'null';
  const canEdit = onEdit !== undefined && field.path[0] !== '_id';
  const canFilter = onFilter !== undefined && isQueryablePath(field.path);
  return (
    <MenuSheet
      title={title}
      items={[
        canEdit && { label: t('document.editValue'), icon: Pencil, onPress: () => onEdit(field) },
        { label: t('document.viewValue'), icon: Maximize2, onPress: () => onView(title, getCell()) },
        { label: t('dataGrid:copy.cell'), icon: Copy, onPress: () => copyToClipboard(getCellText(getCell())) },
        canFilter && { label: t('dataGrid:filter.byValue'), icon: ListFilter, onPress: () => onFilter(field) },
      ]}
      onClose={onClose}
    />
  );
}
