import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeBlock } from '../../../ui/CodeBlock';
import { Section } from '../../../ui/Section';
import { Separator } from '../../../ui/Separator';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { useAiFamily } from '../families/useAiFamily';
import { AnswerTable } from './AnswerTable';
import { CommandCard } from './CommandCard';
import { type AnswerBlock, parseAnswer } from './parseAnswer';
import { SpanText } from './SpanText';

function renderBlocks(blocks: AnswerBlock[]): ReactNode {
  return blocks.map((block, index) => <Block key={index} block={block} />);
}

function Block({ block }: { block: AnswerBlock }): ReactNode {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  switch (block.type) {
    case 'paragraph':
      return <SpanText spans={block.spans} />;
    case 'heading':
      return <SpanText role="heading" variant="header" spans={block.spans} />;
    case 'command':
      return <CommandCard command={block.text} />;
    case 'code':
      return (
        <Section footer={block.isTruncated ? t('command.truncated') : undefined}>
          <CodeBlock code={block.text} />
        </Section>
      );
    case 'quote':
      return <View style={[styles.blocks, styles.quote]}>{renderBlocks(block.blocks)}</View>;
    case 'table':
      return <AnswerTable rows={block.rows} />;
    case 'rule':
      return <Separator />;
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map((blocks, index) => (
            <View key={index} role="listitem" style={styles.item}>
              <Text color="textMuted" style={styles.marker}>
                {block.firstNumber === null ? '•' : `${block.firstNumber + index}.`}
              </Text>
              <View style={[styles.list, styles.itemContent]}>{renderBlocks(blocks)}</View>
            </View>
          ))}
        </View>
      );
  }
}

export const Answer = memo(function Answer({ markdown }: { markdown: string }): ReactNode {
  const styles = useStyles();
  const { fenceLanguages } = useAiFamily();
  const blocks = useMemo(() => parseAnswer(markdown, fenceLanguages), [markdown, fenceLanguages]);
  return <View style={styles.blocks}>{renderBlocks(blocks)}</View>;
});

const useStyles = createStyles(({ colors }) => ({
  blocks: { gap: 14 },
  quote: { paddingLeft: 12, borderLeftWidth: 3, borderColor: colors.borderStrong },
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: 8 },
  marker: { fontVariant: ['tabular-nums'] },
  itemContent: { flex: 1 },
}));
