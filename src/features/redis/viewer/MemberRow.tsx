import type { ReactNode } from 'react';
import { truncateText } from '../../../encoding/truncateText';
import type { Member } from '../../../engines/redis/collections/Collection';
import { highlightCommandLine } from '../../../engines/redis/command/highlightCommandLine';
import type { CollectionType } from '../../../engines/redis/keys/KeyType';
import { readText } from '../../../engines/redis/replies';
import { CodeText } from '../../../ui/CodeText';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme/colors';
import { createStyles } from '../../../ui/theme/createStyles';
import { CARD_PADDING, LIST_ROW_HEIGHT } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import { getPreview } from '../getPreview';

const MAX_STREAM_PREVIEW_LENGTH = 600;

interface RowLayout {
  labelPosition: 'above' | 'before' | 'after' | null;
  labelColor?: ColorName;
  valueLineCount: number;
}

const ROW_LAYOUTS: Record<CollectionType, RowLayout> = {
  hash: { labelPosition: 'above', labelColor: 'syntaxKeyword', valueLineCount: 3 },
  list: { labelPosition: 'before', labelColor: 'textMuted', valueLineCount: 3 },
  set: { labelPosition: null, valueLineCount: 3 },
  zset: { labelPosition: 'after', labelColor: 'syntaxNumber', valueLineCount: 3 },
  stream: { labelPosition: 'above', labelColor: 'syntaxNumber', valueLineCount: 6 },
};

interface MemberRowProps {
  type: CollectionType;
  member: Member;
  onPress: () => void;
}

export function MemberRow({ type, member, onPress }: MemberRowProps): ReactNode {
  const styles = useStyles();
  const { labelPosition, labelColor, valueLineCount } = ROW_LAYOUTS[type];
  const label = getPreview(member.label);
  const value =
    type === 'stream' ? truncateText(readText(member.value), MAX_STREAM_PREVIEW_LENGTH) : getPreview(member.value);
  const isSingleLine = labelPosition === 'before' || labelPosition === 'after';

  return (
    <Touchable
      label={labelPosition ? `${label}, ${value}` : value}
      feedback="highlight"
      style={[styles.row, labelPosition && styles[labelPosition]]}
      onPress={onPress}
    >
      {labelPosition && (
        <Text variant="mono" color={labelColor} numberOfLines={3} style={isSingleLine && styles.sideLabel}>
          {label}
        </Text>
      )}
      <CodeText
        variant="code"
        code={type === 'stream' ? highlightCommandLine(value) : value}
        numberOfLines={valueLineCount}
        style={isSingleLine && styles.fill}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  row: { justifyContent: 'center', minHeight: LIST_ROW_HEIGHT, paddingHorizontal: CARD_PADDING, paddingVertical: 9 },
  above: { gap: 1 },
  before: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  after: { flexDirection: 'row-reverse', alignItems: 'center', gap: 12 },
  sideLabel: { minWidth: 24 * fontScale, maxWidth: '55%', textAlign: 'right' },
  fill: { flex: 1, minWidth: 0 },
}));
