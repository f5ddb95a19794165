import type { ComponentType } from 'react';
import type { DatabaseEngine } from '../../storage/Profile';
import type { TabName } from './tabs';

/** The screens of a workspace for one family of engines. */
export interface WorkspaceFamily {
  tabs: Partial<Record<TabName, ComponentType>>;
  /** The content of the sidebar. */
  ObjectList?: ComponentType;
  DatabaseSwitcher?: ComponentType<{ onClose: () => void }>;
}

const SQL_FAMILY: WorkspaceFamily = {
  tabs: {},
};

const MONGODB_FAMILY: WorkspaceFamily = {
  tabs: {},
};

const REDIS_FAMILY: WorkspaceFamily = {
  tabs: {},
};

export const WORKSPACE_FAMILIES: Record<DatabaseEngine, WorkspaceFamily> = {
  postgresql: SQL_FAMILY,
  mysql: SQL_FAMILY,
  mariadb: SQL_FAMILY,
  sqlite: { ...SQL_FAMILY, DatabaseSwitcher: undefined },
  mongodb: MONGODB_FAMILY,
  redis: REDIS_FAMILY,
};
