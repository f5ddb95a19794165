import { arc, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormatters } from '../../../i18n/useFormatters';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { groupSlices } from './chartData';
import type { ChartProps } from './ChartProps';

const RADIUS = 72;
const SLICE_COLORS = [
  'accent',
  'success',
  'syntaxFunction',
  'syntaxNumber',
  'danger',
  'syntaxKeyword',
  'textMuted',
] as const;

/** The legend lists the slices in their clockwise order. */
export function PieChart({ points, formatValue }: ChartProps): ReactNode {
  const { t } = useTranslation('editor');
  const { formatPercentage } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const total = points.reduce((sum, point) => sum + point.value, 0);
  if (total === 0 || points.some((point) => point.value < 0)) {
    return (
      <Text variant="callout" color="textMuted">
        {t('chart.pieNeedsPositive')}
      </Text>
    );
  }

  const slices = groupSlices(points, SLICE_COLORS.length, t('chart.other'));
  const angles = pie<number>().sort(null).padAngle(0.025)(slices.map((slice) => slice.value));
  const getColor = (index: number): string => colors[SLICE_COLORS[index] ?? 'textMuted'];
  return (
    <View style={styles.chart}>
      <View style={styles.ring}>
        <Svg width={2 * RADIUS} height={2 * RADIUS} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
          {angles.map((angle, index) => (
            <Path
              key={index}
              d={arc().cornerRadius(3)({ ...angle, innerRadius: RADIUS * 0.62, outerRadius: RADIUS }) ?? ''}
              fill={getColor(index)}
            />
          ))}
        </Svg>
        <Text variant="label" maxFontScale={1} style={styles.total}>
          {formatValue(total)}
        </Text>
      </View>
      <View style={styles.legend}>
        {slices.map(({ label, value }, index) => (
          <View key={index} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: getColor(index) }]} />
            <Text variant="caption" numberOfLines={1} style={styles.legendLabel}>
              {label}
            </Text>
            <Text variant="monoSmall" color="textMuted">
              {formatPercentage(value / total)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  chart: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 20 },
  ring: { alignItems: 'center', justifyContent: 'center' },
  total: { position: 'absolute' },
  legend: { flexGrow: 1, flexBasis: 140 * fontScale, maxWidth: 320, gap: 8 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  legendLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
