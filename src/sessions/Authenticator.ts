import { hasErrorCode } from '../errors/hasErrorCode';
import type { ProfileSecrets } from '../storage/createProfileSecretStore';
import type { NetworkProfile } from '../storage/Profile';
import { saveProfileWithSecrets } from '../storage/saveProfileWithSecrets';
import type { OpenConnection } from './ManagedConnection';
import { requireAnswer } from './requestTrust';
import type { SessionContext } from './SessionContext';

type ConnectWithSecrets = (secrets: ProfileSecrets) => Promise<OpenConnection>;

/** Supplies a profile's secrets from the keychain or a prompt, and keeps accepted ones for later connections. */
export class Authenticator {
  private acceptedSecrets: ProfileSecrets | null = null;
  private readonly context: SessionContext;
  private readonly profile: NetworkProfile;

  constructor(context: SessionContext, profile: NetworkProfile) {
    this.context = context;
    this.profile = profile;
  }

  async logIn(connect: ConnectWithSecrets, signal: AbortSignal): Promise<OpenConnection> {
    const secrets = this.acceptedSecrets ?? (await this.readStoredSecrets());
    if (secrets === null) return this.logInWithPrompt(connect, { secrets: {}, error: null }, signal);
    try {
      const connection = await connect(secrets);
      this.acceptedSecrets = secrets;
      return connection;
    } catch (error) {
      if (!isSecretMissing(secrets, error)) throw error;
      return this.logInWithPrompt(connect, { secrets, error: null }, signal);
    }
  }

  private async readStoredSecrets(): Promise<ProfileSecrets | null> {
    const { profile } = this;
    const secrets = await this.context.stores.profileSecrets.read(profile.secretRef);
    const doesServerPrompt = profile.kind === 'ssh' && profile.authMethod === 'keyboardInteractive';
    return secrets ?? (doesServerPrompt ? {} : null);
  }

  private async logInWithPrompt(
    connect: ConnectWithSecrets,
    request: { secrets: ProfileSecrets; error: unknown },
    signal: AbortSignal,
  ): Promise<OpenConnection> {
    const answer = await this.context.prompts.requestCredentials({ ...request, profile: this.profile }, signal);
    const { secrets, shouldSave } = requireAnswer(answer);
    let connection: OpenConnection | undefined;
    try {
      connection = await connect(secrets);
      this.acceptedSecrets = secrets;
      if (shouldSave) await this.saveSecrets(secrets);
      return connection;
    } catch (error) {
      await connection?.close();
      if (!hasErrorCode(error, 'authenticationFailed', 'passphraseRequired', 'passphraseIncorrect')) throw error;
      return this.logInWithPrompt(connect, { secrets, error }, signal);
    }
  }

  /** A profile that was edited or deleted meanwhile may name another host, so it gets nothing. */
  private async saveSecrets(secrets: ProfileSecrets): Promise<void> {
    const { stores } = this.context;
    const isUnchanged = stores.profiles.find(this.profile.id)?.updatedAt === this.profile.updatedAt;
    if (isUnchanged) await saveProfileWithSecrets(stores, this.profile, secrets);
  }
}

/** A stored secret that is wrong is an error to show. One that was left empty is asked for. */
function isSecretMissing(secrets: ProfileSecrets, error: unknown): boolean {
  if (hasErrorCode(error, 'passphraseRequired')) return true;
  const isEmpty = secrets.password === undefined && secrets.privateKey === undefined;
  return isEmpty && hasErrorCode(error, 'authenticationFailed', 'authenticationUnsupported');
}
