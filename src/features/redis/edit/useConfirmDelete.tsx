import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { RedisString } from '../../../../modules/database-driver/src';
import { CodeBlock } from '../../../ui/CodeBlock';
import { useConfirmWrite } from '../../workspace/useConfirmWrite';
import { getPreview } from '../getPreview';

interface Deletion {
  title: string;
  message: string;
  name: RedisString;
}

export function useConfirmDelete(): (deletion: Deletion) => Promise<boolean> {
  const { t } = useTranslation();
  const confirmWrite = useConfirmWrite();
  return ({ name, ...texts }) =>
    confirmWrite({
      ...texts,
      icon: Trash,
      confirmLabel: t('delete'),
      content: <CodeBlock shouldWrap code={getPreview(name)} />,
    });
}
