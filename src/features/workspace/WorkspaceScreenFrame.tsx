import type { ReactNode } from 'react';
import { useSystemBack } from '../../navigation/useSystemBack';
import { Screen } from '../../ui/Screen';
import type { ColorName } from '../../ui/theme/colors';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { ConnectionBanner } from './ConnectionBanner';
import { TabHeader } from './TabHeader';
import type { HeaderContent } from './useStatusHeaderProps';
import { useWorkspace } from './WorkspaceContext';

interface WorkspaceScreenFrameProps extends HeaderContent {
  /** Says what happens to the tab's work while the connection is lost. */
  offlineDetail?: string;
  background?: ColorName;
  children: ReactNode;
}

/** The root of a workspace tab. Without `onBack`, going back leaves the workspace. */
export function WorkspaceScreenFrame({
  offlineDetail,
  background,
  children,
  onBack,
  ...headerProps
}: WorkspaceScreenFrameProps): ReactNode {
  const { hasSidebar, objectFilter } = useWorkspace();
  // The sidebar already shows the list, so there is only a way back along a followed foreign key.
  const goBack = hasSidebar && objectFilter === null ? undefined : onBack;
  useSystemBack(goBack);
  const hasBottomTabBar = !useIsShortWindow() && !hasSidebar;

  return (
    <Screen background={background} insets={hasBottomTabBar ? { bottom: 0 } : { left: 0 }}>
      <TabHeader onBack={goBack} {...headerProps} />
      <ConnectionBanner offlineDetail={offlineDetail} />
      {children}
    </Screen>
  );
}
