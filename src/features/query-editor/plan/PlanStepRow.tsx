import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanMetric, PlanStep } from '../../../engines/sql/plan/listPlanSteps';
import { useFormatters } from '../../../i18n/useFormatters';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { CARD_PADDING, TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';

interface PlanStepRowProps {
  step: PlanStep;
  metric: PlanMetric | undefined;
  indentation: number;
}

/** One node of the plan. Pressing it shows all of a long condition. */
export function PlanStepRow({ step, metric, indentation }: PlanStepRowProps): ReactNode {
  const { t } = useTranslation(['editor', 'shared']);
  const { formatCompactCount, formatDecimal, formatDuration, formatPercentage } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { operation, target, detail, rowCount, share, depth } = step;

  const formatTime = (timeMs: number): string =>
    timeMs < 1 ? t('shared:units.milliseconds', { value: formatDecimal(timeMs, 3) }) : formatDuration(timeMs);
  const count = Math.round(rowCount ?? 0);
  const rowText = rowCount !== undefined && t('plan.rows', { count, compactCount: formatCompactCount(count) });
  const subtitle = [target, rowText, detail].filter(Boolean).join(' · ');
  const timeText = metric === 'timeMs' && step.timeMs !== undefined && formatTime(step.timeMs);
  const costText = metric === 'cost' && step.cost !== undefined && formatDecimal(step.cost, 1);
  const largestMark = step.hasLargestShare && metric && t(`plan.largest.${metric}`);
  const scanMark = step.isFullScan && t('plan.fullScan');
  const shareText = share === null ? '' : formatPercentage(share);

  return (
    <Touchable
      label={[operation, largestMark, scanMark, subtitle, timeText, costText, shareText].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      feedback="highlight"
      style={[styles.row, { paddingLeft: CARD_PADDING + depth * indentation }]}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <View style={styles.line}>
        {depth > 0 && <Icon icon={CornerDownRight} size={15} color="textMuted" />}
        <View style={styles.title}>
          <Text variant="control" style={styles.operation}>
            {operation}
          </Text>
          {largestMark ? <Badge tone="danger" label={largestMark} /> : null}
          {scanMark ? <Badge tone="warning" label={scanMark} /> : null}
        </View>
        <Text variant="mono">{timeText || costText}</Text>
      </View>
      {subtitle !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={isExpanded ? undefined : 2}>
          {subtitle}
        </Text>
      )}
      {share !== null && (
        <View aria-hidden style={styles.line}>
          <ProgressBar
            label={shareText}
            fraction={share}
            color={largestMark ? 'danger' : 'accent'}
            style={styles.bar}
          />
          <Text variant="monoSmall" color="textMuted" align="right" style={styles.share}>
            {shareText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: CARD_PADDING,
    paddingVertical: 9,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  operation: { flexShrink: 1 },
  bar: { flex: 1 },
  share: { minWidth: 28 },
});
