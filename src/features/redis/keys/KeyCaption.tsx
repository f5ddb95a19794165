import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { BAR_MAX_FONT_SCALE } from '../../../ui/theme/typography';
import { TypeBadge } from './TypeBadge';

export function KeyCaption({ type, name }: { type: string; name: string }): ReactNode {
  return (
    <View style={styles.caption}>
      <TypeBadge type={type} />
      <Text selectable variant="code" maxFontScale={BAR_MAX_FONT_SCALE} numberOfLines={3} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1, minWidth: 0 },
});
