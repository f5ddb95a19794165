import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { isRelationshipOf } from '../buildDiagramModel';
import { buildLinePaths, LINE_WIDTH } from '../buildLinePaths';
import type { Line, Rectangle } from '../Diagram';

const MIN_SCREEN_LINE_WIDTH = 0.5;
const UNSELECTED_OPACITY = 0.6;

interface LineLayerProps {
  lines: Line[];
  selectedId: string | null;
  region: Rectangle;
  scale: number;
}

/**
 * A native SVG view is a bitmap of its own size, which a whole diagram would make too large to allocate.
 * This one covers only `region`, at the resolution of the current `scale`.
 */
export function LineLayer({ lines, selectedId, region, scale }: LineLayerProps): ReactNode {
  const { colors } = useTheme();
  const groups = useMemo(
    () =>
      [false, true].map((isSelected) => ({
        isSelected,
        ...buildLinePaths(lines.filter((line) => isRelationshipOf(line, selectedId) === isSelected)),
      })),
    [lines, selectedId],
  );
  const size = { width: Math.ceil(region.width * scale), height: Math.ceil(region.height * scale) };

  return (
    <View
      aria-hidden
      style={[styles.layer, size, { left: region.x, top: region.y, transform: [{ scale: 1 / scale }] }]}
    >
      <Svg {...size} viewBox={`${region.x} ${region.y} ${size.width / scale} ${size.height / scale}`}>
        {groups.map(({ isSelected, strokes, rings }) => (
          <G
            key={String(isSelected)}
            stroke={isSelected ? colors.accent : colors.textMuted}
            strokeOpacity={isSelected || selectedId === null ? 1 : UNSELECTED_OPACITY}
            strokeWidth={Math.max(LINE_WIDTH, MIN_SCREEN_LINE_WIDTH / scale)}
          >
            {strokes !== '' && <Path d={strokes} fill="none" />}
            {rings !== '' && <Path d={rings} fill={colors.background} />}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
