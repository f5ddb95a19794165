import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RedisString } from '../../../../modules/database-driver/src';
import { isErrorReply, isStringReply } from '../../../engines/redis/replies';
import { type CodeSpan, CodeText } from '../../../ui/CodeText';
import { Text } from '../../../ui/Text';
import { CARD_PADDING, TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import { getPreview } from '../getPreview';
import type { ReplyLine } from './listReplyLines';

const INDENT_WIDTH = 18;
const MAX_INDENT_COUNT = 6;

export function getLineInset({ path }: ReplyLine): number {
  return CARD_PADDING + INDENT_WIDTH * Math.min(MAX_INDENT_COUNT, Math.max(0, path.length - 1));
}

export function ReplyLineView({ line, onOpen }: { line: ReplyLine; onOpen: (value: RedisString) => void }): ReactNode {
  const { t } = useTranslation('redis');
  const { path, reply } = line;

  /** The words in parentheses are the notation of redis-cli. */
  function getSpan(): CodeSpan {
    if (reply === null) return { text: '(nil)', color: 'textMuted' };
    if (Array.isArray(reply)) return { text: t('command.itemCount', { count: reply.length }), color: 'textMuted' };
    if (isStringReply(reply)) return { text: getPreview(reply), color: 'syntaxString' };
    if (isErrorReply(reply)) return { text: `(error) ${reply.error.message}`, color: 'danger' };
    return 'integer' in reply ? { text: `(integer) ${reply.integer}`, color: 'syntaxNumber' } : { text: reply.status };
  }

  const span = getSpan();
  const style = [styles.line, { paddingLeft: getLineInset(line) }];
  const content = (
    <>
      {path.length > 0 && <Text variant="mono" color="textMuted">{`${path.at(-1)})`}</Text>}
      <CodeText selectable={!isStringReply(reply)} code={[span]} style={styles.value} />
    </>
  );

  return isStringReply(reply) ? (
    <Touchable label={span.text} feedback="highlight" style={style} onPress={() => onOpen(reply)}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 8, minHeight: TOUCH_TARGET_SIZE, paddingRight: CARD_PADDING, paddingVertical: 12 },
  value: { flex: 1, minWidth: 0 },
});
