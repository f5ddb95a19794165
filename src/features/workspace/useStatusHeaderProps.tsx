import { useNavigation } from '@react-navigation/native';
import type { HeaderProps } from '../../ui/Header';
import { DatabaseActions } from './DatabaseActions';
import { useDatabaseTitle } from './useDatabaseTitle';
import { useWorkspace } from './WorkspaceContext';
import { WorkspaceStatus } from './WorkspaceStatus';

export type HeaderContent = Pick<HeaderProps, 'title' | 'onTitlePress' | 'onBack' | 'actions'>;

/** Describes a header with the status chip. Without a `title` it shows the database, its switcher and its actions. */
export function useStatusHeaderProps(content: HeaderContent = {}): HeaderProps {
  const navigation = useNavigation();
  const { openDatabaseSwitcher } = useWorkspace();
  const databaseTitle = useDatabaseTitle();
  const props = { ...content, subtitle: <WorkspaceStatus />, onBack: content.onBack ?? navigation.goBack };
  if (content.title !== undefined) return props;

  const actions = (
    <>
      {content.actions}
      <DatabaseActions />
    </>
  );
  return { ...props, title: databaseTitle, onTitlePress: openDatabaseSwitcher, actions };
}
