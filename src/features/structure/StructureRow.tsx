import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { ListRow, type ListRowProps } from '../../ui/ListRow';

const ICON_SIZE = 15;

interface StructureRowProps extends Omit<ListRowProps, 'subtitle' | 'leading'> {
  /** False entries are left out. */
  details: (string | false)[];
  /** For an icon whose meaning the text does not repeat. */
  iconLabel?: string;
}

export function StructureRow({
  icon,
  iconColor = 'textMuted',
  iconLabel,
  details,
  ...rowProps
}: StructureRowProps): ReactNode {
  const accessibilityProps =
    icon && iconLabel ? ({ accessible: true, role: 'img', 'aria-label': iconLabel } as const) : null;
  return (
    <ListRow
      leading={
        <View style={styles.icon} {...accessibilityProps}>
          {icon && <Icon icon={icon} size={ICON_SIZE} color={iconColor} />}
        </View>
      }
      titleVariant="bodyStrong"
      subtitle={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: ICON_SIZE },
});
