import type { DatabaseDriver } from '../../modules/database-driver/src';
import type { FileStore } from '../services/FileStore';
import type { Stores } from '../storage/createStores';
import type { Prompts } from './Prompts';

export interface SessionContext {
  driver: DatabaseDriver;
  files: Pick<FileStore, 'getAbsolutePath'>;
  stores: Pick<Stores, 'profiles' | 'profileSecrets' | 'knownHosts' | 'pinnedCertificates'>;
  prompts: Prompts;
}
