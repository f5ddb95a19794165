import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../../../ui/theme/typography';
import { useAnnouncement } from '../../../ui/useAnnouncement';

interface ResultBarProps {
  /** Such as `38 rows · 412 ms`. */
  summary: string;
  isTruncated?: boolean;
  onExport?: () => void;
  /** The control that switches between the views of the result. */
  children?: ReactNode;
}

export function ResultBar({ summary, isTruncated = false, onExport, children }: ResultBarProps): ReactNode {
  const { t } = useTranslation('editor');
  useAnnouncement(summary);
  return (
    <View style={styles.bar}>
      {children}
      <View style={styles.trailing}>
        <View style={styles.summary}>
          {isTruncated && <Badge tone="warning" label={t('result.truncated')} />}
          <Text variant="caption" color="textMuted" align="right" maxFontScale={BAR_MAX_FONT_SCALE}>
            {summary}
          </Text>
        </View>
        {onExport && (
          <IconButton icon={Share} iconSize={20} label={t('result.export')} style={styles.export} onPress={onExport} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 4,
  },
  trailing: { flexGrow: 1, flexBasis: 110, flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  summary: { flex: 1, alignItems: 'flex-end', gap: 2 },
  export: { marginRight: -12 },
});
