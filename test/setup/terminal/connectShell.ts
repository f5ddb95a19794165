import type { SessionManager } from '../../../src/sessions/createSessionManager';
import type { ShellSession } from '../../../src/sessions/shells/ShellSession';

/** Opens a shell without a display, and resolves once it is connected or its login has failed. */
export async function connectShell({ shells }: SessionManager, profileId: string): Promise<ShellSession> {
  const shell = shells.openShell(profileId);
  shell.resize({ columnCount: 80, rowCount: 24 });
  await shell.connect();
  return shell;
}
