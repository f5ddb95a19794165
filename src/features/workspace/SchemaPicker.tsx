import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog } from '../../engines/sql/catalog/Catalog';
import { PickerSheet } from '../../ui/PickerSheet';
import { useWorkspace } from './WorkspaceContext';

interface SchemaPickerProps {
  catalog: Catalog;
  onClose: () => void;
}

export function SchemaPicker({ catalog, onClose }: SchemaPickerProps): ReactNode {
  const { t } = useTranslation('workspace');
  const { selectSchema } = useWorkspace();
  return (
    <PickerSheet
      title={t('schema')}
      options={catalog.schemaNames.map((name) => ({ value: name, label: name, icon: Layers }))}
      value={catalog.schemaName}
      onSelect={selectSchema}
      onClose={onClose}
    />
  );
}
