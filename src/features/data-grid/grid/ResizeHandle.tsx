import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { createStyles } from '../../../ui/theme/createStyles';
import type { ColumnLayout } from './gridLayout';
import type { ColumnResizeListener } from './useColumnLayouts';

const HANDLE_WIDTH = 28;
const ACCESSIBILITY_STEP = 40;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ResizeHandleProps {
  layout: ColumnLayout;
  onResize: ColumnResizeListener;
  onResizeEnd?: ColumnResizeListener;
}

export function ResizeHandle({
  layout: { column, columnIndex, left, width },
  onResize,
  onResizeEnd,
}: ResizeHandleProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const styles = useStyles();
  const startWidth = useSharedValue(width);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onStart(() => startWidth.set(width))
    .onUpdate(({ translationX }) => onResize(columnIndex, startWidth.get() + translationX))
    .onEnd(({ translationX }) => onResizeEnd?.(columnIndex, startWidth.get() + translationX));

  function stepWidth(step: number): void {
    onResize(columnIndex, width + step);
    onResizeEnd?.(columnIndex, width + step);
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={t('grid.columnWidth', { name: column.name })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={[styles.handle, { left: left + width - HANDLE_WIDTH / 2 }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          stepWidth(actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
        }
      >
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 1, height: 16, marginRight: 1, backgroundColor: colors.borderStrong },
}));
