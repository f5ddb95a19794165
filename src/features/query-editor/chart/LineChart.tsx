import { ticks as listTickValues, nice as roundDomain } from 'd3-array';
import { area, line } from 'd3-shape';
import { type ReactNode, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { getFontStyle, MONO_CHARACTER_WIDTH_RATIO } from '../../../ui/theme/typography';
import { getValueDomain, positionPoints } from './chartData';
import type { ChartProps } from './ChartProps';
import { createLinearScale } from './createLinearScale';

const HEIGHT = 190;
const INSET = 8;
const TICK_FONT = getFontStyle('monoSmall', 1);
const TICK_COUNT = 4;

/** Shows the exact value of the last point, or of the point nearest to a press. */
export function LineChart({ points, width, formatValue }: ChartProps): ReactNode {
  const { colors } = useTheme();
  const [pressX, setPressX] = useState<number | null>(null);

  const valueDomain = useMemo(() => roundDomain(...getValueDomain(points), TICK_COUNT), [points]);
  const yScale = useMemo(() => createLinearScale(valueDomain, [HEIGHT - INSET, INSET]), [valueDomain]);
  const ticks = listTickValues(...valueDomain, TICK_COUNT).map((value) => ({
    value,
    text: formatValue(value),
    y: yScale(value),
  }));
  const axisWidth =
    Math.max(...ticks.map((tick) => tick.text.length + 1)) * TICK_FONT.fontSize * MONO_CHARACTER_WIDTH_RATIO;

  const { vertices, linePath, areaPath } = useMemo(() => {
    const series = positionPoints(points);
    const positionDomain = [series[0]?.position ?? 0, series.at(-1)?.position ?? 0] as const;
    const xScale = createLinearScale(positionDomain, [axisWidth, width - INSET]);
    const scaledPoints = series.map((point) => ({ ...point, x: xScale(point.position), y: yScale(point.value) }));
    const coordinates = scaledPoints.map(({ x, y }): [number, number] => [x, y]);
    return {
      vertices: scaledPoints,
      linePath: line()(coordinates) ?? '',
      areaPath: area().y0(yScale(0))(coordinates) ?? '',
    };
  }, [points, width, axisWidth, yScale]);

  const getDistance = (vertex: { x: number }): number => Math.abs(vertex.x - (pressX ?? width));
  const selected = vertices.reduce((nearest, vertex) =>
    getDistance(vertex) <= getDistance(nearest) ? vertex : nearest,
  );

  return (
    <View style={styles.chart}>
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {selected.label}
        </Text>
        <Text variant="mono" color="accent" style={styles.label}>
          {selected.valueText}
        </Text>
      </View>
      <Pressable
        role="img"
        aria-label={`${selected.label}: ${selected.valueText}`}
        onPressIn={({ nativeEvent }) => setPressX(nativeEvent.locationX)}
      >
        {/* Without touch targets of its own, the plot reports each press relative to its left edge. */}
        <View style={styles.plot}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map(({ value, y }) => (
              <Line key={value} x1={axisWidth} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
            <Path d={areaPath} fill={colors.accent} fillOpacity={0.12} />
            <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
            <Circle
              cx={selected.x}
              cy={selected.y}
              r={5}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </Svg>
          {ticks.map(({ value, text, y }) => (
            <Text
              key={value}
              variant="monoSmall"
              color="textMuted"
              maxFontScale={1}
              style={[styles.tick, { top: y - TICK_FONT.lineHeight / 2 }]}
            >
              {text}
            </Text>
          ))}
        </View>
      </Pressable>
      <View style={[styles.row, { marginLeft: axisWidth }]}>
        {[vertices[0], vertices.at(-1)].map((vertex, index) => (
          <Text key={index} variant="monoSmall" color="textMuted" numberOfLines={1} style={styles.label}>
            {vertex?.label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 16 },
  label: { flexShrink: 1 },
  plot: { pointerEvents: 'none' },
  tick: { position: 'absolute', left: 0 },
});
