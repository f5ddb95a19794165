import { useQuery } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../../../engines/redis/collections/Collection';
import type { KeyDetails } from '../../../engines/redis/keys/describeKey';
import { isKeyType } from '../../../engines/redis/keys/KeyType';
import { parseName } from '../../../engines/redis/redisStrings';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../../workspace/WorkspaceScreenFrame';
import type { Drafts } from '../edit/useDrafts';
import { getPreview } from '../getPreview';
import { getKeyDetailsQuery } from '../redisQueries';
import { useRedisScope } from '../useRedisScope';
import { CollectionViewer } from './CollectionViewer';
import { KeyCard } from './KeyCard';
import { KeyLayout } from './KeyLayout';
import { type KeySheet, KeySheets } from './KeySheets';
import { OtherTypeViewer } from './OtherTypeViewer';
import { QueryContent } from './QueryContent';
import { StringViewer } from './StringViewer';

interface KeyPartProps {
  details: KeyDetails;
  drafts: Drafts;
}

function AddMemberButton({ details: { id, type }, drafts }: KeyPartProps): ReactNode {
  const { t } = useTranslation('redis');
  if (!isKeyType(type) || type === 'string') return null;
  return <IconButton icon={Plus} label={t(`members.add.${type}`)} onPress={() => drafts.startEdit(id, type)} />;
}

function KeyValue({ details, drafts, card }: KeyPartProps & { card: ReactNode }): ReactNode {
  const { id, type } = details;
  if (!isKeyType(type)) {
    return (
      <KeyLayout summary={card}>
        <OtherTypeViewer details={details} />
      </KeyLayout>
    );
  }
  const startEdit = (original: Entry): void => drafts.startEdit(id, type, original);
  if (type === 'string') {
    return (
      <KeyLayout summary={card}>
        <StringViewer details={details} onEdit={startEdit} />
      </KeyLayout>
    );
  }
  return <CollectionViewer key={type} details={{ ...details, type }} card={card} onEdit={startEdit} />;
}

export function KeyScreen({ keyId, drafts }: { keyId: string; drafts: Drafts }): ReactNode {
  const { t } = useTranslation(['redis', 'shared', 'errors']);
  const { session, closeObject } = useWorkspace();
  const query = useQuery(getKeyDetailsQuery(useRedisScope(), keyId));
  const [sheet, setSheet] = useState<KeySheet | null>(null);

  function renderActions(details: KeyDetails): ReactNode {
    return (
      <>
        {!session.isReadOnly && <AddMemberButton details={details} drafts={drafts} />}
        <IconButton icon={Ellipsis} label={t('shared:more')} onPress={() => setSheet({ name: 'menu', details })} />
      </>
    );
  }

  function renderKey(details: KeyDetails | null): ReactNode {
    if (!details) {
      return (
        <EmptyState
          icon={TimerOff}
          title={t('key.missingTitle')}
          message={t('errors:redisKeyMissing')}
          action={{ label: t('shared:refresh'), onPress: () => void query.refetch() }}
        />
      );
    }
    const editTtl = session.isReadOnly ? undefined : () => setSheet({ name: 'ttl', details });
    return <KeyValue details={details} drafts={drafts} card={<KeyCard details={details} onEditTtl={editTtl} />} />;
  }

  return (
    <WorkspaceScreenFrame
      title={getPreview(parseName(keyId))}
      actions={query.data && renderActions(query.data)}
      onBack={closeObject}
    >
      {drafts.banner}
      <QueryContent query={query}>{renderKey}</QueryContent>
      {sheet && <KeySheets sheet={sheet} setSheet={setSheet} />}
    </WorkspaceScreenFrame>
  );
}
