import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { deleteDocument, deleteUnchangedDocument } from '../../../engines/mongodb/edit/writeDocument';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { ProductionBanner } from '../../data-grid/commit/ProductionBanner';
import { getValuePreview } from '../documents/valueDisplay';
import { getBrowseDatabase } from '../MongodbScope';
import { useMongodbScope } from '../useMongodbScope';
import { useRefresh } from '../useRefresh';

/** Returns a function that asks, deletes, and asks again if the document has changed. It reports its own failure. */
export function useDeleteDocument(collectionName: string): (document: JsonObject) => Promise<void> {
  const { t } = useTranslation(['mongodb', 'shared']);
  const scope = useMongodbScope();
  const confirm = useConfirm();
  const toast = useToast();
  const { refreshDatabase } = useRefresh();
  const target = { database: getBrowseDatabase(scope), collectionName };

  /** Returns false when the user keeps the changed document. */
  async function deleteUnlessDeclined(document: JsonObject): Promise<boolean> {
    if (await deleteUnchangedDocument(target, document)) return true;
    const isConfirmed = await confirm({
      icon: TriangleAlert,
      title: t('editor.changedTitle'),
      message: t('deletion.changedMessage'),
      confirmLabel: t('deletion.deleteAnyway'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteDocument(target, document);
    return isConfirmed;
  }

  return async (document) => {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('deletion.title'),
      message: t('deletion.message', { id: getValuePreview(document.get('_id') ?? null), name: collectionName }),
      confirmLabel: t('shared:delete'),
      isDestructive: true,
      content: <ProductionBanner profile={scope.session.profile} />,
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
