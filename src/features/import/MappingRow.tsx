import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCellPreview } from '../../encoding/cells';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { CARD_PADDING, RADIUS } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

interface MappingRowProps {
  fileColumnName: string;
  example: string | null;
  /** Null when the file column is skipped. */
  columnName: string | null;
  /** The SQL type of a new table's column. */
  typeName: string | null;
  onPress: () => void;
}

export function MappingRow({ fileColumnName, example, columnName, typeName, onPress }: MappingRowProps): ReactNode {
  const { t } = useTranslation('import');
  const styles = useStyles();
  const isSkipped = columnName === null;
  const target = columnName ?? t('columns.skip');
  const color = isSkipped ? 'textMuted' : 'accent';

  return (
    <Touchable
      label={t('columns.targetLabel', { fileColumn: fileColumnName, target })}
      feedback="highlight"
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.source}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {fileColumnName}
          </Text>
          {example !== null && (
            <Text variant="mono" color="textMuted" numberOfLines={1}>
              {getCellPreview(example)}
            </Text>
          )}
        </View>
        <Icon icon={ArrowRight} size={16} color="textMuted" />
      </View>
      <View style={[styles.target, isSkipped && styles.skippedTarget]}>
        <View style={styles.texts}>
          <Text variant={isSkipped ? 'caption' : 'mono'} color={color} numberOfLines={2}>
            {target}
          </Text>
          {!isSkipped && typeName !== null && (
            <Text variant="monoSmall" color="textMuted" numberOfLines={1}>
              {typeName}
            </Text>
          )}
        </View>
        <Icon icon={ChevronDown} size={15} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 9,
  },
  source: { flex: isLargeText ? undefined : 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    width: isLargeText ? undefined : '45%',
    minHeight: 36,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSoft,
  },
  skippedTarget: { backgroundColor: colors.fill },
}));
