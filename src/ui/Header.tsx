import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { BAR_MAX_FONT_SCALE } from './theme/typography';
import { Touchable } from './Touchable';

export interface HeaderProps {
  title?: string;
  /** A line under the title, usually a `StatusLine`. */
  subtitle?: ReactNode;
  /** Makes the title a button with a disclosure mark. */
  onTitlePress?: () => void;
  onBack?: () => void;
  leading?: ReactNode;
  /** `IconButton`s or a `HeaderButton` at the end. */
  actions?: ReactNode;
  /** `start` gives a larger title, and leaves the center to `centerControl`. */
  titleAlignment?: 'center' | 'start';
  centerControl?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onTitlePress,
  onBack,
  leading,
  actions,
  titleAlignment = 'center',
  centerControl,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  const isCentered = titleAlignment === 'center';
  const widthDifference = isCentered ? actionsWidth - leadingWidth : 0;
  const heading = title !== undefined && (
    <Text
      role="heading"
      variant={isCentered ? 'header' : 'title'}
      numberOfLines={1}
      maxFontScale={BAR_MAX_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );

  // The spacers center the title between sides of unequal width, and collapse before a long title is truncated.
  return (
    <View style={styles.header}>
      <View style={styles.side} onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}>
        {onBack && <IconButton icon={ChevronLeft} iconSize={26} label={t('back')} onPress={onBack} />}
        {leading}
      </View>
      <View style={styles.titleArea}>
        <View style={[styles.spacer, { width: Math.max(0, widthDifference) }]} />
        <View style={isCentered ? styles.center : [styles.start, !onBack && styles.indented]}>
          {title !== undefined && onTitlePress ? (
            <Touchable
              label={title}
              aria-expanded={false}
              hitSlop={12}
              style={styles.titleButton}
              onPress={onTitlePress}
            >
              {heading}
              <Icon icon={ChevronDown} size={16} color="textMuted" />
            </Touchable>
          ) : (
            heading
          )}
          {subtitle ? <View style={styles.subtitle}>{subtitle}</View> : null}
        </View>
        <View style={[styles.spacer, { width: Math.max(0, -widthDifference) }]} />
      </View>
      {centerControl}
      <View
        style={[styles.side, centerControl ? styles.end : null]}
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 6, paddingVertical: 4 },
  side: { flexDirection: 'row', alignItems: 'center' },
  titleArea: { flex: 1, flexDirection: 'row' },
  spacer: { flexShrink: 1 },
  center: { flexGrow: 1, maxWidth: '100%', alignItems: 'center', paddingHorizontal: 4 },
  start: { flex: 1, paddingRight: 8 },
  indented: { paddingLeft: 10 },
  end: { flex: 1, justifyContent: 'flex-end' },
  titleButton: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  title: { flexShrink: 1, maxWidth: '100%' },
  subtitle: { maxWidth: '100%', marginBottom: 2, pointerEvents: 'none' },
});
