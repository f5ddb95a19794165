import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { useCatalog } from '../data-grid/catalogQuery';
import { SchemaPicker } from './SchemaPicker';

/** Shows the selected schema and switches it. It is absent when there is no other schema. */
export function SchemaChip(): ReactNode {
  const { t } = useTranslation('workspace');
  const { data: catalog } = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!catalog?.schemaNames.some((name) => name !== catalog.schemaName)) return null;
  return (
    <>
      <Chip
        label={catalog.schemaName || t('schema')}
        accessibilityLabel={t('selectedSchema', { name: catalog.schemaName })}
        shape="box"
        trailingIcon={ChevronDown}
        style={styles.chip}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <SchemaPicker catalog={catalog} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '45%' },
});
