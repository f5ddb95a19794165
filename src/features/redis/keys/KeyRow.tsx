import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { KeySummary } from '../../../engines/redis/keys/KeySummary';
import { isKeyType } from '../../../engines/redis/keys/KeyType';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getPreview } from '../getPreview';
import { useOpenKey } from '../useOpenKey';
import { TypeBadge } from './TypeBadge';
import { useTtlText } from './useTtlText';

/** In a narrower window a TTL beside the name would make most names wrap. */
const INLINE_TTL_MIN_WINDOW_WIDTH = 360;

export function KeyRow({ summary: { id, key, type, expiresAt } }: { summary: KeySummary }): ReactNode {
  const { t } = useTranslation('redis');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isNarrowWindow = useWindowDimensions().width < INLINE_TTL_MIN_WINDOW_WIDTH;
  const { hasSidebar, objectName } = useWorkspace();
  const openKey = useOpenKey();
  const { shortText, fullText } = useTtlText(expiresAt);
  const ttlText = expiresAt === null ? undefined : fullText;
  const isTtlBelowName = hasSidebar || isLargeText || isNarrowWindow;
  const typeText = isKeyType(type) ? t(`types.${type}`) : (type ?? t('keys.noAccess'));
  const badge = <TypeBadge type={type} />;
  return (
    <ListRow
      leading={!isLargeText && <View style={styles.badgeColumn}>{badge}</View>}
      title={getPreview(key)}
      titleVariant={hasSidebar ? 'mono' : 'code'}
      titleAccessory={isLargeText && badge}
      numberOfLines={3}
      subtitle={isTtlBelowName ? ttlText : undefined}
      trailing={
        !isTtlBelowName &&
        shortText !== undefined && (
          <Text variant="caption" color="textMuted">
            {shortText}
          </Text>
        )
      }
      accessibilityDetail={[typeText, !isTtlBelowName && ttlText].filter(Boolean).join(', ')}
      hasChevron={!hasSidebar}
      isSelected={hasSidebar && id === objectName}
      onPress={() => openKey(key)}
    />
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  badgeColumn: { minWidth: 62 * fontScale, alignItems: 'flex-start' },
}));
