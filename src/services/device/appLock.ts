import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppLock } from '../Services';

const MAXIMUM_BLUR_INTENSITY = 1;

async function setSnapshotHidden(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isHidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // On Android one window flag controls both the snapshot and screenshots. A recreated activity has a new window without
  // the flag, and the library ignores a second `preventScreenCaptureAsync` until the first is undone.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isHidden) await ScreenCapture.preventScreenCaptureAsync();
}

export const appLock: AppLock = {
  canAuthenticate: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptText) => (await authenticateAsync({ promptMessage: promptText })).success,
  setSnapshotHidden,
};
