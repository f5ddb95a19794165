import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { CARD_PADDING } from '../../ui/theme/metrics';

interface DetailRowProps {
  label: string;
  labelColor?: ColorName;
  value: string;
}

/** A card row that shows a fingerprint, a key or a certificate field in full. */
export function DetailRow({ label, labelColor = 'textMuted', value }: DetailRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="label" color={labelColor}>
        {label}
      </Text>
      <Text variant="mono" selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
});
