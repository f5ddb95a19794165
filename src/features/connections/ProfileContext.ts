import type { DatabaseDriver } from '../../../modules/database-driver/src';
import type { Services } from '../../services/Services';
import type { Stores } from '../../storage/createStores';

/** What the operations on profiles, keys and database files need. */
export interface ProfileContext extends Pick<Services, 'files' | 'documentPicker' | 'shareSheet' | 'createUuid'> {
  stores: Stores;
  driver: DatabaseDriver;
}
