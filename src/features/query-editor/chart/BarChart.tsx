import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { getFontStyle, MONO_CHARACTER_WIDTH_RATIO } from '../../../ui/theme/typography';
import { getValueDomain } from './chartData';
import type { ChartProps } from './ChartProps';
import { createLinearScale } from './createLinearScale';

const MAX_BAR_COUNT = 50;
const BAR_HEIGHT = 22;
const MIN_BAR_WIDTH = 2;
const GAP = 8;

export function BarChart({ points, width, formatValue }: ChartProps): ReactNode {
  const { t } = useTranslation('editor');
  const { colors, fontScale } = useTheme();
  const bars = points.slice(0, MAX_BAR_COUNT);
  const labelWidth = Math.min(width * 0.3, 180);
  const characterWidth = getFontStyle('monoSmall', fontScale).fontSize * MONO_CHARACTER_WIDTH_RATIO;
  const valueWidth = Math.max(...bars.map(({ value }) => formatValue(value).length + 1)) * characterWidth;
  const [min, max] = getValueDomain(bars);
  const plotWidth = Math.max(0, width - labelWidth - valueWidth - 2 * GAP);
  const scale = createLinearScale([min, min === max ? 1 : max], [0, plotWidth]);

  return (
    <View style={styles.bars}>
      {bars.map(({ label, value, valueText }, index) => {
        const x = scale(Math.min(0, value));
        const barWidth = Math.max(MIN_BAR_WIDTH, scale(Math.max(0, value)) - x);
        return (
          <View key={index} accessible role="img" aria-label={`${label}: ${valueText}`} style={styles.row}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={{ width: labelWidth }}>
              {label}
            </Text>
            <Svg width={x + barWidth} height={BAR_HEIGHT}>
              <Rect x={x} width={barWidth} height={BAR_HEIGHT} rx={Math.min(6, barWidth / 2)} fill={colors.accent} />
            </Svg>
            <Text variant="monoSmall">{formatValue(value)}</Text>
          </View>
        );
      })}
      {points.length > bars.length && (
        <Text variant="caption" color="textMuted">
          {t('chart.firstRows', { shownCount: bars.length, count: points.length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
