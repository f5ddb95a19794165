import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { truncateText } from '../../encoding/truncateText';
import { useFormatters } from '../../i18n/useFormatters';
import type { DatabaseEngine } from '../../storage/Profile';
import { Badge } from '../../ui/Badge';
import { CodeText } from '../../ui/CodeText';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme/colors';
import { CARD_PADDING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { getOperationLanguage } from './getOperationLanguage';
import type { ListedOperation } from './groupOperations';
import { useDurationText } from './useDurationText';

const PREVIEW_LENGTH = 300;

const STATE_TONES: Partial<Record<ListedOperation['state'], Tone>> = { running: 'accent', waiting: 'warning' };

interface OperationRowProps {
  engine: DatabaseEngine;
  operation: ListedOperation;
  onPress?: () => void;
}

export function OperationRow({ engine, operation, onPress }: OperationRowProps): ReactNode {
  const { t } = useTranslation('activity');
  const { formatDateTime } = useFormatters();
  const getDurationText = useDurationText();
  const { id, state, text, durationMs, finishedAt, blockerIds } = operation;
  const { maskSecrets, highlightText } = getOperationLanguage(engine);
  const waiterCount = operation.listWaiterIds().length;
  const stateLabel = blockerIds[0] ? t('waitsFor', { id: blockerIds[0] }) : t(`states.${state}`);
  const blockingLabel = waiterCount > 0 && t('blocks', { count: waiterCount });
  const duration = getDurationText(durationMs);
  const spans = text ? highlightText(truncateText(maskSecrets(text).trim(), PREVIEW_LENGTH)) : [];
  const preview = spans.map((span) => ({ ...span, text: span.text.replace(/\s+/g, ' ') }));
  const origin = [
    finishedAt === undefined ? `#${id}` : formatDateTime(finishedAt),
    operation.username,
    operation.database,
    operation.application || operation.client,
  ].filter(Boolean);

  const content = (
    <>
      <View style={styles.heading}>
        <View style={styles.badges}>
          {blockingLabel && <Badge tone="danger" icon={Lock} label={blockingLabel} />}
          <Badge tone={STATE_TONES[state]} icon={state === 'waiting' ? Hourglass : undefined} label={stateLabel} />
        </View>
        {duration && (
          <Text variant="bodyStrong" style={styles.duration}>
            {duration}
          </Text>
        )}
      </View>
      {preview.length > 0 && <CodeText code={preview} numberOfLines={2} />}
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {origin.join(' · ')}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const details = [blockingLabel, stateLabel, duration, preview.map((span) => span.text).join(''), ...origin];
  return (
    <Touchable
      label={t('operation', { id })}
      aria-valuetext={details.filter(Boolean).join(', ')}
      feedback="highlight"
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 5, paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  duration: { fontVariant: ['tabular-nums'] },
});
