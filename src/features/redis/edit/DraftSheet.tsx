import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { truncateText } from '../../../encoding/truncateText';
import { ValueChangedError } from '../../../engines/redis/edit/ValueChangedError';
import type { RedisDraft } from '../../../storage/createRedisDraftStore';
import { CodeBlock } from '../../../ui/CodeBlock';
import { Section } from '../../../ui/Section';
import { ProductionBanner } from '../../data-grid/commit/ProductionBanner';
import { DraftSheetFrame } from '../../workspace/DraftSheetFrame';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { KeyCaption } from '../keys/KeyCaption';
import { DraftFields } from './DraftFields';
import { formatEntry } from './draftText';
import { useDraftEditor } from './useDraftEditor';

const MAX_CURRENT_VALUE_LENGTH = 2000;

export function DraftSheet({ initialDraft, onClose }: { initialDraft: RedisDraft; onClose: () => void }): ReactNode {
  const { t } = useTranslation('redis');
  const { profile } = useWorkspace();
  const editor = useDraftEditor(initialDraft, onClose);
  const { draft, error } = editor;
  const current = error instanceof ValueChangedError ? formatEntry(error.current) : null;

  function getTitle(): string {
    if (draft.isNewKey) return t('keys.add');
    return draft.original || draft.type === 'string' ? t('editor.editValue') : t(`members.add.${draft.type}`);
  }

  return (
    <DraftSheetFrame title={getTitle()} controls={editor}>
      <ProductionBanner profile={profile} />
      {!draft.isNewKey && <KeyCaption type={draft.type} name={draft.keyText} />}
      {current && (
        <Section label={t('editor.currentValue')}>
          <CodeBlock
            shouldWrap
            code={truncateText(draft.type === 'zset' ? current.labelText : current.valueText, MAX_CURRENT_VALUE_LENGTH)}
          />
        </Section>
      )}
      <DraftFields editor={editor} />
    </DraftSheetFrame>
  );
}
