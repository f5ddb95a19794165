import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { BAR_MAX_FONT_SCALE } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';

export interface RowTotal {
  rowCount: number;
  isExact: boolean;
}

export interface PagerProps {
  /** The number of rows before the page. */
  offset: number;
  rowCount: number;
  total: RowTotal | null;
  durationMs?: number;
  /** Offers the exact count. */
  onCount?: () => void;
  /** Shows that a page or the count is loading, and offers to stop it. */
  onCancel?: () => void;
  /** An absent listener disables its button. */
  onPrevious?: () => void;
  onNext?: () => void;
}

function RangeText({ offset, rowCount, total, durationMs }: PagerProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { formatCount, formatCompactCount, formatDuration } = useFormatters();
  const styles = useStyles();
  const totalKey = total?.isExact ? 'pager.rangeOfTotal' : 'pager.rangeOfEstimate';
  const formatTotal = total?.isExact ? formatCount : formatCompactCount;
  return (
    <Text
      variant="control"
      color="textMuted"
      maxFontScale={BAR_MAX_FONT_SCALE}
      testID="pager-range"
      style={styles.range}
    >
      <Trans
        t={t}
        i18nKey={total ? totalKey : 'pager.range'}
        values={{ first: offset + 1, last: offset + rowCount, total: formatTotal(total?.rowCount ?? 0) }}
        components={{ range: <Text variant="control" maxFontScale={BAR_MAX_FONT_SCALE} /> }}
      />
      {durationMs !== undefined && ` · ${formatDuration(durationMs)}`}
    </Text>
  );
}

/** With `isInline` it fits inside another bar, and leaves out the duration. */
export function Pager({ isInline = false, ...props }: PagerProps & { isInline?: boolean }): ReactNode {
  const { rowCount, onCount, onCancel, onPrevious, onNext } = props;
  const { t } = useTranslation(['dataGrid', 'shared']);
  const { colors } = useTheme();
  const styles = useStyles();
  if (rowCount === 0 && !onCancel && !onPrevious) return null;
  const actionLabel = onCancel ? t('shared:cancel') : t('pager.count');
  return (
    <View style={[styles.pager, isInline ? styles.inline : styles.bar]}>
      <View style={[styles.status, !isInline && styles.fill]}>
        {rowCount > 0 && <RangeText {...props} durationMs={onCancel || isInline ? undefined : props.durationMs} />}
        {onCancel && (
          <ActivityIndicator
            size="small"
            color={colors.textMuted}
            accessible
            accessibilityLabel={t('shared:loading')}
          />
        )}
        {(onCancel ?? onCount) && (
          <Touchable label={actionLabel} style={styles.action} onPress={onCancel ?? onCount}>
            <Text variant="control" color="accent" maxFontScale={BAR_MAX_FONT_SCALE}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
      <IconButton
        icon={ChevronLeft}
        label={t('pager.previous')}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <IconButton icon={ChevronRight} label={t('pager.next')} isDisabled={!onNext} onPress={() => onNext?.()} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pager: { flexDirection: 'row', alignItems: 'center' },
  inline: { maxWidth: '60%' },
  bar: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  range: { flexShrink: 1, fontWeight: '400' },
  action: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
}));
