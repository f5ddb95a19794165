import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardColorContext } from '../Card';
import { ErrorBoundary } from '../ErrorBoundary';
import { Header } from '../Header';
import { HeaderButton } from '../HeaderButton';
import { InputFocusContext, ScrollArea } from '../ScrollArea';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SCREEN_MARGIN } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { useAndroidBack } from '../useAndroidBack';
import { useAnnouncement } from '../useAnnouncement';
import { useConfirmDiscard } from '../useConfirm';
import { useIsShortWindow } from '../useIsShortWindow';
import { useVoiceOverFocus } from '../useVoiceOverFocus';
import type { SheetPresence } from './SheetHost';
import type { SheetProps } from './SheetProps';
import { ENTER_DURATION_MS, useSheetMotion } from './useSheetMotion';

const DIALOG_WIDTH = 520;
const DIALOG_MAX_HEIGHT = 760;
const WINDOW_GAP = 8;
const FOOTER_GAP = 8;

interface ScrollingBodyProps {
  createGesture: (isEnabled: boolean) => PanGesture;
  hasFooter: boolean;
  children: ReactNode;
}

/** Content that fits drags the sheet. Content that overflows scrolls instead, and a line separates it from the footer. */
function ScrollingBody({ createGesture, hasFooter, children }: ScrollingBodyProps): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const styles = useStyles();
  const isOverflowing = contentHeight > viewportHeight + 1;
  return (
    <GestureDetector gesture={createGesture(!isOverflowing)}>
      <View collapsable={false} style={styles.shrink}>
        <ScrollArea
          alwaysBounceVertical={false}
          contentContainerStyle={hasFooter && styles.contentAboveFooter}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {children}
        </ScrollArea>
        {hasFooter && isOverflowing && <View style={styles.footerSeparator} />}
      </View>
    </GestureDetector>
  );
}

export function SheetPanel({
  title,
  onClose,
  children,
  hasHeader = true,
  closeButton,
  leading,
  actions,
  footer,
  layout = 'scroll',
  isDismissible = true,
  hasUnsavedChanges = false,
  ...presence
}: SheetProps & SheetPresence): ReactNode {
  const { t } = useTranslation();
  const { isWideWindow } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // In a short window, a pinned footer and the keyboard would leave no room for the focused input.
  const isFooterInBody = useIsShortWindow() && isKeyboardVisible && layout === 'scroll';
  const hasPinnedFooter = Boolean(footer) && !isFooterInBody;
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  function dismissSheet(): void {
    if (isDismissible) void requestClose();
  }

  const motion = useSheetMotion(presence, dismissSheet);
  const panelRef = useVoiceOverFocus(!presence.isInert, ENTER_DURATION_MS);
  useAndroidBack(dismissSheet);
  useAnnouncement(presence.isInert ? null : title);

  const createGesture = (isEnabled: boolean): PanGesture =>
    motion.createSwipeGesture().enabled(isEnabled && isDismissible);
  const button = closeButton && (
    <HeaderButton label={t(closeButton)} isPrimary={closeButton === 'done'} onPress={requestClose} />
  );
  const content = <ErrorBoundary onBack={onClose}>{children}</ErrorBoundary>;
  const safeAreaStyle = isWideWindow ? { marginBottom: insets.bottom + WINDOW_GAP } : { paddingBottom: insets.bottom };

  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, motion.backdropStyle]}>
        <Pressable testID="sheet-backdrop" tabIndex={-1} style={styles.fill} onPress={dismissSheet} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents={presence.isOpen ? 'box-none' : 'none'}
        style={[styles.window, { paddingTop: insets.top + WINDOW_GAP }]}
      >
        <Animated.View
          ref={panelRef}
          role="dialog"
          aria-label={title}
          style={[styles.panel, layout === 'fill' && styles.fill, safeAreaStyle, motion.panelStyle]}
          onAccessibilityEscape={dismissSheet}
          onLayout={motion.handlePanelLayout}
        >
          <GestureDetector gesture={createGesture(true)}>
            <View collapsable={false} style={!hasHeader && styles.topWithoutHeader}>
              {!isWideWindow && <View style={styles.grabber} />}
              {hasHeader && (
                <Header
                  title={title}
                  leading={
                    <>
                      {closeButton !== 'done' && button}
                      {leading}
                    </>
                  }
                  actions={
                    <>
                      {actions}
                      {closeButton === 'done' && button}
                    </>
                  }
                />
              )}
            </View>
          </GestureDetector>
          <CardColorContext value="surfaceRaised">
            <InputFocusContext value={null}>
              {layout === 'fill' ? (
                <View style={styles.fill}>{content}</View>
              ) : (
                <ScrollingBody createGesture={createGesture} hasFooter={hasPinnedFooter}>
                  {content}
                  {isFooterInBody && footer}
                </ScrollingBody>
              )}
              {hasPinnedFooter && <View style={styles.footer}>{footer}</View>}
            </InputFocusContext>
          </CardColorContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStyles(({ colors, isWideWindow }) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  window: { flex: 1, alignItems: 'center', justifyContent: isWideWindow ? 'center' : 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.sheet,
    boxShadow: `0 0 0 1px ${colors.border}`,
    ...(isWideWindow
      ? { width: DIALOG_WIDTH, maxHeight: DIALOG_MAX_HEIGHT, borderRadius: RADIUS.sheet, paddingTop: 6 }
      : { width: '100%', borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet }),
  },
  contentAboveFooter: { paddingBottom: FOOTER_GAP },
  footerSeparator: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1, backgroundColor: colors.border },
  topWithoutHeader: { paddingBottom: 16 },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 8,
    borderRadius: 3,
    backgroundColor: colors.borderStrong,
  },
  footer: {
    gap: 10,
    paddingTop: FOOTER_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: isWideWindow ? SCREEN_MARGIN : 10,
  },
}));
