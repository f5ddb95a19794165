import { hasErrorCode } from '../errors/hasErrorCode';
import type { ProfileSecrets } from '../storage/createProfileSecretStore';
import { type NetworkProfile, usesPassword } from '../storage/Profile';
import { connectToHost, type HostTarget } from './connectToHost';
import type { ConnectAttempt, OpenConnection } from './ManagedConnection';
import { requireAnswer } from './requireAnswer';
import type { SessionContext } from './SessionContext';
import { readProfileSecrets, saveProfileWithSecrets } from './storedSecrets';

/** Supplies a profile's secrets from the keychain or a prompt, and keeps accepted ones for later connections. */
export class Authenticator {
  private acceptedSecrets: ProfileSecrets | null = null;
  /** The accepted secrets were typed and not saved, so only another prompt can replace them. */
  private areSecretsUnsaved = false;
  private readonly context: SessionContext;
  private readonly profile: NetworkProfile;

  constructor(context: SessionContext, profile: NetworkProfile) {
    this.context = context;
    this.profile = profile;
  }

  /** `target.profile` differs from the authenticator's at most in its database. */
  async logIn(target: HostTarget, attempt: ConnectAttempt): Promise<OpenConnection> {
    const secrets = this.acceptedSecrets ?? (await this.readStoredSecrets(target.tunnel?.route ?? []));
    if (secrets === null) return this.logInWithPrompt(target, attempt, { secrets: {}, error: null });
    try {
      const connection = await connectToHost(this.context, { ...target, secrets }, attempt);
      this.acceptedSecrets = secrets;
      return connection;
    } catch (error) {
      if (this.areSecretsUnsaved && hasErrorCode(error, 'authenticationFailed')) {
        return this.logInWithPrompt(target, attempt, { secrets, error });
      }
      if (!isSecretMissing(this.profile, secrets, error)) throw error;
      return this.logInWithPrompt(target, attempt, { secrets, error: null });
    }
  }

  private async readStoredSecrets(route: string[]): Promise<ProfileSecrets | null> {
    const { profile } = this;
    const secrets = await readProfileSecrets(this.context.stores, profile, route);
    const doesServerPrompt = profile.kind === 'ssh' && profile.authMethod === 'keyboardInteractive';
    return secrets ?? (doesServerPrompt ? {} : null);
  }

  private async logInWithPrompt(
    target: HostTarget,
    attempt: ConnectAttempt,
    request: { secrets: ProfileSecrets; error: unknown },
  ): Promise<OpenConnection> {
    const answer = await this.context.prompts.requestCredentials({ ...request, profile: this.profile }, attempt.signal);
    const { secrets, shouldSave } = requireAnswer(answer);
    let connection: OpenConnection | undefined;
    try {
      connection = await connectToHost(this.context, { ...target, secrets }, attempt);
      this.acceptedSecrets = secrets;
      this.areSecretsUnsaved = !shouldSave;
      if (shouldSave) await this.saveSecrets(secrets, target.tunnel?.route ?? []);
      return connection;
    } catch (error) {
      await connection?.close();
      if (!hasErrorCode(error, 'authenticationFailed', 'passphraseRequired', 'passphraseIncorrect')) throw error;
      return this.logInWithPrompt(target, attempt, { secrets, error });
    }
  }

  /** A profile that was edited or deleted meanwhile may name another host, so it gets nothing. */
  private async saveSecrets(secrets: ProfileSecrets, route: string[]): Promise<void> {
    const { stores } = this.context;
    const isUnchanged = stores.profiles.find(this.profile.id)?.updatedAt === this.profile.updatedAt;
    if (isUnchanged) await saveProfileWithSecrets(stores, this.profile, secrets, route);
  }
}

/** A stored secret that is wrong is an error to show. One that was left empty is asked for. */
function isSecretMissing(profile: NetworkProfile, secrets: ProfileSecrets, error: unknown): boolean {
  if (hasErrorCode(error, 'passphraseRequired')) return true;
  const isKeyOnly = profile.kind === 'ssh' && !usesPassword(profile.authMethod);
  const isEmpty = (isKeyOnly ? secrets.privateKey : secrets.password) === undefined;
  return isEmpty && hasErrorCode(error, 'authenticationFailed', 'authenticationUnsupported');
}
