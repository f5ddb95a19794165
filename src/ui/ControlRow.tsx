import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { CARD_PADDING, LIST_ROW_HEIGHT } from './theme/metrics';

interface ControlRowProps {
  label: string;
  icon?: IconComponent;
  children: ReactNode;
}

/** A row of a `Card` with a wide control, which moves under the label when both do not fit. */
export function ControlRow({ label, icon, children }: ControlRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        {icon && <Icon icon={icon} />}
        <Text style={styles.label}>{label}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    rowGap: 4,
    minHeight: LIST_ROW_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
  },
  heading: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: 12, minHeight: 32, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
