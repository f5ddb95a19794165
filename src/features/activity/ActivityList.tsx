import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Activity } from '../../engines/activity/Activity';
import { useFormatters } from '../../i18n/useFormatters';
import { Message } from '../../ui/Message';
import { SectionedList } from '../../ui/SectionedList';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { useDatabaseSize } from './activityQueries';
import { groupOperations } from './groupOperations';
import { OperationRow } from './OperationRow';
import { type OperationSelection, OperationSheet } from './OperationSheet';
import { ServerSummary } from './ServerSummary';

/** Never calls a server idle whose operations the account cannot see. */
function NoOperations({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation('activity');
  const hiddenParts = activity.missingPrivileges.map(({ part }) => part);
  if (hiddenParts.includes('operations')) return null;
  const title = t(hiddenParts.includes('otherUsers') ? 'empty.ownTitle' : 'empty.title');
  return (
    <View style={styles.empty}>
      <Message icon={CircleCheck} tone="success" title={title} message={t('empty.message')} />
    </View>
  );
}

interface ActivityListProps {
  activity: Activity;
  isLive: boolean;
  refreshActivity: () => Promise<unknown>;
}

export function ActivityList({ activity, isLive, refreshActivity }: ActivityListProps): ReactNode {
  const { t } = useTranslation('activity');
  const { formatCount } = useFormatters();
  const { engine } = useWorkspace().profile;
  const sizeQuery = useDatabaseSize();
  const pullToRefresh = useRefreshControl(() => Promise.all([refreshActivity(), sizeQuery.refetch()]));
  const [selection, setSelection] = useState<OperationSelection | null>(null);
  const groups = groupOperations(activity.operations);
  const operations = groups.flatMap((group) => group.operations);

  const sections = groups.map((group) => ({
    label: t(`groups.${group.name}`),
    detail: formatCount(group.operations.length),
    rows: group.operations.map((operation) => (
      <OperationRow
        key={operation.id}
        engine={engine}
        operation={operation}
        onPress={() => setSelection({ operation, operations })}
      />
    )),
  }));

  function handleOperationEnded(): void {
    setSelection(null);
    void refreshActivity();
  }

  return (
    <>
      <SectionedList
        header={
          <>
            <ServerSummary activity={activity} databaseByteCount={sizeQuery.data ?? null} isLive={isLive} />
            {operations.length === 0 && <NoOperations activity={activity} />}
          </>
        }
        sections={sections}
        {...pullToRefresh}
      />
      {selection && (
        <OperationSheet
          key={selection.operation.id}
          {...selection}
          onSelect={setSelection}
          onEnded={handleOperationEnded}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: 24, paddingVertical: 72 },
});
