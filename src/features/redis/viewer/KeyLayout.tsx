import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';

/** Puts `summary` above the value of a key, or beside it where the value needs the whole height. */
export function KeyLayout({ summary, children }: { summary: ReactNode; children: ReactNode }): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.fill, isShortWindow && styles.columns]}>
      <View style={isShortWindow && styles.sideColumn}>
        <ScrollArea
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.summary, isShortWindow && styles.sideSummary]}
        >
          {summary}
        </ScrollArea>
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', paddingTop: 4 },
  sideColumn: { width: '42%' },
  summary: { maxWidth: '100%', gap: 12, paddingBottom: 12 },
  sideSummary: { paddingTop: 0, paddingRight: 0 },
});
