import type { TestServices } from '../../../setup/createTestServices';
import { createTestTransport } from '../../../setup/services/createTestTransport';
import { createTestSessions, type TestSessions } from '../../../setup/sessions/createTestSessions';

/** Starts a new driver and new stores on what the killed app has left on the device. */
export function relaunchApp(services: TestServices): TestSessions {
  return createTestSessions({ ...services, driverTransport: createTestTransport() });
}
