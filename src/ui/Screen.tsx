import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

interface ScreenProps {
  children: ReactNode;
  /** A bar, usually an `ActionBar`, whose surface extends under the home indicator. */
  footer?: ReactNode;
  background?: ColorName;
  footerBackground?: ColorName;
  /** Replaces safe area insets, for an edge that a tab bar or a sidebar already covers. */
  insets?: Partial<EdgeInsets>;
}

/** The root of a screen. Its content stays inside the safe area and above the keyboard. */
export function Screen({
  children,
  footer,
  background = 'background',
  footerBackground = 'surface',
  insets: insetOverrides,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = { ...useSafeAreaInsets(), ...insetOverrides };
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, sidePadding, { paddingTop: insets.top }]}>{children}</View>
      <View
        style={[
          sidePadding,
          { paddingBottom: insets.bottom },
          footer ? { backgroundColor: colors[footerBackground] } : null,
        ]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
