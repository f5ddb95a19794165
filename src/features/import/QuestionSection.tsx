import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import type { ColumnAnswer, ColumnChoice, ColumnQuestion } from './plan/ColumnPlan';

interface QuestionSectionProps {
  fileColumnName: string;
  question: ColumnQuestion;
  onAnswer: (choice: ColumnChoice) => void;
}

export function QuestionSection({ fileColumnName, question, onAnswer }: QuestionSectionProps): ReactNode {
  const { t } = useTranslation('import');
  const { formatDate } = useFormatters();
  const label = t(`questions.${question.kind}`, {
    columnName: fileColumnName,
    examples: question.examples.join(' · '),
  });

  function formatDateReading(reading: string | null): string {
    const [year, month, day] = reading?.split(/\D/).map(Number) ?? [];
    return year && month ? formatDate(new Date(year, month - 1, day, 12)) : t('questions.invalidDate');
  }

  function describeAnswer({ choice, readings }: ColumnAnswer): { title: string; value?: string } {
    if (question.kind === 'date') return { title: readings.map(formatDateReading).join(' · ') };
    const separatorKey = readings[0]?.includes('.') ? 'decimalSeparator' : 'thousandsSeparator';
    return { title: t(`questions.${choice.offsetHandling ?? separatorKey}`), value: readings.join(' · ') };
  }

  return (
    <Section label={label}>
      <View role="radiogroup" aria-label={label}>
        <Card separatorInset={SEPARATOR_INSET.icon}>
          {question.answers.map((answer, index) => (
            <ListRow
              key={index}
              role="radio"
              icon={answer.isChosen ? CircleCheck : Circle}
              iconColor={answer.isChosen ? 'accent' : 'textMuted'}
              isChecked={answer.isChosen}
              valueVariant="mono"
              onPress={() => onAnswer(answer.choice)}
              {...describeAnswer(answer)}
            />
          ))}
        </Card>
      </View>
    </Section>
  );
}
