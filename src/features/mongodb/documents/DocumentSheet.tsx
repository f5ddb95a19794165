import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import { Button } from '../../../ui/Button';
import { CardItem } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/Sheet';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { FieldLineView } from './FieldLineView';
import { type Expansion, type Field, type FieldLine, isExpandable, listFieldLines, toggleLine } from './listFieldLines';

const INITIAL_FIELD_COUNT = 1_000;

interface DocumentSheetProps {
  document: JsonObject;
  onEdit?: () => void;
  onOpenMenu: () => void;
  onOpenFieldMenu: (field: Field) => void;
  onClose: () => void;
}

/** Every field of one document, in rows that are large enough to tap. */
export function DocumentSheet({
  document,
  onEdit,
  onOpenMenu,
  onOpenFieldMenu,
  onClose,
}: DocumentSheetProps): ReactNode {
  const { t } = useTranslation(['mongodb', 'shared']);
  const [expansion, setExpansion] = useState<Expansion>({});
  const lines = useMemo(() => listFieldLines(document, expansion, INITIAL_FIELD_COUNT), [document, expansion]);

  function openFieldMenu(line: FieldLine): void {
    if (line.kind === 'value') onOpenFieldMenu(line);
  }

  return (
    <Sheet
      title={t('document.title')}
      layout="fill"
      closeButton="done"
      leading={<IconButton icon={Ellipsis} label={t('shared:more')} onPress={onOpenMenu} />}
      footer={onEdit && <Button label={t('document.edit')} icon={Pencil} onPress={onEdit} />}
      onClose={onClose}
    >
      <FlashList
        data={lines}
        keyExtractor={(line) => line.key}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item: line, index }) => (
          <CardItem isFirst={index === 0} isLast={index === lines.length - 1}>
            <FieldLineView
              line={line}
              onPress={() => (isExpandable(line) ? setExpansion(toggleLine(expansion, line)) : openFieldMenu(line))}
              onLongPress={() => openFieldMenu(line)}
            />
          </CardItem>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
