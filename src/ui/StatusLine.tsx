import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { BAR_MAX_FONT_SCALE } from './theme/typography';

export const CONNECTION_STATUS_TONES = {
  connecting: 'warning',
  connected: 'success',
  reconnecting: 'warning',
  offline: 'danger',
} satisfies Record<string, Tone>;

interface StatusLineProps {
  tone: Tone;
  status: string;
  /** What the status is about. It is truncated first, so the status always stays readable. */
  name?: string;
}

export function StatusLine({ tone, status, name }: StatusLineProps): ReactNode {
  const { colors } = useTheme();
  const textProps = {
    variant: 'footnote',
    color: 'textMuted',
    numberOfLines: 1,
    maxFontScale: BAR_MAX_FONT_SCALE,
  } as const;
  return (
    <View accessible role="status" style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[TONE_COLORS[tone].foreground] }]} />
      {name !== undefined && (
        <>
          <Text {...textProps} style={styles.name}>
            {name}
          </Text>
          <Text {...textProps} style={styles.status}>
            ·
          </Text>
        </>
      )}
      <Text {...textProps} style={styles.status}>
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4, maxWidth: '100%' },
  dot: { width: 7, height: 7, marginRight: 1, borderRadius: 4 },
  name: { flexShrink: 1 },
  status: { flexShrink: 0 },
});
