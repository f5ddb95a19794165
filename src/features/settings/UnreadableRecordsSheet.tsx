import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { ButtonGroup } from '../../ui/ButtonGroup';
import { CodeBlock } from '../../ui/CodeBlock';
import { MessageSheet } from '../../ui/MessageSheet';
import { Section } from '../../ui/Section';
import { useShareTextFile } from '../../ui/useShareTextFile';
import { useStores } from '../StoresContext';

export function UnreadableRecordsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'shared']);
  const shareTextFile = useShareTextFile();
  const records = useStore(useStores().unreadableRecords);
  const title = t('unreadableRecords.title', { count: records.length });

  function shareRecords(): void {
    void shareTextFile({
      name: 'unreadable-records.json',
      mimeType: 'application/json',
      text: JSON.stringify(records, null, 2),
    });
  }

  return (
    <MessageSheet
      icon={FileWarning}
      tone="warning"
      title={title}
      message={t('unreadableRecords.message')}
      onClose={onClose}
      footer={
        <ButtonGroup>
          <Button label={t('unreadableRecords.share')} icon={Share} variant="soft" onPress={shareRecords} />
          <Button label={t('shared:close')} variant="secondary" onPress={onClose} />
        </ButtonGroup>
      }
    >
      <Section footer={t('unreadableRecords.shareNote')}>
        <CodeBlock code={records.map((record) => record.key).join('\n')} numberOfLines={8} />
      </Section>
    </MessageSheet>
  );
}
