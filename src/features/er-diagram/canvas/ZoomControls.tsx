import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { createStyles } from '../../../ui/theme/createStyles';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';

const ZOOM_STEP = 1.5;

interface ZoomControlsProps {
  onZoom: (factor: number) => void;
  onFit: () => void;
}

export function ZoomControls({ onZoom, onFit }: ZoomControlsProps): ReactNode {
  const { t } = useTranslation('erDiagram');
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <IconButton icon={Minus} iconSize={19} color="text" label={t('zoomOut')} onPress={() => onZoom(1 / ZOOM_STEP)} />
      <IconButton icon={Plus} iconSize={19} color="text" label={t('zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
      <IconButton icon={Maximize} iconSize={18} color="text" label={t('fitToScreen')} onPress={onFit} />
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  controls: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET_SIZE,
    borderColor: isDark ? colors.borderStrong : colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.16)',
  },
}));
