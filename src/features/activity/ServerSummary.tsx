import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Activity, Usage } from '../../engines/activity/Activity';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { EngineTile } from '../../ui/EngineTile';
import { ListRow } from '../../ui/ListRow';
import { StatisticTile, StatisticTiles } from '../../ui/StatisticTile';
import { formatServerName } from '../connections/profiles/profileLabels';
import { useSessionState, useWorkspace } from '../workspace/WorkspaceContext';

const NEARLY_FULL_FRACTION = 0.9;

interface UsageTileProps {
  label: string;
  usage: Usage;
  formatValue: (value: number) => string;
}

function UsageTile({ label, usage: { used, limit }, formatValue }: UsageTileProps): ReactNode {
  const { t } = useTranslation('activity');
  return (
    <StatisticTile
      label={label}
      value={formatValue(used)}
      detail={limit === null ? undefined : t('summary.limit', { limit: formatValue(limit) })}
      color={limit !== null && used >= limit * NEARLY_FULL_FRACTION ? 'danger' : undefined}
    />
  );
}

interface ServerSummaryProps {
  activity: Activity;
  databaseByteCount: number | null;
  isLive: boolean;
}

export function ServerSummary({ activity, databaseByteCount, isLive }: ServerSummaryProps): ReactNode {
  const { t } = useTranslation('activity');
  const { formatCount, formatByteCount, formatDuration } = useFormatters();
  const { engine } = useWorkspace().profile;
  const { serverVersion } = useSessionState();
  const { uptimeMs, connections, memory, missingPrivileges } = activity;

  return (
    <View style={styles.summary}>
      <Card>
        <ListRow
          leading={<EngineTile engine={engine} />}
          title={formatServerName(engine, serverVersion)}
          titleVariant="bodyStrong"
          subtitle={uptimeMs === null ? undefined : t('summary.uptime', { duration: formatDuration(uptimeMs) })}
          trailing={<Badge tone={isLive ? 'success' : 'neutral'} label={t(isLive ? 'live' : 'paused')} />}
        />
      </Card>
      {connections && (
        <StatisticTiles>
          <UsageTile label={t('summary.connections')} usage={connections} formatValue={formatCount} />
          {memory && <UsageTile label={t('summary.memory')} usage={memory} formatValue={formatByteCount} />}
          {databaseByteCount !== null && (
            <StatisticTile label={t('summary.databaseSize')} value={formatByteCount(databaseByteCount)} />
          )}
        </StatisticTiles>
      )}
      {missingPrivileges.map(({ part, privilege }) => (
        <Banner
          key={part}
          tone="warning"
          icon={EyeOff}
          title={t(`hidden.${part}`)}
          message={t('missingPrivilege', { privilege })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingBottom: 16 },
});
