import { valibotResolver } from '@hookform/resolvers/valibot';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Snippet, snippetSchema } from '../../../storage/createSnippetStore';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { RequiredTextField } from '../../../ui/RequiredTextField';
import { Sheet } from '../../../ui/Sheet';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';

/** A snippet without a name has not been saved yet. */
export function SnippetFormSheet({ snippet, onClose }: { snippet: Snippet; onClose(): void }): ReactNode {
  const { t } = useTranslation(['terminal', 'shared']);
  const { snippets } = useStores();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(snippetSchema),
    defaultValues: snippet,
  });
  const isNew = snippet.name === '';

  const saveSnippet = handleSubmit((values) => {
    snippets.save(values);
    onClose();
  });

  async function deleteSnippet(): Promise<void> {
    const title = t('snippets.deleteTitle', { name: snippet.name });
    if (!(await confirm({ icon: Trash, title, confirmLabel: t('shared:delete'), isDestructive: true }))) return;
    snippets.remove(snippet.id);
    onClose();
  }

  return (
    <Sheet
      title={t(isNew ? 'snippets.new' : 'snippets.edit')}
      closeButton="cancel"
      hasUnsavedChanges={formState.isDirty}
      actions={
        !isNew && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('snippets.delete')}
            onPress={() => void deleteSnippet().catch(showError)}
          />
        )
      }
      footer={<Button label={t('shared:save')} onPress={() => void saveSnippet().catch(showError)} />}
      onClose={onClose}
    >
      <RequiredTextField control={control} name="name" label={t('snippets.name')} isProse autoFocus={isNew} />
      <RequiredTextField control={control} name="command" label={t('snippets.command')} multiline variant="code" />
    </Sheet>
  );
}
