import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { findTable } from '../../engines/sql/catalog/catalogLookup';
import { useServices } from '../../services/ServicesContext';
import { useRefreshDatabase } from '../data-grid/catalogQuery';
import { useDatabaseScope } from '../data-grid/useDatabaseScope';
import { useRowTask } from '../export/useRowTask';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { ColumnsStep } from './ColumnsStep';
import { FileCard } from './FileCard';
import { FileStep, type FileStepProps } from './FileStep';
import type { ImportReport } from './job/ImportReport';
import type { RowRules } from './job/ImportRequest';
import { runImport } from './job/runImport';
import type { ImportFile } from './pickImportFile';
import { getImportMapping } from './plan/getImportMapping';
import { PreviewStep } from './PreviewStep';
import { ReportStep } from './ReportStep';
import { RunningStep } from './RunningStep';
import { useCsvAnalysis } from './useCsvAnalysis';
import { useImportPlan } from './useImportPlan';
import { useWizardExit } from './useWizardExit';

/** The steps of importing one file. */
export function ImportWizard({ file, ...fileStepProps }: FileStepProps & { file: ImportFile }): ReactNode {
  const { catalog, tableName, onTableChange } = fileStepProps;
  const services = useServices();
  const navigation = useNavigation();
  const { session, openObject } = useWorkspace();
  const { dialect } = useDatabaseScope();
  const refreshDatabase = useRefreshDatabase();
  const table = tableName === null ? null : (findTable(catalog, tableName) ?? null);
  const analysis = useCsvAnalysis(file);
  const plan = useImportPlan(file.name, analysis.summary, table, dialect);
  const { rowCount, runTask, cancelTask } = useRowTask();
  const [step, setStep] = useState<'file' | 'preview' | 'columns'>('preview');
  const [report, setReport] = useState<ImportReport | null>(null);
  const targetName = table?.name ?? plan.newTableName.trim();
  const fileCard = <FileCard file={file} analysis={analysis} />;

  function showPreviousStep(): void {
    if (report) setReport(null);
    else setStep(step === 'columns' ? 'preview' : 'file');
  }

  const canChangeChoices = rowCount === null && (!report || report.outcome === 'rolledBack');
  useWizardExit(
    canChangeChoices && step !== 'file' ? showPreviousStep : undefined,
    plan.hasChoices && rowCount === null && !report,
  );

  const startImport = (rules: RowRules): Promise<void> =>
    runTask(async (controls) => {
      const source = { openReader: analysis.openReader, csvOptions: analysis.options };
      const mapping = getImportMapping(plan.columns, catalog, targetName);
      const result = await runImport(session.browse, { dialect, ...source, ...mapping, ...rules, ...controls });
      setReport(result);
      services.playHaptic(result.outcome === 'committed' ? 'success' : 'error');
      if (result.outcome !== 'rolledBack') void refreshDatabase();
    });

  function openTable(): void {
    navigation.goBack();
    openObject({ schemaName: catalog.schemaName, name: targetName });
  }

  if (rowCount !== null) {
    return (
      <RunningStep tableName={targetName} rowCount={rowCount} totalRowCount={plan.rowCount} onCancel={cancelTask} />
    );
  }
  if (report) {
    return (
      <ReportStep
        report={report}
        tableName={targetName}
        onBack={showPreviousStep}
        onSkipBadRows={() => startImport({ ...plan.rules, shouldSkipBadRows: true })}
        onOpenTable={openTable}
      />
    );
  }
  if (step === 'columns' && analysis.summary) {
    return (
      <ColumnsStep
        {...{ catalog, table, dialect, fileCard, plan }}
        summary={analysis.summary}
        onBack={showPreviousStep}
        onImport={() => startImport(plan.rules)}
      />
    );
  }
  if (step === 'file') {
    return (
      <FileStep
        {...fileStepProps}
        fileCard={fileCard}
        onTableChange={(name) => {
          plan.resetColumnChoices();
          onTableChange(name);
        }}
        onContinue={() => setStep('preview')}
      />
    );
  }
  return (
    <PreviewStep
      {...{ tableName, fileCard, analysis }}
      onOptionsChange={(options) => {
        plan.resetColumnChoices();
        analysis.changeOptions(options);
      }}
      onBack={showPreviousStep}
      onContinue={() => setStep('columns')}
    />
  );
}
