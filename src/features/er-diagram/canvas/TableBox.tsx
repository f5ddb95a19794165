import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { Touchable } from '../../../ui/Touchable';
import type { Box } from '../Diagram';
import { BOX, estimateTextWidth } from '../layout/boxMetrics';

const MAX_OVERVIEW_FONT_SIZE = 28;

function getOverviewFontSize({ title, width }: Box): number {
  return Math.min(MAX_OVERVIEW_FONT_SIZE, (width - 2 * BOX.padding) / estimateTextWidth(title, 1));
}

const BoxRows = memo(function BoxRows({ box }: { box: Box }) {
  const { t } = useTranslation('erDiagram');
  const styles = useStyles();
  return (
    <>
      {box.columns.map(({ name, typeName, key }) => (
        <View key={name} style={styles.row}>
          <View style={styles.key}>
            {key === 'primary' && <Icon icon={KeyRound} size={12} color="warning" />}
            {key === 'foreign' && <Icon icon={Link} size={12} />}
          </View>
          <Text variant="monoSmall" numberOfLines={1} style={[styles.rowText, styles.name]}>
            {name}
          </Text>
          <Text variant="monoSmall" color="textMuted" numberOfLines={1} style={styles.rowText}>
            {typeName}
          </Text>
        </View>
      ))}
      {box.hiddenColumnCount > 0 && (
        <Text variant="caption" color="textMuted" align="center" numberOfLines={1} style={styles.rowText}>
          {t('moreColumns', { count: box.hiddenColumnCount })}
        </Text>
      )}
    </>
  );
});

interface TableBoxProps {
  box: Box;
  isSelected: boolean;
  /** False shows only the name, large enough for an overview. */
  hasDetail: boolean;
  /** Read by screen readers in place of the lines. */
  description: string | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

/** Its text ignores the system font scale, because the layout fixes each size and the user zooms instead. */
export function TableBox({ box, isSelected, hasDetail, description, ...pressProps }: TableBoxProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      label={box.title}
      aria-selected={isSelected}
      aria-valuetext={description}
      style={[
        styles.box,
        isSelected && styles.selectedBox,
        { left: box.x, top: box.y - 1, width: box.width, height: box.height + 2 },
      ]}
      {...pressProps}
    >
      <View style={[styles.header, !hasDetail && styles.overviewHeader, isSelected && styles.selectedHeader]}>
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={hasDetail ? styles.title : [styles.overviewTitle, { fontSize: getOverviewFontSize(box) }]}
        >
          {box.title}
        </Text>
      </View>
      {hasDetail && <BoxRows box={box} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: BOX.radius,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selectedBox: { borderColor: colors.accent },
  header: {
    height: BOX.headerHeight,
    justifyContent: 'center',
    paddingHorizontal: BOX.padding - 1,
    backgroundColor: colors.fill,
  },
  overviewHeader: { height: '100%', backgroundColor: colors.surfaceRaised },
  selectedHeader: { backgroundColor: colors.accentSoft },
  title: { fontSize: BOX.titleFontSize, lineHeight: BOX.rowHeight },
  overviewTitle: { lineHeight: MAX_OVERVIEW_FONT_SIZE * 1.3, textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', height: BOX.rowHeight, paddingHorizontal: BOX.padding - 1 },
  key: { width: BOX.keyWidth },
  rowText: { fontSize: BOX.rowFontSize, lineHeight: BOX.rowHeight },
  name: { flex: 1 },
}));
