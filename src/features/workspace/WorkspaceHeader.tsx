import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Header, type HeaderProps } from '../../ui/Header';
import { DatabaseActions } from './DatabaseActions';
import { useDatabaseTitle } from './useDatabaseTitle';
import { useWorkspace } from './WorkspaceContext';
import { WorkspaceStatus } from './WorkspaceStatus';

export type WorkspaceHeaderProps = Pick<HeaderProps, 'title' | 'onTitlePress' | 'onBack' | 'actions'>;

/** Without a `title` it is the header of the database itself, with its switcher and its actions. */
export function WorkspaceHeader({ title, onTitlePress, onBack, actions }: WorkspaceHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { openDatabaseSwitcher } = useWorkspace();
  const databaseTitle = useDatabaseTitle();
  const isDatabaseHeader = title === undefined;
  return (
    <Header
      title={title ?? databaseTitle}
      subtitle={<WorkspaceStatus />}
      onTitlePress={isDatabaseHeader ? openDatabaseSwitcher : onTitlePress}
      onBack={onBack ?? navigation.goBack}
      actions={
        <>
          {actions}
          {isDatabaseHeader && <DatabaseActions />}
        </>
      }
    />
  );
}
