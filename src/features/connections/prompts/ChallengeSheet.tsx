import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChallengeRequest } from '../../../sessions/Prompts';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import type { PromptProps } from './createPromptQueue';
import { LoginTargetRow } from './LoginTargetRow';

/** Shows a server's keyboard-interactive questions in its own words. The answers are never stored. */
export function ChallengeSheet({ request, onAnswer }: PromptProps<ChallengeRequest, string[]>): ReactNode {
  const { t } = useTranslation('connections');
  const { name, instructions, prompts } = request.challenge;
  const [answers, setAnswers] = useState(() => prompts.map(() => ''));
  const introduction = `${name}\n${instructions}`.trim();

  function setAnswer(promptIndex: number, text: string): void {
    setAnswers((current) => current.map((answer, index) => (index === promptIndex ? text : answer)));
  }

  return (
    <Sheet
      title={t('credentials.challengeTitle')}
      closeButton="cancel"
      onClose={() => onAnswer(null)}
      footer={<Button label={t('credentials.continue')} onPress={() => onAnswer(answers)} />}
    >
      <Card>
        <LoginTargetRow profile={request.profile} />
      </Card>
      {introduction !== '' && (
        <Text variant="callout" selectable>
          {introduction}
        </Text>
      )}
      {prompts.map((prompt, index) => (
        <Section key={index} label={prompt.text.trim()}>
          <TextField
            label={prompt.text.trim()}
            value={answers[index] ?? ''}
            autoFocus={index === 0}
            autoComplete="one-time-code"
            secureTextEntry={prompt.isSecret}
            onChangeText={(text) => setAnswer(index, text)}
            onSubmitEditing={index === prompts.length - 1 ? () => onAnswer(answers) : undefined}
          />
        </Section>
      ))}
    </Sheet>
  );
}
