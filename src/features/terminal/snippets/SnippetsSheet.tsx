import Braces from 'lucide-react-native/icons/braces';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../../services/ServicesContext';
import type { Snippet } from '../../../storage/createSnippetStore';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Message } from '../../../ui/Message';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { useStores } from '../../StoresContext';
import { SnippetFormSheet } from './SnippetFormSheet';

interface SnippetsSheetProps {
  /** Receives the command without the line breaks around it. */
  onInsert(command: string): void;
  onClose(): void;
}

export function SnippetsSheet({ onInsert, onClose }: SnippetsSheetProps): ReactNode {
  const { t } = useTranslation('terminal');
  const { createUuid } = useServices();
  const snippets = useStore(useStores().snippets);
  const [editedSnippet, setEditedSnippet] = useState<Snippet | null>(null);
  const isEmpty = snippets.length === 0;

  return (
    <>
      <Sheet
        title={t('snippets.title')}
        closeButton="close"
        footer={
          <Button
            variant={isEmpty ? 'primary' : 'soft'}
            icon={Plus}
            label={t('snippets.new')}
            onPress={() => setEditedSnippet({ id: createUuid(), name: '', command: '' })}
          />
        }
        onClose={onClose}
      >
        {isEmpty ? (
          <Message icon={Braces} title={t('snippets.emptyTitle')} message={t('snippets.emptyMessage')} />
        ) : (
          <Section footer={t('snippets.note')}>
            <Card>
              {snippets.map((snippet) => (
                <ListRow
                  key={snippet.id}
                  title={snippet.name}
                  titleVariant="bodyStrong"
                  subtitle={snippet.command.trim()}
                  subtitleVariant="mono"
                  numberOfLines={2}
                  control={
                    <IconButton
                      icon={Pencil}
                      iconSize={18}
                      color="textMuted"
                      label={t('snippets.editNamed', { name: snippet.name })}
                      onPress={() => setEditedSnippet(snippet)}
                    />
                  }
                  onPress={() => onInsert(snippet.command.replace(/^[\r\n]+|[\r\n]+$/g, ''))}
                />
              ))}
            </Card>
          </Section>
        )}
      </Sheet>
      {editedSnippet && <SnippetFormSheet snippet={editedSnippet} onClose={() => setEditedSnippet(null)} />}
    </>
  );
}
