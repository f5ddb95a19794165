import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../errors/hasErrorCode';
import { getErrorDetail } from '../../i18n/getErrorText';
import { useFormatters } from '../../i18n/useFormatters';
import { type Action, Button } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { Message, type MessageProps } from '../../ui/Message';
import { ScrollArea } from '../../ui/ScrollArea';
import { StatisticTile, StatisticTiles } from '../../ui/StatisticTile';
import type { ColorName } from '../../ui/theme/colors';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { describeReport } from './describeReport';
import { FailureSection } from './FailureSection';
import type { ImportOutcome, ImportReport } from './job/ImportReport';
import { WizardFrame } from './WizardFrame';

const OUTCOME_MARKS: Record<ImportOutcome, Pick<MessageProps, 'icon' | 'tone'>> = {
  committed: { icon: CircleCheck, tone: 'success' },
  rolledBack: { icon: Undo2, tone: 'warning' },
  partial: { icon: TriangleAlert, tone: 'danger' },
  unknown: { icon: CircleQuestionMark, tone: 'danger' },
};

interface ReportStepProps {
  report: ImportReport;
  tableName: string;
  onBack: () => void;
  onSkipBadRows: () => void;
  onOpenTable: () => void;
}

function CountTile({ label, count, color }: { label: string; count: number; color?: ColorName }): ReactNode {
  return <StatisticTile label={label} value={useFormatters().formatCount(count)} color={color} />;
}

export function ReportStep({ report, tableName, onBack, onSkipBadRows, onOpenTable }: ReportStepProps): ReactNode {
  const { t } = useTranslation('import');
  const { outcome, error, insertedRowCount, failedRowCount, validRowCount } = report;
  const description = describeReport(t, report, tableName);
  // Once the table may have changed, importing again would insert rows twice.
  const canImportAgain = outcome === 'rolledBack';
  useAnnouncement(description.title);

  function getAction(): Action {
    if (!canImportAgain) return { label: t('report.openTable'), onPress: onOpenTable };
    if (error !== null || validRowCount === 0) return { label: t('report.changeSettings'), onPress: onBack };
    return { label: t('report.skipAndImport', { rowCount: validRowCount }), onPress: onSkipBadRows };
  }

  return (
    <WizardFrame
      step="report"
      tableName={tableName}
      closeButton="done"
      onBack={canImportAgain ? onBack : undefined}
      footer={<Button {...getAction()} />}
    >
      <ScrollArea contentContainerStyle={styles.content}>
        <Message {...OUTCOME_MARKS[outcome]} {...description} />
        {error !== null && !hasErrorCode(error, 'cancelled') && (
          <ErrorBanner error={error} detail={getErrorDetail(error)} />
        )}
        {outcome !== 'unknown' && (
          <StatisticTiles>
            <CountTile label={t('report.inserted')} count={insertedRowCount} />
            <CountTile
              label={t('report.failed')}
              count={failedRowCount}
              color={failedRowCount > 0 ? 'danger' : undefined}
            />
            {canImportAgain && error === null && <CountTile label={t('report.valid')} count={validRowCount} />}
          </StatisticTiles>
        )}
        {failedRowCount > 0 && <FailureSection report={report} tableName={tableName} />}
      </ScrollArea>
    </WizardFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 24 },
});
