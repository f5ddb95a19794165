import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from './FieldError';
import { CARD_PADDING } from './theme/metrics';

/** The error under a row of a `Card`. */
export function RowError({ message }: { message: string | undefined }): ReactNode {
  return <FieldError message={message} style={styles.error} />;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: CARD_PADDING, paddingBottom: 10 },
});
