import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { RedisString } from '../../../../modules/database-driver/src';
import { CodeBlock } from '../../../ui/CodeBlock';
import { useConfirm } from '../../../ui/useConfirm';
import { ProductionBanner } from '../../data-grid/commit/ProductionBanner';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getPreview } from '../getPreview';

interface Deletion {
  title: string;
  message: string;
  name: RedisString;
}

export function useConfirmDelete(): (deletion: Deletion) => Promise<boolean> {
  const { t } = useTranslation();
  const { profile } = useWorkspace();
  const confirm = useConfirm();
  return ({ name, ...texts }) =>
    confirm({
      ...texts,
      icon: Trash,
      confirmLabel: t('delete'),
      isDestructive: true,
      content: (
        <>
          <ProductionBanner profile={profile} />
          <CodeBlock shouldWrap code={getPreview(name)} />
        </>
      ),
    });
}
