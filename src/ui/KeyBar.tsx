import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStyles } from './theme/createStyles';
import { getHitSlop, TOUCH_TARGET_SIZE } from './theme/metrics';
import { Touchable, type TouchableProps } from './Touchable';

const KEY_HEIGHT = 38;
const KEY_GAP = 6;

/** Holds `KeyRow`s above the keyboard. */
export function KeyBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().bar}>{children}</View>;
}

export function KeyRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

/** Fills the rest of a `KeyRow` with keys that scroll sideways. */
export function KeyScroller({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

export function Key({ style, ...touchableProps }: TouchableProps): ReactNode {
  return <Touchable hitSlop={getHitSlop(KEY_HEIGHT)} style={[useStyles().key, style]} {...touchableProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingVertical: KEY_GAP / 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: KEY_GAP,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: KEY_GAP,
  },
  scrollerContent: { alignItems: 'center', gap: KEY_GAP, minHeight: TOUCH_TARGET_SIZE },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 39,
    height: KEY_HEIGHT,
    borderRadius: 8,
    backgroundColor: colors.fill,
  },
}));
