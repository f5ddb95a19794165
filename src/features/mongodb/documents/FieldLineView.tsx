import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCellPreview } from '../../../encoding/cells';
import { getBsonType } from '../../../engines/mongodb/json/BsonType';
import { formatFieldPath } from '../../../engines/mongodb/json/fieldNames';
import { CodeText } from '../../../ui/CodeText';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { CARD_PADDING, getHitSlop, LIST_ROW_HEIGHT } from '../../../ui/theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../../../ui/theme/typography';
import { Touchable } from '../../../ui/Touchable';
import { type FieldLine, isExpandable } from './listFieldLines';
import { getTypeColor, getValuePreview } from './valueDisplay';

const COMPACT_HEIGHT = 28;
const INDENT_WIDTH = 16;
const MAX_INDENT_DEPTH = 7;

interface FieldLineViewProps {
  line: FieldLine;
  isCompact?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function FieldLineView({ line, isCompact = false, ...listeners }: FieldLineViewProps): ReactNode {
  const { t } = useTranslation('mongodb');
  const minHeight = isCompact ? COMPACT_HEIGHT : LIST_ROW_HEIGHT;
  const paddingLeft = CARD_PADDING + Math.min(line.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
  const touchableProps = {
    ...listeners,
    feedback: 'highlight' as const,
    hitSlop: isExpandable(line) ? getHitSlop(minHeight) : 0,
    // Above its neighbors, so that its hit slop takes a press at their edge.
    style: [styles.line, { minHeight, paddingLeft, zIndex: isExpandable(line) ? 1 : 0 }],
  };

  if (line.kind === 'more') {
    const label = t('document.more', { count: line.hiddenCount });
    return (
      <Touchable label={label} {...touchableProps}>
        <Text variant="caption" color="accent">
          {label}
        </Text>
      </Touchable>
    );
  }

  const type = getBsonType(line.value);
  const name = getCellPreview(formatFieldPath(line.path.slice(-1))) || '""';
  const preview =
    line.childCount === undefined
      ? getValuePreview(line.value)
      : t(type === 'Array' ? 'document.itemCount' : 'document.fieldCount', { count: line.childCount });
  return (
    <Touchable
      label={`${name}: ${preview}, ${type}`}
      aria-expanded={isExpandable(line) ? line.isExpanded : undefined}
      {...touchableProps}
    >
      {isExpandable(line) && <Icon icon={line.isExpanded ? ChevronDown : ChevronRight} size={12} color="textMuted" />}
      <CodeText
        code={[
          { text: `${name} `, color: 'textMuted' },
          { text: preview, color: getTypeColor(type) },
        ]}
        style={styles.text}
      />
      <Text variant="badge" color="textMuted" maxFontScale={BAR_MAX_FONT_SCALE} style={styles.type}>
        {type}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: CARD_PADDING, paddingVertical: 4 },
  text: { flex: 1, minWidth: 0 },
  type: { marginLeft: 4, fontWeight: '400' },
});
