import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import type { KnownHost, PinnedCertificate } from '../../../storage/createTrustStores';
import { formatAddress } from '../../../storage/formatAddress';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { CARD_PADDING } from '../../../ui/theme/metrics';
import { useConfirm } from '../../../ui/useConfirm';

type TrustRecord = KnownHost | PinnedCertificate;

interface TrustRecordSectionProps {
  label: string;
  records: TrustRecord[];
  onRemove(id: string): void;
}

function TrustRecordRow({ record, onRemove }: { record: TrustRecord; onRemove(id: string): void }): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const address = formatAddress(record);
  const detail = 'algorithm' in record ? record.algorithm : record.subject;
  const title = record.route.length > 0 ? t('viaTunnel', { address, name: record.route.join(', ') }) : address;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      icon: ShieldOff,
      title: t('knownHosts.removeTitle', { address }),
      message: t('knownHosts.removeMessage'),
      confirmLabel: t('shared:remove'),
      isDestructive: true,
    });
    if (isConfirmed) onRemove(record.id);
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        titleVariant="bodyStrong"
        subtitle={t('trust.trustedOn', { date: formatDate(record.trustedAt), detail })}
        control={
          <IconButton
            icon={Trash}
            iconSize={19}
            color="danger"
            label={t('shared:removeItem', { name: title })}
            onPress={confirmRemoval}
          />
        }
      />
      <Text variant="monoSmall" selectable style={styles.fingerprint}>
        {record.fingerprintSha256}
      </Text>
    </View>
  );
}

export function TrustRecordSection({ label, records, onRemove }: TrustRecordSectionProps): ReactNode {
  if (records.length === 0) return null;
  return (
    <Section label={label}>
      <Card>
        {records.map((record) => (
          <TrustRecordRow key={record.id} record={record} onRemove={onRemove} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 3, paddingBottom: 12 },
  fingerprint: { paddingHorizontal: CARD_PADDING },
});
