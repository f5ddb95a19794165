import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { createRequiredContext } from '../../../services/createRequiredContext';
import { useServices } from '../../../services/ServicesContext';
import { InertView } from '../../../ui/InertView';
import { useStores } from '../../StoresContext';
import { AppLockController } from './AppLockController';
import { LockScreen } from './LockScreen';

const [AppLockContext, useAppLockController] = createRequiredContext<AppLockController>('AppLockContext');
export { useAppLockController };

/** Covers `children` while the app is locked. They stay mounted, so sessions, sheets and drafts are kept. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('settings');
  const { appLock, lifecycle } = useServices();
  const { settings } = useStores();
  const [controller] = useState(() => new AppLockController(appLock, () => settings.getState().isAppLockEnabled));
  const isEnabled = useStore(settings, (state) => state.isAppLockEnabled);
  const isLocked = useStore(controller.isLocked);
  const promptText = t('appLock.unlockPrompt');
  const getPromptText = useEffectEvent(() => promptText);

  useEffect(() => {
    void controller.requestUnlock(getPromptText());
    return lifecycle.subscribeToAppStatus((status) => void controller.handleAppStatus(status, getPromptText()));
  }, [controller, lifecycle]);

  useEffect(() => {
    void appLock.setSnapshotHidden(isEnabled);
  }, [appLock, isEnabled]);

  return (
    <AppLockContext value={controller}>
      <InertView isInert={isLocked} style={[styles.content, isLocked && styles.hidden]}>
        {children}
      </InertView>
      {isLocked && <LockScreen onUnlock={() => void controller.requestUnlock(promptText)} />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
