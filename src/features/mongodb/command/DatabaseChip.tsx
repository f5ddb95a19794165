import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DEFAULT_DATABASE_NAME } from '../../../engines/mongodb/command/getCommandDatabaseName';
import { Chip } from '../../../ui/Chip';
import { useSessionState, useWorkspace } from '../../workspace/WorkspaceContext';

/** Names the database that commands run in, and switches it. */
export function DatabaseChip(): ReactNode {
  const { t } = useTranslation('mongodb');
  const { openDatabaseSwitcher } = useWorkspace();
  const databaseName = useSessionState().database || DEFAULT_DATABASE_NAME;
  return (
    <Chip
      label={databaseName}
      accessibilityLabel={t('command.database', { databaseName })}
      icon={Database}
      style={styles.chip}
      onPress={() => openDatabaseSwitcher?.()}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
