import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message, style }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={[styles.error, style]}>
      <Icon icon={CircleAlert} size={14} color="danger" />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
