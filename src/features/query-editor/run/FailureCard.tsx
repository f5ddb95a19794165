import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DriverError } from '../../../../modules/database-driver/src';
import { getLineAndColumn } from '../../../encoding/getLineAndColumn';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import { getErrorDetail } from '../../../i18n/getErrorText';
import { useErrorText } from '../../../i18n/useErrorText';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { ActionPair } from './ActionPair';
import { describeFailureWithoutRows } from './redactErrors';
import { getDocumentRange, getSourceText, type RunFailure, type RunSource } from './Run';

interface FailureCardProps {
  failure: RunFailure;
  source: RunSource;
  maskSecrets(text: string): string;
  /** Undefined once the text has changed, because the error's position no longer applies. */
  onGoToIndex: ((index: number) => void) | undefined;
}

export function FailureCard({ failure, source, maskSecrets, onGoToIndex }: FailureCardProps): ReactNode {
  const { t } = useTranslation('editor');
  const { askAi } = useWorkspace();
  const { error, errorRange, statementRange, consequence } = failure;
  const message = useErrorText()(error);
  const detail = getErrorDetail(error);
  const isCancelled = hasErrorCode(error, 'cancelled');
  const isServerError = hasErrorCode(error, 'server');
  const engineCode = error instanceof DriverError ? error.engineCode : undefined;
  const range = errorRange ?? (statementRange?.start === 0 ? undefined : statementRange);
  const index = range && getDocumentRange(source, range).start;
  const color = isCancelled ? 'text' : 'danger';
  useAnnouncement(message);

  function createAiDraft(): string {
    const text = maskSecrets(getSourceText(source).slice(statementRange?.start, statementRange?.end));
    return t('ai.failureDraft', { text, error: describeFailureWithoutRows(failure, text) });
  }

  return (
    <Card isPadded>
      <View role="alert" style={styles.heading}>
        <Icon icon={isCancelled ? CircleStop : CircleAlert} color={color} />
        <Text variant="bodyStrong" color={color} style={styles.title}>
          {t(isCancelled ? 'failure.cancelled' : 'failure.title')}
        </Text>
        {engineCode ? <Badge label={engineCode} /> : null}
      </View>
      {!isCancelled && (
        <Text selectable variant={isServerError ? 'mono' : 'callout'}>
          {message}
        </Text>
      )}
      {detail ? (
        <Text selectable variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
      {consequence && (
        <Text variant="label" color="warning">
          {t(`failure.${consequence}`)}
        </Text>
      )}
      {index !== undefined && (
        <Text variant="caption" color="textMuted">
          {t(errorRange ? 'failure.position' : 'failure.statementLine', getLineAndColumn(source.documentText, index))}
        </Text>
      )}
      <ActionPair
        first={
          index !== undefined &&
          onGoToIndex && {
            label: t(errorRange ? 'failure.goToError' : 'failure.goToStatement'),
            onPress: () => onGoToIndex(index),
          }
        }
        second={isServerError && askAi && { label: t('ai.ask'), icon: Sparkles, onPress: () => askAi(createAiDraft()) }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
