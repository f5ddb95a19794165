import { z } from 'zod';
import {
  type CertificateFile,
  ENVIRONMENTS,
  hostSchema,
  portSchema,
  PROFILE_TYPES,
  SSH_AUTH_METHODS,
  sshProfileSchema,
  TLS_MODES,
  usesPrivateKey,
} from '../../../storage/Profile';
import { DEFAULT_PORTS } from '../profiles/defaultPorts';
import { parseAddressList } from './parseAddressList';

/** Holds the fields of every profile type, so that changing the type keeps what was typed. */
const fieldsSchema = z.object({
  type: z.enum(PROFILE_TYPES),
  name: z.string().trim(),
  environment: z.enum(ENVIRONMENTS).nullable(),
  isReadOnly: z.boolean(),
  host: z
    .string()
    .trim()
    .overwrite((host) => host.replace(/^\[(.*)\]$/, '$1')),
  port: z.string().trim(),
  database: z.string().trim(),
  username: z.string().trim(),
  password: z.string(),
  /** The keychain's password and the `getServerKey` of the saved profile. It is never placed in an input. */
  savedPassword: z.object({ text: z.string(), serverKey: z.string() }).nullable(),
  privateKey: z.string(),
  passphrase: z.string(),
  tlsMode: z.enum(TLS_MODES),
  caCertificate: z.custom<CertificateFile | null>(),
  clientCertificate: z.custom<CertificateFile | null>(),
  tunnelProfileId: z.string().nullable(),
  authDatabase: z.string().trim(),
  replicaSet: z.string().trim(),
  additionalHosts: z.string().trim(),
  isSrv: z.boolean(),
  authMethod: z.enum(SSH_AUTH_METHODS),
  isTmuxEnabled: z.boolean(),
  tmuxSessionName: z.string().trim(),
  sqlitePath: z.string().nullable(),
});

export type ProfileFormValues = z.infer<typeof fieldsSchema>;

/** The message of a field error, and its key under `fieldErrors` in the `connections` namespace. */
export type FieldErrorCode =
  | 'hostRequired'
  | 'hostInvalid'
  | 'portInvalid'
  | 'usernameRequired'
  | 'privateKeyRequired'
  | 'clientKeyRequired'
  | 'databaseIndexInvalid'
  | 'hostListInvalid'
  | 'tmuxNameInvalid'
  | 'fileRequired';

/** The error of each checked field, or false where the field is valid. */
type FieldErrors = Partial<Record<keyof ProfileFormValues, FieldErrorCode | false>>;

export function isUsernameRequired(type: ProfileFormValues['type']): boolean {
  return type !== 'redis' && type !== 'mongodb';
}

function checkAddress({ host, port }: ProfileFormValues): FieldErrors {
  const hasPortSuffix = /^[^:]*:[^:]*$|\]/.test(host);
  const isHostValid = hostSchema.safeParse(host).success && !hasPortSuffix;
  const isPortValid = port === '' || (/^\d+$/.test(port) && portSchema.safeParse(Number(port)).success);
  return { host: host === '' ? 'hostRequired' : !isHostValid && 'hostInvalid', port: !isPortValid && 'portInvalid' };
}

function checkSshFields(values: ProfileFormValues): FieldErrors {
  const isTmuxNameValid = sshProfileSchema.shape.tmuxSessionName.safeParse(values.tmuxSessionName).success;
  return {
    privateKey: usesPrivateKey(values.authMethod) && values.privateKey === '' && 'privateKeyRequired',
    tmuxSessionName: values.isTmuxEnabled && !isTmuxNameValid && 'tmuxNameInvalid',
  };
}

function checkServerFields(values: ProfileFormValues): FieldErrors {
  const isHostListValid = parseAddressList(values.additionalHosts, DEFAULT_PORTS.mongodb) !== null;
  return {
    database: values.type === 'redis' && !/^\d{0,9}$/.test(values.database) && 'databaseIndexInvalid',
    additionalHosts: values.type === 'mongodb' && !values.isSrv && !isHostListValid && 'hostListInvalid',
    privateKey:
      values.tlsMode !== 'disable' &&
      values.clientCertificate !== null &&
      values.privateKey === '' &&
      'clientKeyRequired',
  };
}

function checkFields(values: ProfileFormValues): FieldErrors {
  if (values.type === 'sqlite') return { sqlitePath: values.sqlitePath === null && 'fileRequired' };
  return {
    ...checkAddress(values),
    username: values.username === '' && isUsernameRequired(values.type) && 'usernameRequired',
    ...(values.type === 'ssh' ? checkSshFields(values) : checkServerFields(values)),
  };
}

export const profileFormSchema = fieldsSchema.superRefine((values, context) => {
  for (const [fieldName, errorCode] of Object.entries(checkFields(values))) {
    if (errorCode) context.addIssue({ code: 'custom', path: [fieldName], message: errorCode });
  }
});
