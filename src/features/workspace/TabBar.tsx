import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { BAR_MAX_FONT_SCALE } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';
import { TAB_ICONS } from './tabs';
import { useWorkspace } from './WorkspaceContext';

interface TabBarProps extends BottomTabBarProps {
  position: 'bottom' | 'left';
}

export function TabBar({ state, insets, position }: TabBarProps): ReactNode {
  const { t } = useTranslation('workspace');
  const styles = useStyles();
  const { tabNames, openTab } = useWorkspace();
  const insetPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    ...(position === 'left' ? { paddingTop: insets.top } : { paddingRight: insets.right }),
  };
  return (
    <View role="tablist" aria-label={t('tabList')} style={[styles.bar, styles[`${position}Bar`], insetPadding]}>
      {tabNames.map((name) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            style={[styles.tab, styles[`${position}Tab`]]}
            onPress={() => openTab(name)}
          >
            <Icon icon={TAB_ICONS[name]} size={23} color={color} />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontScale={BAR_MAX_FONT_SCALE}
              style={!isSelected && styles.unselectedLabel}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  bar: { borderColor: colors.border, backgroundColor: colors.surface },
  bottomBar: { flexDirection: 'row', borderTopWidth: 1 },
  leftBar: { borderRightWidth: 1 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  bottomTab: { paddingTop: 8, paddingBottom: 5 },
  leftTab: { minWidth: 64 * Math.min(fontScale, BAR_MAX_FONT_SCALE), paddingHorizontal: 6 },
  unselectedLabel: { fontWeight: '500' },
}));
