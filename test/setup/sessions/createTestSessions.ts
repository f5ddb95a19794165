import { DatabaseDriver } from '../../../modules/database-driver/src';
import type { ProfileContext } from '../../../src/features/connections/ProfileContext';
import { createSessionManager, type SessionManager } from '../../../src/sessions/createSessionManager';
import type { DatabaseSession } from '../../../src/sessions/DatabaseSession';
import type { Prompts } from '../../../src/sessions/Prompts';
import { createStores, type Stores } from '../../../src/storage/createStores';
import type { DatabaseProfile } from '../../../src/storage/Profile';
import { createTestServices, type TestServices } from '../createTestServices';
import { registerCleanup } from '../registerCleanup';

export interface TestSessions {
  services: TestServices;
  stores: Stores;
  sessions: SessionManager;
  profileContext: ProfileContext;
  /** Resolves once the session is connected or offline. */
  openSession(profile: DatabaseProfile): Promise<DatabaseSession>;
}

const cancelPrompt = async (): Promise<null> => null;

/** Builds the stores and the session manager as the app does. The user cancels each prompt that `prompts` lacks. */
export function createTestSessions(services = createTestServices(), prompts: Partial<Prompts> = {}): TestSessions {
  const stores = createStores(services);
  const driver = new DatabaseDriver(services.driverTransport);
  const sessions = createSessionManager({
    driver,
    stores,
    files: services.files,
    prompts: {
      confirmHostKey: cancelPrompt,
      confirmCertificate: cancelPrompt,
      requestCredentials: cancelPrompt,
      answerChallenge: cancelPrompt,
      ...prompts,
    },
  });
  registerCleanup(sessions.watchLifecycle(services.lifecycle));

  async function openSession(profile: DatabaseProfile): Promise<DatabaseSession> {
    const session = sessions.openDatabase(profile);
    await session.reconnect();
    return session;
  }

  return { services, stores, sessions, profileContext: { ...services, stores, driver }, openSession };
}
