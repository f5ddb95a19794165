import Copy from 'lucide-react-native/icons/copy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getPlanMetric, listPlanSteps } from '../../../engines/sql/plan/listPlanSteps';
import { maskPasswords } from '../../../engines/sql/syntax/maskPasswords';
import type { SqlSyntax } from '../../../engines/sql/syntax/SqlSyntax';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { CodeBlock } from '../../../ui/CodeBlock';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { ActionPair } from '../run/ActionPair';
import type { StatementPlan } from '../sql/SqlOutput';
import { describePlanWithoutRows } from './describePlanWithoutRows';
import { PlanStepRow } from './PlanStepRow';

const INDENTATION = 14;
/** A deep plan indents each level less, so that its leaves stay readable on a phone. */
const MAX_TOTAL_INDENTATION = 98;

interface PlanViewProps {
  plan: StatementPlan;
  syntax: SqlSyntax;
  /** Undefined unless the statement is a read that the engine can measure. */
  onAnalyze: (() => void) | undefined;
}

export function PlanView({ plan, syntax, onAnalyze }: PlanViewProps): ReactNode {
  const { t } = useTranslation(['editor', 'shared']);
  const { askAi } = useWorkspace();
  const copyToClipboard = useCopyToClipboard();
  const [isRawPlanOpen, setIsRawPlanOpen] = useState(false);
  const steps = listPlanSteps(plan);
  const metric = getPlanMetric(plan);
  const indentation = Math.min(INDENTATION, MAX_TOTAL_INDENTATION / Math.max(1, ...steps.map((step) => step.depth)));

  function createAiDraft(): string {
    return t('ai.planDraft', { text: maskPasswords(plan.statement.sql, syntax), plan: describePlanWithoutRows(plan) });
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {onAnalyze && plan.totalTimeMs === undefined && (
        <Banner
          tone="accent"
          icon={Timer}
          title={t('plan.estimateTitle')}
          message={t('plan.estimateMessage')}
          action={{ label: t('plan.analyze'), onPress: onAnalyze }}
        />
      )}
      <Card isPadded={steps.length === 0}>
        {steps.length === 0 && <Text color="textMuted">{t('plan.empty')}</Text>}
        {steps.map((step, index) => (
          <PlanStepRow key={index} step={step} metric={metric} indentation={indentation} />
        ))}
      </Card>
      <ActionPair
        first={steps.length > 0 && { label: t('plan.raw'), onPress: () => setIsRawPlanOpen(true) }}
        second={askAi && { label: t('ai.ask'), icon: Sparkles, onPress: () => askAi(createAiDraft()) }}
      />
      <Sheet
        isOpen={isRawPlanOpen}
        title={t('plan.raw')}
        closeButton="close"
        actions={<IconButton icon={Copy} label={t('shared:copy')} onPress={() => void copyToClipboard(plan.rawText)} />}
        onClose={() => setIsRawPlanOpen(false)}
      >
        <CodeBlock code={plan.rawText} shouldWrap={false} />
      </Sheet>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
