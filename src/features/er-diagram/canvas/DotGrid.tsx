import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import type { Size } from '../Diagram';

const DOT_SPACING = 18;

export const DotGrid = memo(function DotGrid({ width, height }: Size) {
  const { colors } = useTheme();
  const rows = Array.from(
    { length: Math.ceil(height / DOT_SPACING) },
    (_, index) => `M8,${(index + 0.5) * DOT_SPACING}H${width}`,
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path
          d={rows.join('')}
          stroke={colors.borderStrong}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeDasharray={[0.01, DOT_SPACING]}
        />
      </Svg>
    </View>
  );
});
