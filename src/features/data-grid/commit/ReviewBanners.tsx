import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../i18n/useErrorText';
import { Banner } from '../../../ui/Banner';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { countChanges } from '../edits/editList';
import type { CommitReport } from './commitEdits';
import { ProductionBanner } from './ProductionBanner';
import type { Commit } from './useCommit';
import { useFailureText } from './useFailureText';

function FailureBanner({ report: { error, failures, writtenEdits } }: { report: CommitReport }): ReactNode {
  const { t } = useTranslation('dataGrid');
  const getErrorText = useErrorText();
  const getFailureText = useFailureText();
  const count = countChanges(writtenEdits.map(({ edit }) => edit));
  // A written edit is no longer in the list, so its failure is shown here.
  const writtenFailures = failures.filter(({ editId }) => writtenEdits.some(({ edit }) => edit.id === editId));
  const lines = [error ? getErrorText(error) : null, ...writtenFailures.map(getFailureText)].filter(Boolean);
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={count > 0 ? t('commit.partialTitle', { count }) : t('commit.failedTitle')}
      message={lines.join('\n') || t('commit.failedMessage')}
    />
  );
}

export function ReviewBanners({ commit: { edits, tableEdits, report, isCommitting } }: { commit: Commit }): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { profile, session } = useWorkspace();
  const namesWithoutRollback = new Set(
    tableEdits.filter(({ table }) => !table.canRollBack).map(({ table }) => table.name),
  );
  return (
    <>
      {report?.outcome === 'rolledBack' && <FailureBanner report={report} />}
      {!isCommitting && edits.some((edit) => edit.isOutcomeUnknown) && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('commit.unknownTitle')}
          message={t('commit.unknownMessage')}
        />
      )}
      <ProductionBanner profile={profile} />
      {namesWithoutRollback.size > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('commit.noRollbackTitle', { names: [...namesWithoutRollback].join(', ') })}
          message={t('commit.noRollbackMessage')}
        />
      )}
      {session.isReadOnly && <Banner tone="neutral" icon={Lock} title={t('editingDisabled.readOnlyProfile')} />}
    </>
  );
}
