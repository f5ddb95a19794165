import { DatabaseDriver } from '../../modules/database-driver/src';
import { createTestTransport } from './services/createTestTransport';

/** Returns the API of a new driver process, which stops at cleanup. */
export function createTestDriver(): DatabaseDriver {
  return new DatabaseDriver(createTestTransport());
}
