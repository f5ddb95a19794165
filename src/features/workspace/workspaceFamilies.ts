import type { ComponentType } from 'react';
import type { DatabaseEngine } from '../../storage/Profile';
import { AiTab } from '../ai/AiTab';
import { DataTab } from '../data-grid/DataTab';
import { ObjectList } from '../data-grid/ObjectList';
import { ErDiagramTab } from '../er-diagram/ErDiagramTab';
import { MongodbDataTab } from '../mongodb/browse/MongodbDataTab';
import { CollectionList } from '../mongodb/collections/CollectionList';
import { MongodbDatabaseSwitcher } from '../mongodb/collections/MongodbDatabaseSwitcher';
import { MongodbCommandTab } from '../mongodb/command/MongodbCommandTab';
import { MongodbStructureTab } from '../mongodb/structure/MongodbStructureTab';
import { SqlEditorTab } from '../query-editor/sql/SqlEditorTab';
import { RedisCommandTab } from '../redis/command/RedisCommandTab';
import { KeyBrowser } from '../redis/keys/KeyBrowser';
import { RedisDatabaseSwitcher } from '../redis/RedisDatabaseSwitcher';
import { RedisDataTab } from '../redis/RedisDataTab';
import { StructureTab } from '../structure/StructureTab';
import { SqlDatabaseSwitcher } from './SqlDatabaseSwitcher';
import type { TabName } from './tabs';

/** The screens of a workspace for one family of engines. */
interface WorkspaceFamily {
  tabs: Partial<Record<TabName, ComponentType>>;
  /** The content of the sidebar. */
  ObjectList: ComponentType;
  DatabaseSwitcher?: ComponentType<{ onClose: () => void }>;
}

const SQL_FAMILY: WorkspaceFamily = {
  ObjectList,
  DatabaseSwitcher: SqlDatabaseSwitcher,
  tabs: { Data: DataTab, Structure: StructureTab, ErDiagram: ErDiagramTab, Sql: SqlEditorTab, Ai: AiTab },
};

const MONGODB_FAMILY: WorkspaceFamily = {
  ObjectList: CollectionList,
  DatabaseSwitcher: MongodbDatabaseSwitcher,
  tabs: { Data: MongodbDataTab, Structure: MongodbStructureTab, Command: MongodbCommandTab, Ai: AiTab },
};

const REDIS_FAMILY: WorkspaceFamily = {
  ObjectList: KeyBrowser,
  DatabaseSwitcher: RedisDatabaseSwitcher,
  tabs: { Data: RedisDataTab, Command: RedisCommandTab, Ai: AiTab },
};

export const WORKSPACE_FAMILIES: Record<DatabaseEngine, WorkspaceFamily> = {
  postgresql: SQL_FAMILY,
  mysql: SQL_FAMILY,
  mariadb: SQL_FAMILY,
  sqlite: { ...SQL_FAMILY, DatabaseSwitcher: undefined },
  mongodb: MONGODB_FAMILY,
  redis: REDIS_FAMILY,
};
