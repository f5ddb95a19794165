import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/IconButton';
import type { EditorTextSupport } from '../EditorFamily';
import { HistorySheet } from './HistorySheet';
import { SavedQueriesSheet } from './SavedQueriesSheet';

interface LibraryActionsProps {
  support: EditorTextSupport;
  currentText: string;
  onOpenText(text: string, title?: string): void;
}

/** The header buttons for the history and the saved queries, with their sheets. */
export function LibraryActions({ support, currentText, onOpenText }: LibraryActionsProps): ReactNode {
  const { t } = useTranslation('editor');
  const [openSheet, setOpenSheet] = useState<'history' | 'saved' | null>(null);
  const sheetProps = {
    highlightText: support.highlightText,
    onClose: (): void => setOpenSheet(null),
    onOpenText(text: string, title?: string): void {
      setOpenSheet(null);
      onOpenText(text, title);
    },
  };

  return (
    <>
      <IconButton icon={History} label={t('history.title')} onPress={() => setOpenSheet('history')} />
      <IconButton icon={Bookmark} label={t('saved.title')} onPress={() => setOpenSheet('saved')} />
      {openSheet === 'history' && <HistorySheet {...sheetProps} />}
      {openSheet === 'saved' && (
        <SavedQueriesSheet currentText={currentText} maskSecrets={support.maskSecrets} {...sheetProps} />
      )}
    </>
  );
}
