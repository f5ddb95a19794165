import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JSON_TYPE } from '../../../engines/redis/keys/fetchJsonValue';
import { isKeyType, type KeyType } from '../../../engines/redis/keys/KeyType';
import { Badge } from '../../../ui/Badge';
import type { Tone } from '../../../ui/theme/colors';

const TYPE_TONES: Record<KeyType, Tone> = {
  string: 'success',
  hash: 'accent',
  list: 'warning',
  set: 'neutral',
  zset: 'danger',
  stream: 'neutral',
};

export function TypeBadge({ type }: { type: string | null }): ReactNode {
  const { t } = useTranslation('redis');
  const name = type === JSON_TYPE ? 'JSON' : type?.toUpperCase();
  return <Badge label={name ?? t('keys.noAccess')} tone={isKeyType(type) ? TYPE_TONES[type] : 'neutral'} />;
}
