import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { TOUCH_TARGET_SIZE } from './theme/metrics';
import { BAR_MAX_FONT_SCALE } from './theme/typography';
import { Touchable } from './Touchable';
import { useIsShortWindow } from './useIsShortWindow';

export interface HeaderProps {
  title?: string;
  /** Usually a `StatusLine`. It has the whole width under the title, or follows the title in a short window. */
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

function HeaderTitle({
  title,
  titleAlignment,
  onTitlePress,
}: Pick<HeaderProps, 'title' | 'titleAlignment' | 'onTitlePress'>): ReactNode {
  const styles = useStyles();
  if (title === undefined) return null;
  const heading = (
    <Text
      role="heading"
      variant={titleAlignment === 'center' ? 'header' : 'title'}
      numberOfLines={1}
      maxFontScale={BAR_MAX_FONT_SCALE}
      style={styles.shrink}
    >
      {title}
    </Text>
  );
  if (!onTitlePress) return heading;
  return (
    <Touchable label={title} aria-expanded={false} style={styles.titleButton} onPress={onTitlePress}>
      {heading}
      <Icon icon={ChevronDown} size={16} color="textMuted" />
    </Touchable>
  );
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
  const styles = useStyles();
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  const isShortWindow = useIsShortWindow();
  const hasSubtitle = subtitle !== undefined;
  const isCentered = titleAlignment === 'center';
  const widthDifference = isCentered ? actionsWidth - leadingWidth : 0;

  // The spacers center the title between sides of unequal width, and collapse before a long title is truncated.
  return (
    <View style={[styles.header, !hasSubtitle && styles.padded]}>
      <View style={styles.bar}>
        <View style={styles.side} onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}>
          {onBack && <IconButton icon={ChevronLeft} iconSize={26} label={t('back')} onPress={onBack} />}
          {leading}
        </View>
        <View style={styles.titleArea}>
          <View style={[styles.shrink, { width: Math.max(0, widthDifference) }]} />
          <View style={isCentered ? styles.center : [styles.start, !onBack && styles.indented]}>
            <View style={[styles.shrink, hasSubtitle && isShortWindow && styles.titleBeforeSubtitle]}>
              <HeaderTitle title={title} titleAlignment={titleAlignment} onTitlePress={onTitlePress} />
            </View>
            {hasSubtitle && isShortWindow && <View style={styles.inlineSubtitle}>{subtitle}</View>}
          </View>
          <View style={[styles.shrink, { width: Math.max(0, -widthDifference) }]} />
        </View>
        {centerControl}
        <View
          style={[styles.side, centerControl ? styles.end : null]}
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
      {hasSubtitle && !isShortWindow && <View style={styles.subtitleLine}>{subtitle}</View>}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  header: { paddingHorizontal: 6 },
  padded: { paddingVertical: 4 },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  side: { flexDirection: 'row', alignItems: 'center' },
  titleArea: { flex: 1, flexDirection: 'row' },
  shrink: { flexShrink: 1 },
  center: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 4,
  },
  start: { flex: 1, paddingRight: 8 },
  indented: { paddingLeft: 10 },
  end: { flex: 1, justifyContent: 'flex-end' },
  titleButton: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: TOUCH_TARGET_SIZE },
  titleBeforeSubtitle: { maxWidth: 260 },
  inlineSubtitle: { flexShrink: 1, marginLeft: 12, marginRight: 8 },
  // It overlaps the empty lower edge of the buttons, and passes touches on to them.
  subtitleLine: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: isLargeText ? -5 : -9,
    marginBottom: 4,
    paddingHorizontal: 6,
    pointerEvents: 'none',
  },
}));
