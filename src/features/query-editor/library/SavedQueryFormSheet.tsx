import { valibotResolver } from '@hookform/resolvers/valibot';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useServices } from '../../../services/ServicesContext';
import { savedQuerySchema } from '../../../storage/createSavedQueryStore';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { RequiredTextField } from '../../../ui/RequiredTextField';
import { Sheet } from '../../../ui/Sheet';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { EditorTextSupport } from '../EditorFamily';

const formSchema = v.pick(savedQuerySchema, ['title', 'text', 'profileId']);

/** A query that has no id yet is new. */
export type EditedQuery = v.InferOutput<typeof formSchema> & { id?: string };

interface SavedQueryFormSheetProps extends Pick<EditorTextSupport, 'maskSecrets'> {
  query: EditedQuery;
  onClose(): void;
}

export function SavedQueryFormSheet({ query, maskSecrets, onClose }: SavedQueryFormSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'shared']);
  const { createUuid } = useServices();
  const { savedQueries } = useStores();
  const { profile } = useWorkspace();
  const confirm = useConfirm();
  const toast = useToast();
  const { id } = query;
  // With the id chosen once, a double tap on Save adds one query.
  const [savedId] = useState(() => id ?? createUuid());
  const { control, formState, handleSubmit } = useForm({ resolver: valibotResolver(formSchema), defaultValues: query });
  const profileField = useController({ control, name: 'profileId' }).field;

  const saveQuery = handleSubmit((values) => {
    savedQueries.save({ ...values, id: savedId, updatedAt: new Date().toISOString() }, maskSecrets(values.text));
    onClose();
  });

  async function deleteQuery(queryId: string): Promise<void> {
    const texts = { title: t('saved.deleteTitle', { title: query.title }), confirmLabel: t('shared:delete') };
    if (!(await confirm({ ...texts, message: t('saved.deleteMessage'), icon: Trash, isDestructive: true }))) return;
    savedQueries.remove(queryId);
    onClose();
  }

  return (
    <Sheet
      title={t(id === undefined ? 'saved.newTitle' : 'saved.editTitle')}
      closeButton="cancel"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      actions={
        id !== undefined && (
          <IconButton icon={Trash} color="danger" label={t('saved.delete')} onPress={() => void deleteQuery(id)} />
        )
      }
      footer={<Button label={t('shared:save')} onPress={() => void saveQuery().catch(toast.showError)} />}
    >
      <RequiredTextField control={control} name="title" label={t('saved.name')} isProse autoFocus={id === undefined} />
      <RequiredTextField control={control} name="text" label={t('saved.text')} multiline variant="code" />
      <Card>
        <SwitchRow
          label={t('saved.share')}
          value={profileField.value === null}
          onValueChange={(isShared) => profileField.onChange(isShared ? null : profile.id)}
        />
      </Card>
    </Sheet>
  );
}
