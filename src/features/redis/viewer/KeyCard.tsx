import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyDetails } from '../../../engines/redis/keys/describeKey';
import { isKeyType } from '../../../engines/redis/keys/KeyType';
import { useFormatters } from '../../../i18n/useFormatters';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import { getPreview } from '../getPreview';
import { KeyCaption } from '../keys/KeyCaption';
import { useTtlText } from '../keys/useTtlText';

interface KeyCardProps {
  details: KeyDetails;
  /** Undefined on a read-only profile. */
  onEditTtl: (() => void) | undefined;
}

export function KeyCard({ details, onEditTtl }: KeyCardProps): ReactNode {
  const { key, type, length, memoryByteCount, expiresAt } = details;
  const { t } = useTranslation('redis');
  const { formatByteCount } = useFormatters();
  const ttlProps = { icon: Timer, label: useTtlText(expiresAt).fullText };

  return (
    <Card isPadded>
      <KeyCaption type={type} name={getPreview(key)} />
      <View style={styles.metadata}>
        <View>
          {isKeyType(type) && <Text variant="label">{t(`key.lengths.${type}`, { count: length })}</Text>}
          {memoryByteCount !== null && (
            <Text variant="caption" color="textMuted">
              {t('key.memory', { size: formatByteCount(memoryByteCount) })}
            </Text>
          )}
        </View>
        {onEditTtl ? <Chip {...ttlProps} onPress={onEditTtl} /> : <Badge {...ttlProps} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 14,
    rowGap: 8,
  },
});
