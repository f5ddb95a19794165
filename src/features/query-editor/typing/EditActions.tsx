import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeEditorHandle, EditorChange } from '../../../services/CodeEditor';
import { IconButton } from '../../../ui/IconButton';
import { useToast } from '../../../ui/useToast';
import type { EditorTextSupport } from '../EditorFamily';

interface EditActionsProps extends Pick<EditorTextSupport, 'formatText'> {
  document: EditorChange;
  editorRef: RefObject<CodeEditorHandle | null>;
}

export function EditActions({ document, editorRef, formatText }: EditActionsProps): ReactNode {
  const { t } = useTranslation('editor');
  const toast = useToast();

  async function formatDocument(): Promise<void> {
    const editor = editorRef.current;
    if (!editor || !formatText) return;
    const text = await formatText(document.text, editor);
    if (text === document.text) toast.showInfo(t('typing.nothingFormatted'));
    else editor.executeCommand({ type: 'replaceText', expectedText: document.text, text });
  }

  return (
    <>
      <IconButton
        icon={Undo2}
        iconSize={20}
        label={t('typing.undo')}
        isDisabled={!document.canUndo}
        onPress={() => editorRef.current?.executeCommand({ type: 'undo' })}
      />
      <IconButton
        icon={Redo2}
        iconSize={20}
        label={t('typing.redo')}
        isDisabled={!document.canRedo}
        onPress={() => editorRef.current?.executeCommand({ type: 'redo' })}
      />
      {formatText && (
        <IconButton
          icon={ListIndentIncrease}
          iconSize={20}
          label={t('typing.format')}
          isDisabled={document.text === ''}
          onPress={() => void formatDocument().catch(toast.showError)}
        />
      )}
    </>
  );
}
