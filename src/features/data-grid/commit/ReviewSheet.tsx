import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { truncateText } from '../../../encoding/truncateText';
import { groupBy } from '../../../engines/sql/catalog/groupBy';
import { formatEditScript } from '../../../engines/sql/edit/editTemplates';
import { Button, type Action } from '../../../ui/Button';
import { ButtonGroup } from '../../../ui/ButtonGroup';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';
import { SqlCodeBlock } from '../../query-editor/SqlCodeBlock';
import { useSessionState } from '../../workspace/WorkspaceContext';
import { useDatabaseScope } from '../useDatabaseScope';
import { EditReview } from './EditReview';
import { ReviewBanners } from './ReviewBanners';
import type { Commit } from './useCommit';

const MAX_SCRIPT_PREVIEW_LENGTH = 10_000;

interface ReviewSheetProps {
  commit: Commit;
  /** Discard, or Cancel while the commit runs. */
  secondaryAction: Action;
}

export function ReviewSheet({ commit, secondaryAction }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const { session, dialect } = useDatabaseScope();
  const { status } = useSessionState();
  const copyToClipboard = useCopyToClipboard();
  const { edits, tableEdits, isCommitting } = commit;
  const script = formatEditScript(dialect, tableEdits);
  const failuresByEditId = new Map(commit.report?.failures.map((failure) => [failure.editId, failure]));
  const hasSeveralSchemas = new Set(edits.map(({ table }) => table.schemaName)).size > 1;
  const editsByTable = groupBy(edits, ({ table }) =>
    hasSeveralSchemas ? `${table.schemaName}.${table.name}` : table.name,
  );

  const primaryAction: Action =
    status === 'connected'
      ? {
          label: t('commit.commitChanges', { count: commit.changeCount }),
          isDisabled: !commit.isWritable || tableEdits.length < edits.length,
          isLoading: isCommitting,
          onPress: commit.requestCommit,
        }
      : { label: t('shared:reconnect'), isLoading: status !== 'offline', onPress: () => session.reconnect() };

  return (
    <Sheet
      title={t('commit.reviewTitle')}
      closeButton="close"
      footer={
        edits.length > 0 && (
          <ButtonGroup>
            <Button {...primaryAction} />
            <Button variant="dangerPlain" {...secondaryAction} />
          </ButtonGroup>
        )
      }
      onClose={commit.closeReview}
    >
      <ReviewBanners commit={commit} />
      {Array.from(editsByTable, ([tableName, group]) => (
        <Section key={tableName} label={tableName}>
          <Card>
            {group.map((edit) => (
              <EditReview
                key={edit.id}
                edit={edit}
                failure={failuresByEditId.get(edit.id)}
                isOrphaned={commit.isOrphaned(edit)}
                isDisabled={isCommitting}
              />
            ))}
          </Card>
        </Section>
      ))}
      {script !== '' && (
        <Section
          label={t(
            tableEdits.every(({ table }) => table.canRollBack)
              ? 'commit.oneTransaction'
              : 'commit.statementByStatement',
          )}
          action={{ label: t('shared:copy'), onPress: () => copyToClipboard(script) }}
        >
          <SqlCodeBlock sql={truncateText(script, MAX_SCRIPT_PREVIEW_LENGTH)} syntax={dialect.syntax} />
        </Section>
      )}
    </Sheet>
  );
}
