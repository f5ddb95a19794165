import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseJsonObject } from '../../../engines/mongodb/json/parseJsonObject';
import { TextPromptSheet } from '../../../ui/TextPromptSheet';

const EXAMPLE_FILTER = '{"total": {"$gt": 100}}';

interface JsonFilterSheetProps {
  initialText: string;
  /** Receives a valid JSON object, or the empty string for no filter. */
  onApply: (text: string) => void;
  onClose: () => void;
}

export function JsonFilterSheet({ initialText, onApply, onClose }: JsonFilterSheetProps): ReactNode {
  const { t } = useTranslation(['mongodb', 'shared']);

  function applyText(text: string): void {
    const isEmpty = text.trim() === '' || parseJsonObject(text).size === 0;
    onApply(isEmpty ? '' : text);
  }

  return (
    <TextPromptSheet
      title={t('filter.json')}
      label={t('filter.query')}
      message={t('filter.jsonHint')}
      placeholder={EXAMPLE_FILTER}
      variant="code"
      multiline
      isEmptyAllowed
      initialValue={initialText}
      submitLabel={t('shared:apply')}
      onSubmit={applyText}
      onClose={onClose}
    />
  );
}
