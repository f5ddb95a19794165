import { type RouteProp, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Header, type HeaderProps } from '../../ui/Header';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import type { TabRoutes } from './tabs';
import { TabSwitcher } from './TabSwitcher';
import { type HeaderContent, useStatusHeaderProps } from './useStatusHeaderProps';
import { useWorkspace } from './WorkspaceContext';

/** In a narrower window, such as a tablet's in portrait, the tabs get a line of their own. */
const SINGLE_LINE_MIN_WINDOW_WIDTH = 1080;

/** Both layouts render the same `Header`, so a rotation keeps the state of `actions` and the sheets they opened. */
export function TabHeader(content: HeaderContent): ReactNode {
  const { t } = useTranslation('workspace');
  const { hasSidebar } = useWorkspace();
  const tabName = useRoute<RouteProp<TabRoutes>>().name;
  const isSingleLine = useWindowDimensions().width >= SINGLE_LINE_MIN_WINDOW_WIDTH;
  const phoneProps = useStatusHeaderProps(content);
  const tabletProps: HeaderProps = {
    titleAlignment: 'start',
    title: content.title ?? t(`tabs.${tabName}`),
    onBack: content.onBack,
    centerControl: isSingleLine && <TabSwitcher tabName={tabName} shouldFitContent />,
    actions: content.actions,
  };
  return (
    <>
      <Header {...(hasSidebar ? tabletProps : phoneProps)} />
      {hasSidebar && !isSingleLine && <TabSwitcher tabName={tabName} style={styles.secondLine} />}
    </>
  );
}

const styles = StyleSheet.create({
  secondLine: { marginHorizontal: SCREEN_MARGIN, marginBottom: 10 },
});
