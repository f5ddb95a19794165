import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { useAiFamily } from '../families/useAiFamily';

const SUGGESTION_NAMES = ['overview', 'query', 'performance'] as const;

interface SuggestionsProps {
  /** Hides the questions, because selecting one replaces the draft. */
  isDrafting: boolean;
  onSelect: (question: string) => void;
}

export function Suggestions({ isDrafting, onSelect }: SuggestionsProps): ReactNode {
  const { t } = useTranslation('ai');
  const family = useAiFamily();
  const questions = SUGGESTION_NAMES.map((name) => t(`families.${family.name}.suggestions.${name}`));
  return (
    <EmptyState icon={Sparkles} tone="accent" title={t('empty.title')} message={t('empty.message')}>
      {!isDrafting && (
        <Card>
          {questions.map((question) => (
            <ListRow
              key={question}
              title={question}
              titleVariant="callout"
              hasChevron
              onPress={() => onSelect(question)}
            />
          ))}
        </Card>
      )}
    </EmptyState>
  );
}
