import Copy from 'lucide-react-native/icons/copy';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StopAction } from '../../engines/activity/Activity';
import { useFormatters } from '../../i18n/useFormatters';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonGroup } from '../../ui/ButtonGroup';
import { Card } from '../../ui/Card';
import { CodeBlock } from '../../ui/CodeBlock';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { useCopyToClipboard } from '../../ui/useCopyToClipboard';
import { useSessionState, useWorkspace } from '../workspace/WorkspaceContext';
import { getOperationLanguage } from './getOperationLanguage';
import type { ListedOperation } from './groupOperations';
import { OperationRow } from './OperationRow';
import { useDurationText } from './useDurationText';
import { STOP_ICONS, useStopOperation } from './useStopOperation';

const STOP_ACTIONS: StopAction[] = ['cancel', 'terminate'];
const MAX_RELATED_ROW_COUNT = 10;

/** An operation with the list that it was pressed in. Refreshing changes neither, so the sheet's target stays fixed. */
export interface OperationSelection {
  operation: ListedOperation;
  operations: ListedOperation[];
}

interface OperationSheetProps extends OperationSelection {
  onSelect: (selection: OperationSelection) => void;
  onEnded: () => void;
  onClose: () => void;
}

function OperationFields({ operation }: { operation: ListedOperation }): ReactNode {
  const { t } = useTranslation('activity');
  const { formatDateTime } = useFormatters();
  const getDurationText = useDurationText();
  const { state, durationMs, transactionDurationMs, finishedAt } = operation;
  const fields = [
    [t('fields.state'), t(`states.${state}`)],
    [t('fields.duration'), getDurationText(durationMs)],
    [t('fields.transactionDuration'), getDurationText(transactionDurationMs)],
    [t('fields.finishedAt'), finishedAt !== undefined && formatDateTime(finishedAt)],
    [t('fields.serverState'), operation.serverState],
    [t('fields.username'), operation.username],
    [t('fields.database'), operation.database],
    [t('fields.application'), operation.application],
    [t('fields.client'), operation.client],
  ] as const;
  return (
    <Card>{fields.map(([title, value]) => (value ? <ListRow key={title} title={title} value={value} /> : null))}</Card>
  );
}

export function OperationSheet({ operation, operations, onSelect, onEnded, onClose }: OperationSheetProps): ReactNode {
  const { t } = useTranslation(['activity', 'shared']);
  const { formatCount } = useFormatters();
  const { session, profile } = useWorkspace();
  const isConnected = useSessionState().status === 'connected';
  const copyToClipboard = useCopyToClipboard();
  const { requestStop, pendingAction } = useStopOperation(operation, onEnded);
  const { maskSecrets, highlightText } = getOperationLanguage(profile.engine);
  const { id, state } = operation;
  const text = operation.text && maskSecrets(operation.text);
  const isIdle = state === 'idle' || state === 'idleInTransaction';

  const stopButtons = STOP_ACTIONS.flatMap((action) => {
    const stop = operation.actions[action];
    if (!stop || session.isReadOnly) return [];
    return (
      <Button
        key={action}
        label={t(`${action}.action`)}
        icon={STOP_ICONS[action]}
        variant={action === 'cancel' ? 'secondary' : 'danger'}
        isLoading={pendingAction === action}
        isDisabled={!isConnected || pendingAction !== null}
        onPress={() => void requestStop({ action, stop })}
      />
    );
  });

  function renderRelatedSection(label: string, ids: string[]): ReactNode {
    const relatedIds = new Set(ids);
    const relatedOperations = operations.filter((candidate) => relatedIds.has(candidate.id));
    if (relatedOperations.length === 0) return null;
    return (
      <Section label={label} detail={formatCount(relatedOperations.length)}>
        <Card>
          {relatedOperations.slice(0, MAX_RELATED_ROW_COUNT).map((related) => (
            <OperationRow
              key={related.id}
              engine={profile.engine}
              operation={related}
              onPress={() => onSelect({ operation: related, operations })}
            />
          ))}
        </Card>
      </Section>
    );
  }

  return (
    <Sheet
      title={t('operation', { id })}
      closeButton="close"
      actions={text ? <IconButton icon={Copy} label={t('shared:copy')} onPress={() => copyToClipboard(text)} /> : null}
      footer={stopButtons.length > 0 ? <ButtonGroup>{stopButtons}</ButtonGroup> : undefined}
      onClose={onClose}
    >
      {operation.isTooRecent && !session.isReadOnly && <Banner tone="neutral" icon={Timer} title={t('tooRecent')} />}
      {text ? (
        <Section label={isIdle ? t('lastStatement') : undefined}>
          <CodeBlock code={highlightText(text.trim())} />
        </Section>
      ) : null}
      {renderRelatedSection(t('blockers'), operation.blockerIds)}
      <OperationFields operation={operation} />
      {renderRelatedSection(t('waiters'), operation.listWaiterIds())}
    </Sheet>
  );
}
