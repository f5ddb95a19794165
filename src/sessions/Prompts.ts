import type { AuthenticationChallenge, CertificateDetails, PublicKeyDetails } from '../../modules/database-driver/src';
import type { ProfileSecrets } from '../storage/createProfileSecretStore';
import type { KnownHost, PinnedCertificate } from '../storage/createTrustStores';
import type { NetworkProfile } from '../storage/Profile';

export interface HostKeyRequest {
  profile: NetworkProfile;
  hostKey: PublicKeyDetails;
  /** The record that accepting replaces. Null on the first connection. */
  knownHost: KnownHost | null;
}

export interface CertificateRequest {
  certificate: CertificateDetails;
  /** The record that accepting replaces. Null when none is pinned. */
  pinnedCertificate: PinnedCertificate | null;
}

export interface CredentialsRequest {
  profile: NetworkProfile;
  /** What is already known, such as a stored key that lacks its passphrase. */
  secrets: ProfileSecrets;
  /** Why the previous answer was refused, or null. */
  error: unknown;
}

export interface CredentialsAnswer {
  secrets: ProfileSecrets;
  shouldSave: boolean;
}

export interface ChallengeRequest {
  profile: NetworkProfile;
  challenge: AuthenticationChallenge;
}

/** Resolves null when the user cancels. `signal` aborts when the answer is no longer needed. */
export type Prompt<Request, Answer> = (request: Request, signal: AbortSignal) => Promise<Answer | null>;

/** The questions that connecting can raise. The app shows sheets; tests pass functions. */
export interface Prompts {
  confirmHostKey: Prompt<HostKeyRequest, true>;
  confirmCertificate: Prompt<CertificateRequest, true>;
  requestCredentials: Prompt<CredentialsRequest, CredentialsAnswer>;
  answerChallenge: Prompt<ChallengeRequest, string[]>;
}
