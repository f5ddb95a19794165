import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { deleteDocument, deleteUnchangedDocument } from '../../../engines/mongodb/edit/writeDocument';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import { useToast } from '../../../ui/useToast';
import { useConfirmWrite } from '../../workspace/useConfirmWrite';
import { getValuePreview } from '../documents/valueDisplay';
import { getBrowseDatabase } from '../MongodbScope';
import { useMongodbScope } from '../useMongodbScope';
import { useRefresh } from '../useRefresh';

/** Returns a function that asks, deletes, and asks again if the document has changed. It reports its own failure. */
export function useDeleteDocument(collectionName: string): (document: JsonObject) => Promise<void> {
  const { t } = useTranslation(['mongodb', 'shared']);
  const scope = useMongodbScope();
  const confirmWrite = useConfirmWrite();
  const toast = useToast();
  const { refreshDatabase } = useRefresh();
  const target = { database: getBrowseDatabase(scope), collectionName };

  /** Returns false when the user keeps the changed document. */
  async function deleteUnlessDeclined(document: JsonObject): Promise<boolean> {
    if (await deleteUnchangedDocument(target, document)) return true;
    const isConfirmed = await confirmWrite({
      icon: TriangleAlert,
      title: t('editor.changedTitle'),
      message: t('deletion.changedMessage'),
      confirmLabel: t('deletion.deleteAnyway'),
    });
    if (isConfirmed) await deleteDocument(target, document);
    return isConfirmed;
  }

  return async (document) => {
    const isConfirmed = await confirmWrite({
      icon: Trash,
      title: t('deletion.title'),
      message: t('deletion.message', { id: getValuePreview(document.get('_id') ?? null), name: collectionName }),
      confirmLabel: t('shared:delete'),
    });
    if (!isConfirmed) return;
    try {
      if (await deleteUnlessDeclined(document)) toast.showSuccess(t('deletion.deleted'));
    } catch (error) {
      toast.showError(error);
    }
    await refreshDatabase();
  };
}
