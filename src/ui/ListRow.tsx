import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type Role, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { createStyles } from './theme/createStyles';
import { CARD_PADDING, LIST_ROW_HEIGHT } from './theme/metrics';
import type { TextVariant } from './theme/typography';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  /** Badges that follow the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  subtitleVariant?: TextVariant;
  /** Truncates the title and the subtitle. They wrap by default. */
  numberOfLines?: number;
  value?: string;
  valueVariant?: TextVariant;
  valueColor?: ColorName;
  icon?: IconComponent;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Content at the end of the row, inside its pressable area. */
  trailing?: ReactNode;
  /** A control with its own action. It sits outside the pressable area, where a screen reader can reach it. */
  control?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isChecked?: boolean;
  isDisabled?: boolean;
  role?: Role;
  /** Defaults to the title. The subtitle and the value are read after it. */
  accessibilityLabel?: string;
  /** Is read last. It says what `titleAccessory` or `trailing` shows. */
  accessibilityDetail?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

function ListRowContent({
  title,
  isSelected,
  titleVariant = isSelected ? 'bodyStrong' : 'body',
  titleColor = isSelected ? 'accent' : 'text',
  titleAccessory,
  subtitle,
  subtitleVariant = 'caption',
  numberOfLines,
  value,
  valueVariant = 'body',
  valueColor = 'textMuted',
  icon,
  iconColor,
  leading,
  trailing,
  hasChevron,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  // A value moves under a plain title when both do not fit, so that neither breaks inside a word.
  const canValueWrap = !subtitle && numberOfLines === undefined;
  return (
    <>
      {icon && <Icon icon={icon} color={iconColor} />}
      {leading}
      <View style={canValueWrap ? styles.wrappingTexts : styles.texts}>
        <View style={styles.titles}>
          <View style={styles.titleLine}>
            <Text variant={titleVariant} color={titleColor} numberOfLines={numberOfLines} style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
          </View>
          {subtitle ? (
            <Text variant={subtitleVariant} color="textMuted" numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            variant={valueVariant}
            color={valueColor}
            numberOfLines={numberOfLines}
            style={canValueWrap ? styles.title : styles.value}
          >
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
      )}
    </>
  );
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, control, isSelected, isChecked, isDisabled, onPress, onLongPress } = props;
  const styles = useStyles();
  const bodyStyle = [styles.body, control ? styles.bodyBeforeControl : null];
  const content = <ListRowContent {...props} />;
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress || onLongPress ? (
        <Touchable
          role={props.role ?? 'button'}
          label={props.accessibilityLabel ?? title}
          aria-valuetext={[subtitle, value, props.accessibilityDetail].filter(Boolean).join(', ') || undefined}
          aria-selected={isSelected}
          aria-checked={isChecked}
          feedback="highlight"
          isDisabled={isDisabled}
          style={bodyStyle}
          onPress={onPress}
          onLongPress={onLongPress}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {control}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.accentSoft },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: LIST_ROW_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
  },
  bodyBeforeControl: { paddingRight: 4 },
  texts: isLargeText ? { flex: 1 } : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrappingTexts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  titles: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  title: { flexShrink: 1, maxWidth: '100%' },
  value: isLargeText ? {} : { maxWidth: '60%', textAlign: 'right' },
  chevron: { marginLeft: -6, marginRight: -2 },
}));
