import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatFieldPath } from '../../../engines/mongodb/json/fieldNames';
import type { DocumentDraft } from '../../../storage/createDocumentDraftStore';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { TextField } from '../../../ui/TextField';
import { ProductionBanner } from '../../data-grid/commit/ProductionBanner';
import { DraftSheetFrame } from '../../workspace/DraftSheetFrame';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { ConflictNotice } from './ConflictNotice';
import { findPlainTextType } from './draftText';
import { JsonDraftInput } from './JsonDraftInput';
import { useDraftEditor } from './useDraftEditor';

const BOOLEAN_OPTIONS = ['true', 'false'].map((value) => ({ value, label: value }));

interface DocumentEditorSheetProps {
  initialDraft: DocumentDraft;
  onClose: () => void;
}

/** Edits a new document, a stored one, or one value of a stored one. */
export function DocumentEditorSheet({ initialDraft, onClose }: DocumentEditorSheetProps): ReactNode {
  const { t } = useTranslation('mongodb');
  const { profile } = useWorkspace();
  const editor = useDraftEditor(initialDraft, onClose);
  const { original, conflict } = editor;
  const { collectionName, path, text } = editor.draft;
  const type = useMemo(() => findPlainTextType(original, path), [original, path]);
  const isWholeDocument = path.length === 0;
  const label = isWholeDocument ? t('editor.label') : formatFieldPath(path);
  const editTitle = t(isWholeDocument ? 'document.edit' : 'document.editValue');
  const title = original ? editTitle : t('editor.newTitle');
  const notices = (profile.environment === 'production' || conflict) && (
    <>
      <ProductionBanner profile={profile} />
      {conflict && <ConflictNotice conflict={conflict} />}
    </>
  );

  if (type === undefined) {
    return (
      <DraftSheetFrame title={title} layout="fill" controls={editor}>
        {notices && (
          <ScrollArea style={styles.notices} contentContainerStyle={styles.noticesContent}>
            {notices}
          </ScrollArea>
        )}
        <JsonDraftInput editor={editor} label={label} />
      </DraftSheetFrame>
    );
  }

  return (
    <DraftSheetFrame title={title} controls={editor}>
      {notices}
      <Section
        label={`${collectionName} · ${label}`}
        detail={type}
        footer={type === 'Date' ? t('editor.dateHint') : undefined}
      >
        {type === 'Boolean' ? (
          <SegmentedControl label={label} options={BOOLEAN_OPTIONS} value={text} onChange={editor.changeText} />
        ) : (
          <TextField
            label={label}
            variant="code"
            value={text}
            autoFocus
            multiline={type === 'String'}
            readOnly={editor.isSaving}
            onChangeText={editor.changeText}
          />
        )}
      </Section>
    </DraftSheetFrame>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, marginBottom: 8 },
  noticesContent: { paddingBottom: 8 },
});
