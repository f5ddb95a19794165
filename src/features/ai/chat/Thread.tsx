import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import type { AiMessage } from '../../../storage/createAiStores';
import { Pulse } from '../../../ui/Pulse';
import { Skeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { READABLE_COLUMN, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { Answer } from '../answer/Answer';

const MESSAGE_GAP = 14;

interface QuestionBubbleProps {
  text: string;
  onLayout: ((event: LayoutChangeEvent) => void) | undefined;
}

function QuestionBubble({ text, onLayout }: QuestionBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bubble} onLayout={onLayout}>
      <Text selectable color="onAccent">
        {text}
      </Text>
    </View>
  );
}

function AnswerSkeleton(): ReactNode {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('thread.waiting')}>
      <Text variant="caption" color="textMuted">
        {t('thread.waiting')}
      </Text>
      <Pulse style={styles.skeleton}>
        <Skeleton width="92%" />
        <Skeleton width="78%" />
        <Skeleton width="45%" />
      </Pulse>
    </View>
  );
}

interface ThreadProps {
  messages: AiMessage[];
  pendingQuestion: string | null;
}

/** Scrolls to the latest question, so that a long answer is read from its start. */
export const Thread = memo(function Thread({ messages, pendingQuestion }: ThreadProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const questionOffset = useRef(0);
  const latestQuestion = pendingQuestion === null ? messages.at(-2) : undefined;

  function scrollToQuestion(): void {
    scrollRef.current?.scrollTo({ y: questionOffset.current, animated: false });
  }

  function handleQuestionLayout(event: LayoutChangeEvent): void {
    questionOffset.current = event.nativeEvent.layout.y - MESSAGE_GAP;
    scrollToQuestion();
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.thread}
      onContentSizeChange={scrollToQuestion}
    >
      {messages.map((message) =>
        message.role === 'user' ? (
          <QuestionBubble
            key={message.id}
            text={message.text}
            onLayout={message === latestQuestion ? handleQuestionLayout : undefined}
          />
        ) : (
          <Answer key={message.id} markdown={message.text} />
        ),
      )}
      {pendingQuestion !== null && (
        <>
          <QuestionBubble text={pendingQuestion} onLayout={handleQuestionLayout} />
          <AnswerSkeleton />
        </>
      )}
    </ScrollView>
  );
});

const useStyles = createStyles(({ colors }) => ({
  thread: {
    ...READABLE_COLUMN,
    gap: MESSAGE_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: MESSAGE_GAP,
  },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: 6,
    backgroundColor: colors.accent,
  },
  skeleton: { gap: 10, paddingTop: 10 },
}));
