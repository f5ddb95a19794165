import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme/colors';

interface FieldLabelProps {
  name: string;
  /** A type name or a row's key. */
  detail: string;
  leading?: ReactNode;
  color?: ColorName;
}

export function FieldLabel({ name, detail, leading, color }: FieldLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      {leading}
      <Text variant="label" color={color} style={styles.text}>
        {name}
      </Text>
      <Text variant="monoSmall" color="textMuted" numberOfLines={2} style={styles.text}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  text: { maxWidth: '100%' },
});
