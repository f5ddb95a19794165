import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import ENGINE_GLYPHS from './generated/engineGlyphs.json';
import { WHITE } from './theme/colors';

const TILE_SIZE = 40;
const TILE_COLORS = {
  postgresql: '#336791',
  mysql: '#00758F',
  mariadb: '#9A5B3C',
  sqlite: '#0F80CC',
  mongodb: '#13874B',
  redis: '#D82C20',
  ssh: '#343B4D',
};

export function EngineTile({ engine }: { engine: keyof typeof TILE_COLORS }): ReactNode {
  // The MySQL logo is a wide wordmark, which is unreadable at the size of the others.
  const glyphSize = TILE_SIZE * (engine === 'mysql' ? 0.72 : 0.58);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: TILE_COLORS[engine] }]}>
      {engine === 'ssh' ? (
        <Terminal size={glyphSize} color={WHITE} />
      ) : (
        <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
          <Path d={ENGINE_GLYPHS[engine]} fill={WHITE} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 3,
  },
});
