import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from './useIsShortWindow';

/** Stacks the buttons of a footer. A short window puts them side by side, with the first one at the end. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactNode {
  const isRow = useIsShortWindow();
  return (
    <View style={[styles.group, isRow && styles.row]}>
      {Children.map(children, (button) => (button ? <View style={isRow && styles.rowItem}>{button}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  row: { flexDirection: 'row-reverse', alignItems: 'center' },
  rowItem: { flex: 1 },
});
