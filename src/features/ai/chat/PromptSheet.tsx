import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { type CodeSpan, CodeText } from '../../../ui/CodeText';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import type { Prompt } from './buildPrompt';

function highlightObjectName(line: string): CodeSpan[] {
  const nameLength = Math.max(0, line.indexOf('('));
  return [{ text: line.slice(0, nameLength), color: 'syntaxKeyword' }, { text: line.slice(nameLength) }];
}

export function PromptSheet({ prompt, onClose }: { prompt: Prompt; onClose: () => void }): ReactNode {
  const { t } = useTranslation('ai');
  return (
    <Sheet title={t('prompt.title')} closeButton="done" onClose={onClose}>
      <Text variant="caption" color="textMuted">
        {t(prompt.schemaObjectCount === null ? 'prompt.noteWithoutSchema' : 'prompt.note')}
      </Text>
      <Card isPadded>
        {/* iOS draws nothing for a single text view that is many screens tall. */}
        {prompt.systemText.split(/\n+/).map((line, index) => (
          <CodeText key={index} selectable code={highlightObjectName(line)} />
        ))}
      </Card>
    </Sheet>
  );
}
