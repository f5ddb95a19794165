import { useQuery } from '@tanstack/react-query';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyDetails } from '../../../engines/redis/keys/describeKey';
import { canFetchJsonValue } from '../../../engines/redis/keys/fetchJsonValue';
import { EmptyState } from '../../../ui/EmptyState';
import { EditRestrictionNote } from '../../data-grid/table/EditRestrictionNote';
import { ValueViewer } from '../../data-grid/viewers/ValueViewer';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getJsonValueQuery } from '../redisQueries';
import { useRedisScope } from '../useRedisScope';
import { QueryContent } from './QueryContent';

function JsonViewer({ details }: { details: KeyDetails }): ReactNode {
  const { t } = useTranslation('redis');
  const query = useQuery(getJsonValueQuery(useRedisScope(), details));
  return (
    <>
      <EditRestrictionNote text={t('key.viewOnly')} />
      <QueryContent query={query}>{(json) => <ValueViewer cell={json} />}</QueryContent>
    </>
  );
}

/** Shows a key whose type comes from a module. */
export function OtherTypeViewer({ details }: { details: KeyDetails }): ReactNode {
  const { t } = useTranslation('redis');
  const { openTab } = useWorkspace();
  if (canFetchJsonValue(details)) return <JsonViewer details={details} />;
  return (
    <EmptyState
      icon={Puzzle}
      title={t('key.otherTypeTitle')}
      message={t('key.otherTypeMessage', { type: details.type })}
      action={{ label: t('key.openCommandTab'), onPress: () => openTab('Command') }}
    />
  );
}
