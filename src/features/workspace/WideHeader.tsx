import { type RouteProp, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../../ui/theme/typography';
import type { TabRoutes } from './tabs';
import { useWorkspace } from './WorkspaceContext';
import type { WorkspaceHeaderProps } from './WorkspaceHeader';

const CENTERED_TABS_MIN_WINDOW_WIDTH = 1020;
const SECOND_LINE_MIN_WINDOW_HEIGHT = 600;
const TAB_WIDTH = 76;

/** The header beside the sidebar. In a portrait tablet window the tabs get a line of their own. */
export function WideHeader({ title, onBack, actions }: WorkspaceHeaderProps): ReactNode {
  const { t } = useTranslation(['workspace', 'shared']);
  const { width, height } = useWindowDimensions();
  const { tabNames, openTab } = useWorkspace();
  const tabName = useRoute<RouteProp<TabRoutes>>().name;
  const areTabsCentered = width >= CENTERED_TABS_MIN_WINDOW_WIDTH;
  const hasSecondLine = !areTabsCentered && height >= SECOND_LINE_MIN_WINDOW_HEIGHT;

  const tabs = (
    <SegmentedControl
      role="tablist"
      label={t('tabList')}
      options={tabNames.map((name) => ({ value: name, label: t(`tabs.${name}`) }))}
      value={tabName}
      style={[areTabsCentered && { minWidth: TAB_WIDTH * tabNames.length }, hasSecondLine && styles.secondLine]}
      onChange={openTab}
    />
  );

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titleSide}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              iconSize={26}
              label={t('shared:back')}
              style={styles.backButton}
              onPress={onBack}
            />
          )}
          <Text role="heading" variant="title" numberOfLines={1} maxFontScale={BAR_MAX_FONT_SCALE} style={styles.title}>
            {title ?? t(`tabs.${tabName}`)}
          </Text>
        </View>
        {!hasSecondLine && tabs}
        <View style={[styles.actions, areTabsCentered && styles.equalSide]}>{actions}</View>
      </View>
      {hasSecondLine && tabs}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
  },
  titleSide: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  backButton: { marginLeft: -14, marginRight: -4 },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  equalSide: { flex: 1 },
  secondLine: { marginHorizontal: SCREEN_MARGIN, marginBottom: 10 },
});
