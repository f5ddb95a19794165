import { z } from 'zod';

const DATABASE_ENGINES = ['postgresql', 'mysql', 'mariadb', 'sqlite', 'mongodb', 'redis'] as const;
export const PROFILE_TYPES = [...DATABASE_ENGINES, 'ssh'] as const;
export const ENVIRONMENTS = ['production', 'staging', 'development'] as const;
export const TLS_MODES = ['require', 'prefer', 'disable'] as const;
export const SSH_AUTH_METHODS = ['password', 'privateKey', 'keyAndPassword', 'keyboardInteractive'] as const;

export const portSchema = z.int().min(1).max(65535);
export const hostSchema = z.string().regex(/^[^\s/@]+$/);
const addressSchema = z.object({ host: hostSchema, port: portSchema });

/** Holds certificates only. The key of a client certificate is a secret and lives in the keychain. */
const certificateFileSchema = z.object({
  fileName: z.string(),
  pem: z.string().refine((pem) => !pem.includes('PRIVATE KEY'), 'pem must not contain a private key'),
});

const sharedFields = {
  id: z.string().min(1),
  name: z.string().min(1),
  environment: z.enum(ENVIRONMENTS).nullable(),
  isReadOnly: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
};

const networkFields = {
  ...sharedFields,
  ...addressSchema.shape,
  username: z.string(),
  /** The keychain key. Null when nothing is stored, in which case opening the profile asks for credentials. */
  secretRef: z.string().nullable(),
  /** The SSH profile that the connection goes through: a database's tunnel, or an SSH profile's jump host. */
  tunnelProfileId: z.string().nullable(),
};

const serverFields = {
  ...networkFields,
  kind: z.literal('database'),
  /** Empty selects the server's default. For Redis it is the database index. */
  database: z.string(),
  tlsMode: z.enum(TLS_MODES),
  caCertificate: certificateFileSchema.nullable(),
  clientCertificate: certificateFileSchema.nullable(),
};

export const singleHostProfileSchema = z.object({
  ...serverFields,
  engine: z.enum(['postgresql', 'mysql', 'mariadb', 'redis']),
});

export const mongodbProfileSchema = z.object({
  ...serverFields,
  engine: z.literal('mongodb'),
  /** Empty tries `admin`, then `database`. */
  authDatabase: z.string(),
  /** Empty when the profile names no replica set. */
  replicaSet: z.string(),
  additionalHosts: z.array(addressSchema),
  /** True when `host` is a `mongodb+srv://` name, whose DNS records list the hosts and ports. */
  isSrv: z.boolean(),
});

export const sqliteProfileSchema = z.object({
  ...sharedFields,
  kind: z.literal('database'),
  engine: z.literal('sqlite'),
  /** Relative to the documents directory. Null for an imported profile until its file is picked. */
  sqlitePath: z.string().min(1).nullable(),
  isSample: z.boolean(),
});

export const sshProfileSchema = z.object({
  ...networkFields,
  kind: z.literal('ssh'),
  engine: z.null(),
  authMethod: z.enum(SSH_AUTH_METHODS),
  /** The tmux session that a shell attaches to, or null for a plain shell. */
  tmuxSessionName: z
    .string()
    .regex(/^[\w-]+$/)
    .nullable(),
});

export const profileSchema = z.discriminatedUnion('engine', [
  singleHostProfileSchema,
  mongodbProfileSchema,
  sqliteProfileSchema,
  sshProfileSchema,
]);

export type DatabaseEngine = (typeof DATABASE_ENGINES)[number];
export type Environment = (typeof ENVIRONMENTS)[number];
export type TlsMode = (typeof TLS_MODES)[number];
export type SshAuthMethod = (typeof SSH_AUTH_METHODS)[number];
export type Address = z.infer<typeof addressSchema>;
export type CertificateFile = z.infer<typeof certificateFileSchema>;

export type MongodbProfile = z.infer<typeof mongodbProfileSchema>;
export type SqliteProfile = z.infer<typeof sqliteProfileSchema>;
export type SshProfile = z.infer<typeof sshProfileSchema>;
export type ServerProfile = z.infer<typeof singleHostProfileSchema> | MongodbProfile;
export type DatabaseProfile = ServerProfile | SqliteProfile;
export type NetworkProfile = ServerProfile | SshProfile;
export type Profile = DatabaseProfile | SshProfile;

/** What a profile connects to. */
export type ProfileType = (typeof PROFILE_TYPES)[number];

export function usesPrivateKey(authMethod: SshAuthMethod): boolean {
  return authMethod === 'privateKey' || authMethod === 'keyAndPassword';
}

export function getProfileType(profile: Profile): ProfileType {
  return profile.engine ?? 'ssh';
}
