import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaveOutcome } from '../../../engines/mongodb/edit/writeDocument';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { getValuePreview } from '../documents/valueDisplay';

const MAX_LISTED_CHANGE_COUNT = 20;

export function ConflictNotice({ conflict }: { conflict: SaveOutcome }): ReactNode {
  const { t } = useTranslation('mongodb');
  if (conflict.status !== 'changed') {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('editor.missingTitle')}
        message={t('editor.missingMessage')}
      />
    );
  }

  const changes = [...conflict.changes].sort(
    (first, second) => Number(second.isOverwritten) - Number(first.isOverwritten),
  );
  const unlistedCount = changes.length - MAX_LISTED_CHANGE_COUNT;
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('editor.changedTitle')}
        message={t('editor.changedMessage')}
      />
      <Section
        label={t('editor.theirChanges')}
        footer={unlistedCount > 0 ? t('document.more', { count: unlistedCount }) : undefined}
      >
        <Card>
          {changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(({ path, value, isOverwritten }, index) => {
            const effect = t(isOverwritten ? 'editor.overwritten' : 'editor.kept');
            return (
              <ListRow
                key={index}
                title={path}
                titleVariant="code"
                subtitle={value === undefined ? t('editor.removedValue') : getValuePreview(value)}
                subtitleVariant="mono"
                titleAccessory={<Badge label={effect} tone={isOverwritten ? 'warning' : 'neutral'} />}
                accessibilityDetail={effect}
              />
            );
          })}
        </Card>
      </Section>
    </>
  );
}
