import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { TabName } from './tabs';
import { useWorkspace } from './WorkspaceContext';

const TAB_WIDTH = 76;

interface TabSwitcherProps {
  tabName: TabName;
  shouldFitContent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Replaces the tab bar beside the sidebar. */
export function TabSwitcher({ tabName, ...controlProps }: TabSwitcherProps): ReactNode {
  const { t } = useTranslation('workspace');
  const { tabNames, openTab } = useWorkspace();
  return (
    <SegmentedControl
      role="tablist"
      label={t('tabList')}
      options={tabNames.map((name) => ({ value: name, label: t(`tabs.${name}`) }))}
      value={tabName}
      segmentMinWidth={TAB_WIDTH}
      onChange={openTab}
      {...controlProps}
    />
  );
}
