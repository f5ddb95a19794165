import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';

export function EditRestrictionNote({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon icon={Lock} size={13} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SCREEN_MARGIN + 4, paddingBottom: 8 },
  text: { flexShrink: 1 },
});
