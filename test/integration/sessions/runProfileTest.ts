import { convertToSecrets } from '../../../src/features/connections/form/profileFormValues';
import type { SessionManager } from '../../../src/sessions/createSessionManager';
import type { TestStep } from '../../../src/sessions/testProfile';
import type { DatabaseLogin, SshServerInfo } from '../../servers/TestServer';
import {
  createTestFormValues,
  createTestProfile,
  type TestProfileFields,
} from '../../setup/sessions/createTestProfile';

/** Runs the editor's Test for an unsaved profile of `target`, and returns its last step. */
export async function runProfileTest(
  sessions: SessionManager,
  target: DatabaseLogin | SshServerInfo,
  changedFields: TestProfileFields = {},
): Promise<TestStep> {
  const fields = { ...target, ...changedFields };
  const steps = await sessions.testProfile({
    profile: createTestProfile(target.engine, fields),
    secrets: convertToSecrets(createTestFormValues(target.engine, fields)),
  });
  return steps.at(-1)!;
}
