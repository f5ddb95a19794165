import { FlashList } from '@shopify/flash-list';
import Braces from 'lucide-react-native/icons/braces';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { CARD_PADDING, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import type { PullToRefreshProps } from '../../../ui/useRefreshControl';
import { FieldLineView } from './FieldLineView';
import { type Expansion, type Field, isExpandable, listFieldLines, toggleLine } from './listFieldLines';
import { getValuePreview } from './valueDisplay';

const FIELD_COUNT_IN_LIST = 9;
const FIELD_COUNT_OF_SINGLE_CARD = 50;

interface DocumentCardsProps extends Partial<PullToRefreshProps> {
  documents: readonly JsonObject[];
  /** Names a document that has no `_id`. The default is its position. */
  fallbackTitle?: string;
  onOpen: (document: JsonObject) => void;
  onOpenMenu: (document: JsonObject) => void;
  onOpenFieldMenu: (document: JsonObject, field: Field) => void;
}

export function DocumentCards(props: DocumentCardsProps): ReactNode {
  const { documents, fallbackTitle, isRefreshing = false, onRefresh, onOpen, onOpenMenu, onOpenFieldMenu } = props;
  const { t } = useTranslation('mongodb');
  // The list recycles its cards, so they cannot hold this state.
  const [expansionsByIndex, setExpansionsByIndex] = useState<Record<number, Expansion>>({});
  const fieldCount = documents.length === 1 ? FIELD_COUNT_OF_SINGLE_CARD : FIELD_COUNT_IN_LIST;

  function renderHeader(document: JsonObject, index: number): ReactElement {
    const id = document.get('_id');
    const title =
      id === undefined ? (fallbackTitle ?? t('document.position', { position: index + 1 })) : getValuePreview(id);
    return (
      <View style={styles.header}>
        <Touchable label={t('document.open', { title })} style={styles.title} onPress={() => onOpen(document)}>
          <Icon icon={Braces} size={15} color="success" />
          <Text variant="mono" style={styles.titleText}>
            {title}
          </Text>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          iconSize={18}
          color="textMuted"
          label={t('document.actions', { title })}
          onPress={() => onOpenMenu(document)}
        />
      </View>
    );
  }

  function renderCard({ item: document, index }: { item: JsonObject; index: number }): ReactElement {
    const expansion = expansionsByIndex[index] ?? {};
    const lines = listFieldLines(document, expansion, fieldCount).filter(
      (line) => line.kind === 'more' || line.path[0] !== '_id',
    );
    return (
      <Card separatorInset={0} style={styles.card}>
        {renderHeader(document, index)}
        {lines.length > 0 && (
          <View style={styles.lines}>
            {lines.map((line) => (
              <FieldLineView
                key={line.key}
                line={line}
                isCompact
                onPress={
                  isExpandable(line)
                    ? () => setExpansionsByIndex({ ...expansionsByIndex, [index]: toggleLine(expansion, line) })
                    : () => onOpen(document)
                }
                onLongPress={line.kind === 'value' ? () => onOpenFieldMenu(document, line) : undefined}
              />
            ))}
          </View>
        )}
      </Card>
    );
  }

  return (
    <FlashList
      data={documents}
      extraData={expansionsByIndex}
      renderItem={renderCard}
      refreshing={isRefreshing}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
  card: { marginBottom: 10 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: CARD_PADDING,
    paddingVertical: 8,
  },
  titleText: { flex: 1, minWidth: 0 },
  lines: { paddingVertical: 7 },
});
