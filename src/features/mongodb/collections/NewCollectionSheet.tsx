import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { runCommand } from '../../../engines/mongodb/MongodbExecutor';
import { TextPromptSheet } from '../../../ui/TextPromptSheet';
import { getBrowseDatabase } from '../MongodbScope';
import { useMongodbScope } from '../useMongodbScope';
import { useRefresh } from '../useRefresh';
import { useCollectionSelection } from './useCollectionSelection';

export function NewCollectionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('mongodb');
  const scope = useMongodbScope();
  const { refreshDatabase } = useRefresh();
  const { openCollection } = useCollectionSelection();

  async function createCollection(name: string): Promise<void> {
    await runCommand(getBrowseDatabase(scope), { create: name });
    void refreshDatabase();
    openCollection(name);
  }

  return (
    <TextPromptSheet
      title={t('collections.create')}
      label={t('collections.name')}
      variant="code"
      submitLabel={t('collections.createSubmit')}
      onSubmit={(text) => createCollection(text.trim())}
      onClose={onClose}
    />
  );
}
