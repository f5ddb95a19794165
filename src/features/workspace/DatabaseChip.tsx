import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { useWorkspace } from './WorkspaceContext';

/** Names the database that commands run in, and switches it. */
export function DatabaseChip({ databaseName }: { databaseName: string }): ReactNode {
  const { t } = useTranslation('workspace');
  const { openDatabaseSwitcher } = useWorkspace();
  return (
    <Chip
      label={databaseName}
      accessibilityLabel={t('selectedDatabase', { databaseName })}
      icon={Database}
      style={styles.chip}
      onPress={() => openDatabaseSwitcher?.()}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
