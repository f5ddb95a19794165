import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Snippet, snippetSchema } from '../../../storage/createSnippetStore';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';

interface SnippetFieldProps extends Partial<TextFieldProps> {
  control: Control<Snippet>;
  name: 'name' | 'command';
}

function SnippetField({ control, name, ...fieldProps }: SnippetFieldProps): ReactNode {
  const { t } = useTranslation(['terminal', 'shared']);
  const { field, fieldState } = useController({ control, name });
  const label = t(`snippets.${name}`);
  const error = fieldState.error && t('shared:valueRequired');
  return (
    <Section label={label}>
      <TextField {...fieldProps} label={label} value={field.value} error={error} onChangeText={field.onChange} />
    </Section>
  );
}

/** A snippet without a name has not been saved yet. */
export function SnippetFormSheet({ snippet, onClose }: { snippet: Snippet; onClose(): void }): ReactNode {
  const { t } = useTranslation(['terminal', 'shared']);
  const { snippets } = useStores();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(snippetSchema),
    defaultValues: snippet,
  });
  const isNew = snippet.name === '';

  const saveSnippet = handleSubmit((values) => {
    snippets.save(values);
    onClose();
  });

  async function deleteSnippet(): Promise<void> {
    const title = t('snippets.deleteTitle', { name: snippet.name });
    if (!(await confirm({ icon: Trash2, title, confirmLabel: t('shared:delete'), isDestructive: true }))) return;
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
            icon={Trash2}
            color="danger"
            label={t('snippets.delete')}
            onPress={() => void deleteSnippet().catch(showError)}
          />
        )
      }
      footer={<Button label={t('shared:save')} onPress={() => void saveSnippet().catch(showError)} />}
      onClose={onClose}
    >
      <SnippetField control={control} name="name" isProse autoFocus={isNew} />
      <SnippetField control={control} name="command" multiline variant="code" />
    </Sheet>
  );
}
