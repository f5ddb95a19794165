import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorText } from '../i18n/useErrorText';
import { useServices } from '../services/ServicesContext';
import { announceText } from './announceText';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { READABLE_WIDTH, SCREEN_MARGIN } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';
import { ToastContext, type Toaster } from './useToast';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
const TOAST_ICONS = { success: CircleCheck, accent: Info, danger: CircleAlert };
const ENTER_ANIMATION = {
  animationName: { from: { transform: [{ translateY: -80 }] }, to: { transform: [{ translateY: 0 }] } },
  animationDuration: '220ms',
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface Toast {
  message: string;
  tone: keyof typeof TOAST_ICONS;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { shouldReduceMotion } = useTheme();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const getErrorText = useErrorText();
  const [toast, setToast] = useState<Toast | null>(null);

  const toaster = useMemo<Toaster>(
    () => ({
      showSuccess: (message) => setToast({ message, tone: 'success' }),
      showInfo: (message) => setToast({ message, tone: 'accent' }),
      showError: (error) => {
        services.playHaptic('error');
        setToast({ message: typeof error === 'string' ? error : getErrorText(error), tone: 'danger' });
      },
    }),
    [getErrorText, services],
  );

  useEffect(() => {
    if (!toast) return;
    announceText(toast.message);
    const timer = setTimeout(() => setToast(null), BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && (
        <View style={[styles.area, { top: insets.top + 6 }]}>
          <Animated.View style={[styles.toast, !shouldReduceMotion && ENTER_ANIMATION]}>
            <Icon icon={TOAST_ICONS[toast.tone]} color={toast.tone} />
            <Text role="status" variant="control" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 8,
    maxWidth: READABLE_WIDTH,
    paddingLeft: 14,
    paddingRight: 18,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: 22,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
  message: { flexShrink: 1 },
}));
