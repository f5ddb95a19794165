import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { isRelationshipOf } from '../buildDiagramModel';
import { buildLinePaths, LINE_WIDTH } from '../buildLinePaths';
import type { Line, Rectangle } from '../Diagram';
import { doesLineCrossTile, listTiles, type Tile, TILE_BITMAP_LENGTH } from './tiles';

const MIN_SCREEN_LINE_WIDTH = 0.5;
const UNSELECTED_OPACITY = 0.6;

interface LineProps {
  lines: Line[];
  selectedId: string | null;
}

const LineTile = memo(function LineTile({ lines, selectedId, ...tile }: LineProps & Tile): ReactNode {
  const { colors } = useTheme();
  const tileLines = lines.filter((line) => doesLineCrossTile(line, tile));
  if (tileLines.length === 0) return null;

  const { x, y, length } = tile;
  const scale = TILE_BITMAP_LENGTH / length;
  const groups = [false, true].map((isSelected) => ({
    isSelected,
    ...buildLinePaths(tileLines.filter((line) => isRelationshipOf(line, selectedId) === isSelected)),
  }));

  return (
    <View aria-hidden style={[styles.tile, { left: x, top: y, transform: [{ scale: 1 / scale }] }]}>
      <Svg width={TILE_BITMAP_LENGTH} height={TILE_BITMAP_LENGTH} viewBox={`${x} ${y} ${length} ${length}`}>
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
});

/**
 * A native SVG view is a bitmap of its own size, which the UI thread draws again after each change. With tiles, memory
 * does not depend on the size of the diagram, and a pan draws only the tiles that enter `region`.
 */
export function LineLayer({
  region,
  scale,
  ...lineProps
}: LineProps & { region: Rectangle; scale: number }): ReactNode {
  return listTiles(region, scale).map((tile) => (
    <LineTile key={`${tile.x},${tile.y},${tile.length}`} {...tile} {...lineProps} />
  ));
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    width: TILE_BITMAP_LENGTH,
    height: TILE_BITMAP_LENGTH,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
