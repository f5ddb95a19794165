import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { createStyles } from './theme/createStyles';
import { CARD_PADDING, RADIUS } from './theme/metrics';

interface StatisticTileProps {
  label: string;
  value: string;
  /** Follows the value in small text. */
  detail?: string;
  color?: ColorName;
}

export function StatisticTile({ label, value, detail, color }: StatisticTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fullValue = detail ? `${value} ${detail}` : value;
  return (
    <View accessible aria-label={t('labeledValue', { label, value: fullValue })} style={styles.tile}>
      <View style={styles.valueLine}>
        <Text variant="title" color={color} style={styles.value}>
          {value}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

/** A row of tiles that wraps when they do not fit. */
export function StatisticTiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().tiles}>{children}</View>;
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  valueLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  value: { fontSize: 26 * fontScale, lineHeight: 32 * fontScale },
}));
