import * as v from 'valibot';
import { nonEmptyTextSchema, positiveIntegerSchema, timestampSchema } from './scalarSchemas';

const DATABASE_ENGINES = ['postgresql', 'mysql', 'mariadb', 'sqlite', 'mongodb', 'redis'] as const;
export const PROFILE_TYPES = [...DATABASE_ENGINES, 'ssh'] as const;
export const ENVIRONMENTS = ['production', 'staging', 'development'] as const;
export const TLS_MODES = ['require', 'prefer', 'disable'] as const;
export const SSH_AUTH_METHODS = ['password', 'privateKey', 'keyAndPassword', 'keyboardInteractive'] as const;

export const portSchema = v.pipe(positiveIntegerSchema, v.maxValue(65535));
export const hostSchema = v.pipe(v.string(), v.regex(/^[^\s/@]+$/));
const addressSchema = v.object({ host: hostSchema, port: portSchema });

/** Holds certificates only. The key of a client certificate is a secret and lives in the keychain. */
export const certificateFileSchema = v.object({
  fileName: v.string(),
  pem: v.pipe(
    v.string(),
    v.check((pem) => !pem.includes('PRIVATE KEY'), 'pem must not contain a private key'),
  ),
});

const sharedFields = {
  id: nonEmptyTextSchema,
  name: nonEmptyTextSchema,
  environment: v.nullable(v.picklist(ENVIRONMENTS)),
  isReadOnly: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

const networkFields = {
  ...sharedFields,
  ...addressSchema.entries,
  username: v.string(),
  /** The keychain key. Null when nothing is stored, in which case opening the profile asks for credentials. */
  secretRef: v.nullable(v.string()),
  /** The SSH profile that the connection goes through: a database's tunnel, or an SSH profile's jump host. */
  tunnelProfileId: v.nullable(v.string()),
};

const serverFields = {
  ...networkFields,
  kind: v.literal('database'),
  /** Empty selects the server's default. For Redis it is the database index. */
  database: v.string(),
  tlsMode: v.picklist(TLS_MODES),
  caCertificate: v.nullable(certificateFileSchema),
  clientCertificate: v.nullable(certificateFileSchema),
};

export const singleHostProfileSchema = v.object({
  ...serverFields,
  engine: v.picklist(['postgresql', 'mysql', 'mariadb', 'redis']),
});

export const mongodbProfileSchema = v.object({
  ...serverFields,
  engine: v.literal('mongodb'),
  /** Empty tries `admin`, then `database`. */
  authDatabase: v.string(),
  /** Empty when the profile names no replica set. */
  replicaSet: v.string(),
  additionalHosts: v.array(addressSchema),
  /** True when `host` is a `mongodb+srv://` name, whose DNS records list the hosts and ports. */
  isSrv: v.boolean(),
});

export const sqliteProfileSchema = v.object({
  ...sharedFields,
  kind: v.literal('database'),
  engine: v.literal('sqlite'),
  /** Relative to the documents directory. Null for an imported profile until its file is picked. */
  sqlitePath: v.nullable(nonEmptyTextSchema),
  isSample: v.boolean(),
});

export const sshProfileSchema = v.object({
  ...networkFields,
  kind: v.literal('ssh'),
  engine: v.null(),
  authMethod: v.picklist(SSH_AUTH_METHODS),
  /** The tmux session that a shell attaches to, or null for a plain shell. */
  tmuxSessionName: v.nullable(v.pipe(v.string(), v.regex(/^[\w-]+$/))),
});

export const profileSchema = v.variant('engine', [
  singleHostProfileSchema,
  mongodbProfileSchema,
  sqliteProfileSchema,
  sshProfileSchema,
]);

export type DatabaseEngine = (typeof DATABASE_ENGINES)[number];
export type Environment = (typeof ENVIRONMENTS)[number];
export type TlsMode = (typeof TLS_MODES)[number];
type SshAuthMethod = (typeof SSH_AUTH_METHODS)[number];
export type Address = v.InferOutput<typeof addressSchema>;
export type CertificateFile = v.InferOutput<typeof certificateFileSchema>;

export type MongodbProfile = v.InferOutput<typeof mongodbProfileSchema>;
export type SqliteProfile = v.InferOutput<typeof sqliteProfileSchema>;
export type SshProfile = v.InferOutput<typeof sshProfileSchema>;
export type ServerProfile = v.InferOutput<typeof singleHostProfileSchema> | MongodbProfile;
export type DatabaseProfile = ServerProfile | SqliteProfile;
export type NetworkProfile = ServerProfile | SshProfile;
export type Profile = DatabaseProfile | SshProfile;

/** What a profile connects to. */
export type ProfileType = (typeof PROFILE_TYPES)[number];

export function usesPassword(authMethod: SshAuthMethod): boolean {
  return authMethod !== 'privateKey';
}

export function usesPrivateKey(authMethod: SshAuthMethod): boolean {
  return authMethod === 'privateKey' || authMethod === 'keyAndPassword';
}

export function getProfileType(profile: Profile): ProfileType {
  return profile.engine ?? 'ssh';
}
