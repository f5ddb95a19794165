import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIndentedJson } from '../../../engines/mongodb/json/formatReadableJson';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import { MenuSheet } from '../../../ui/MenuSheet';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';
import type { DocumentActions } from './DocumentActions';

interface DocumentMenuProps {
  document: JsonObject;
  actions: DocumentActions | undefined;
  onView: (title: string, json: string) => void;
  onClose: () => void;
}

export function DocumentMenu({ document, actions, onView, onClose }: DocumentMenuProps): ReactNode {
  const { t } = useTranslation('mongodb');
  const copyToClipboard = useCopyToClipboard();
  const title = t('document.title');
  return (
    <MenuSheet
      title={title}
      items={[
        actions && { label: t('document.edit'), icon: Pencil, onPress: () => actions.editDocument(document) },
        { label: t('document.viewJson'), icon: Braces, onPress: () => onView(title, formatIndentedJson(document)) },
        { label: t('document.copyJson'), icon: Copy, onPress: () => copyToClipboard(formatIndentedJson(document)) },
        actions && {
          label: t('document.duplicate'),
          icon: CopyPlus,
          onPress: () => actions.duplicateDocument(document),
        },
        actions && {
          label: t('document.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => actions.deleteDocument(document),
        },
      ]}
      onClose={onClose}
    />
  );
}
