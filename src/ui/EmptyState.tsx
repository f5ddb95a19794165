import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type Action, Button } from './Button';
import { Message, type MessageProps } from './Message';

export interface EmptyStateProps extends MessageProps {
  action?: Action;
  /** Content between the message and the action. */
  children?: ReactNode;
}

/** Centers a message in the remaining space, and scrolls when it does not fit. */
export function EmptyState({ action, children, ...messageProps }: EmptyStateProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.area}>
      <View style={styles.column}>
        <Message {...messageProps} />
        {children}
        {action && <Button variant="soft" size="small" style={styles.action} {...action} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, paddingBottom: 48 },
  column: { width: '100%', maxWidth: 380, gap: 16 },
  action: { alignSelf: 'center' },
});
