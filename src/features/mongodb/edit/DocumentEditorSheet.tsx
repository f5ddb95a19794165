import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DocumentDraft } from '../../../storage/createDocumentDraftStore';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { ProductionBanner } from '../../data-grid/commit/ProductionBanner';
import { SaveFailure } from '../../workspace/SaveFailure';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { ConflictNotice } from './ConflictNotice';
import { findPlainTextType } from './draftText';
import { useDraftEditor } from './useDraftEditor';

const BOOLEAN_OPTIONS = ['true', 'false'].map((value) => ({ value, label: value }));

interface DocumentEditorSheetProps {
  initialDraft: DocumentDraft;
  onClose: () => void;
}

/** Edits a new document, a stored one, or one value of a stored one. */
export function DocumentEditorSheet({ initialDraft, onClose }: DocumentEditorSheetProps): ReactNode {
  const { t } = useTranslation(['mongodb', 'shared']);
  const { profile } = useWorkspace();
  const editor = useDraftEditor(initialDraft, onClose);
  const { original, conflict } = editor;
  const { path } = initialDraft;
  const type = useMemo(() => findPlainTextType(original, path), [original, path]);
  const isWholeDocument = path.length === 0;
  const label = isWholeDocument ? t('editor.label') : path.join('.');
  const editTitle = t(isWholeDocument ? 'document.edit' : 'document.editValue');
  const saveLabel = t(conflict ? 'editor.applyEdit' : 'shared:save');
  const typeHint = type === 'Date' ? t('editor.dateHint') : undefined;

  return (
    <Sheet
      title={original ? editTitle : t('editor.newTitle')}
      closeButton={editor.isSaving ? undefined : 'cancel'}
      isDismissible={!editor.isSaving}
      hasUnsavedChanges={editor.hasUnsavedChanges}
      footer={
        <>
          {editor.error !== null && <SaveFailure error={editor.error} />}
          <Button
            label={editor.isInsert ? t('editor.insert') : saveLabel}
            isLoading={editor.isSaving}
            onPress={editor.saveDraft}
          />
        </>
      }
      onClose={editor.closeDraft}
    >
      <ProductionBanner profile={profile} />
      {conflict && <ConflictNotice conflict={conflict} />}
      <Section label={label} detail={type} footer={type ? typeHint : t('editor.hint')}>
        {type === 'Boolean' ? (
          <SegmentedControl label={label} options={BOOLEAN_OPTIONS} value={editor.text} onChange={editor.changeText} />
        ) : (
          <TextField
            label={label}
            variant={type ? 'code' : 'mono'}
            value={editor.text}
            autoFocus={!isWholeDocument}
            multiline={type === undefined || type === 'String'}
            readOnly={editor.isSaving}
            style={isWholeDocument && styles.document}
            onChangeText={editor.changeText}
          />
        )}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  document: { minHeight: 220, maxHeight: 300 },
});
