import { createStore } from 'zustand/vanilla';
import type { AppLock, AppStatus } from '../../../services/Services';

type AuthenticationOutcome = 'accepted' | 'rejected' | 'unavailable';

/** Decides when the app is locked: at launch and after each time in the background. */
export class AppLockController {
  readonly isLocked = createStore(() => false);
  private readonly appLock: AppLock;
  private readonly isEnabled: () => boolean;
  private isAuthenticating = false;
  private shouldPromptOnReturn = false;

  constructor(appLock: AppLock, isEnabled: () => boolean) {
    this.appLock = appLock;
    this.isEnabled = isEnabled;
    this.isLocked.setState(isEnabled());
  }

  async handleAppStatus(status: AppStatus, promptText: string): Promise<void> {
    if (status === 'background' && this.isEnabled()) {
      this.isLocked.setState(true);
      // Android's passcode prompt is another activity, so showing it sends the app to the background.
      this.shouldPromptOnReturn = !this.isAuthenticating;
    } else if (status === 'active' && this.shouldPromptOnReturn) {
      this.shouldPromptOnReturn = false;
      await this.requestUnlock(promptText);
    }
  }

  async requestUnlock(promptText: string): Promise<void> {
    if (this.isLocked.getState()) await this.authenticateUser(promptText);
  }

  /** A device whose passcode was removed unlocks too: removing it took that passcode, and no prompt can succeed. */
  async authenticateUser(promptText: string): Promise<AuthenticationOutcome> {
    if (this.isAuthenticating) return 'rejected';
    this.isAuthenticating = true;
    const outcome = await this.showPrompt(promptText).catch(() => 'rejected' as const);
    this.isAuthenticating = false;
    if (outcome !== 'rejected') this.isLocked.setState(false);
    return outcome;
  }

  private async showPrompt(promptText: string): Promise<AuthenticationOutcome> {
    if (!(await this.appLock.canAuthenticate())) return 'unavailable';
    return (await this.appLock.authenticateUser(promptText)) ? 'accepted' : 'rejected';
  }
}
