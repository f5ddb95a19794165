import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { Pulse } from './Pulse';
import { SEPARATOR_INSET } from './Separator';
import { CARD_PADDING, LIST_ROW_HEIGHT } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

const TITLE_WIDTHS = ['45%', '60%', '38%', '52%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** A bar in place of text that is loading. Wrap a group of them in `Pulse`. */
export function Skeleton({ width = '100%', height = 11, style }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: 6, backgroundColor: colors.fill }, style]} />;
}

interface SkeletonListProps {
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** A card of list rows that are loading. */
export function SkeletonList({ rowCount = 7, style }: SkeletonListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      <Card separatorInset={SEPARATOR_INSET.icon}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Pulse key={index} style={styles.row}>
            <Skeleton width={20} height={20} />
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
          </Pulse>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    height: LIST_ROW_HEIGHT,
    paddingHorizontal: CARD_PADDING,
  },
});
