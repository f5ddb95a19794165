import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { dismissKeyboard } from '../../ui/dismissKeyboard';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { TOUCH_TARGET_SIZE } from '../../ui/theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { TAB_ICONS } from './tabs';
import { useHandover } from './useHandover';
import { useWorkspace } from './WorkspaceContext';

/** How far the tabs of a short window reach into the bottom inset, which is taller than the home indicator. */
const COMPACT_INSET_OVERLAP = 8;

/** Carries out `openTab` in both layouts, and draws the bar where there is no sidebar. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('workspace');
  const styles = useStyles();
  const stackNavigation = useWorkspaceNavigation();
  const { hasSidebar, tabNames, requestedTab, openTab } = useWorkspace();
  const isCompact = useIsShortWindow();

  useHandover(requestedTab, (tabName) => {
    dismissKeyboard();
    if (!stackNavigation.isFocused()) stackNavigation.popTo('Tabs');
    navigation.navigate(tabName);
  });

  if (hasSidebar) return null;
  const paddingBottom = isCompact ? Math.max(0, insets.bottom - COMPACT_INSET_OVERLAP) : insets.bottom;
  return (
    <View
      role="tablist"
      aria-label={t('tabList')}
      style={[styles.bar, { paddingBottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {tabNames.map((name) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            style={isCompact ? styles.compactTab : styles.tab}
            onPress={() => openTab(name)}
          >
            <Icon icon={TAB_ICONS[name]} size={isCompact ? 19 : 23} color={color} />
            <Text
              variant={isCompact ? 'label' : 'badge'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontScale={BAR_MAX_FONT_SCALE}
              style={[styles.label, !isSelected && styles.unselectedLabel]}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 5 },
  compactTab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
  unselectedLabel: { fontWeight: '500' },
}));
