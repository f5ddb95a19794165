import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  label: string;
  /** A count or a short status at the end of the line. */
  detail?: string;
  action?: Pick<Action, 'label' | 'onPress' | 'isDisabled'>;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ label, detail, action, style }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="label" color="textMuted" style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="textMuted">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable label={action.label} isDisabled={action.isDisabled} hitSlop={14} onPress={action.onPress}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface SectionProps extends Partial<SectionHeaderProps> {
  footer?: string;
  children: ReactNode;
}

export function Section({ label, detail, action, footer, style, children }: SectionProps): ReactNode {
  return (
    <View style={style}>
      {label !== undefined && <SectionHeader label={label} detail={detail} action={action} />}
      {children}
      {footer !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    paddingHorizontal: 4,
    paddingTop: 2,
    paddingBottom: 6,
  },
  // A text shrinks by default in the preview, but not on a phone.
  label: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  footer: { paddingHorizontal: 4, paddingTop: 8 },
});
