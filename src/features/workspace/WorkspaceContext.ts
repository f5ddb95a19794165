import { useStore } from 'zustand';
import type { TableName } from '../../engines/sql/catalog/Catalog';
import type { Filter } from '../../engines/sql/page/Filter';
import { createRequiredContext } from '../../services/createRequiredContext';
import type { DatabaseSession, SessionState } from '../../sessions/DatabaseSession';
import type { DatabaseProfile } from '../../storage/Profile';
import type { Handover } from './Handover';
import type { TabName } from './tabs';

export interface Workspace {
  session: DatabaseSession;
  profile: DatabaseProfile;
  /** True when the object list is in a sidebar and the tabs are in the header. */
  hasSidebar: boolean;
  tabNames: TabName[];
  openTab: (tabName: TabName) => void;

  /** Null selects the connection's default schema. */
  schemaName: string | null;
  /** The selected table, view, collection or key. */
  objectName: string | null;
  /** The filter that the object was opened with. */
  objectFilter: Filter | null;
  /** Identifies one opening of an object. As a React key it resets the state of the object's view. */
  objectVisitId: number;
  selectSchema: (schemaName: string) => void;
  /** Selects an object and stays on the current tab. */
  selectObject: (object: TableName) => void;
  /** Shows an object in the Data tab. With a filter, `closeObject` returns to the object that is selected now. */
  openObject: (object: TableName, filter?: Filter) => void;
  closeObject: () => void;

  /** Undefined when the connection has only one database. */
  openDatabaseSwitcher: (() => void) | undefined;
  /** Asks the leave guards first, and reports a failure itself. */
  switchDatabase: (databaseName: string) => Promise<void>;

  insertIntoEditor: (text: string) => void;
  /** Null where the app has no AI. */
  askAi: ((draft: string) => void) | null;
  editorText: Handover<string>;
  aiDraft: Handover<string>;
  requestedTab: Handover<TabName>;
}

export const [WorkspaceContext, useWorkspace] = createRequiredContext<Workspace>('WorkspaceContext');

export function useSessionState(): SessionState {
  return useStore(useWorkspace().session.state);
}
