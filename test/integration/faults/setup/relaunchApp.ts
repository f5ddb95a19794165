import { deleteTemporaryFiles } from '../../../../src/services/temporaryFiles';
import type { TestServices } from '../../../setup/createTestServices';
import { createTestTransport } from '../../../setup/services/createTestTransport';
import { createTestSessions, type TestSessions } from '../../../setup/sessions/createTestSessions';

/** Does what `App` does at launch, with a new driver, on what the killed app has left on the device. */
export async function relaunchApp(services: TestServices): Promise<TestSessions> {
  await deleteTemporaryFiles(services.files);
  return createTestSessions({ ...services, driverTransport: createTestTransport() });
}
