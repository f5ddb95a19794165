import type { AppLock } from '../../../src/services/Services';

export interface TestAppLock extends AppLock {
  /** Set to false for a device with neither biometrics nor a passcode. */
  isEnrolled: boolean;
  /** Set to false for a user who fails or cancels the prompt. */
  shouldAcceptUser: boolean;
  isSnapshotHidden: boolean;
}

export function createTestAppLock(): TestAppLock {
  const appLock: TestAppLock = {
    isEnrolled: true,
    shouldAcceptUser: true,
    isSnapshotHidden: false,
    canAuthenticate: async () => appLock.isEnrolled,
    authenticateUser: async () => appLock.shouldAcceptUser,
    async setSnapshotHidden(isHidden) {
      appLock.isSnapshotHidden = isHidden;
    },
  };
  return appLock;
}
