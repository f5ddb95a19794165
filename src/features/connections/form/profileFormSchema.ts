import * as v from 'valibot';
import {
  certificateFileSchema,
  ENVIRONMENTS,
  hostSchema,
  portSchema,
  PROFILE_TYPES,
  SSH_AUTH_METHODS,
  sshProfileSchema,
  TLS_MODES,
  usesPrivateKey,
} from '../../../storage/Profile';
import { trimmedTextSchema } from '../../../storage/scalarSchemas';
import { createFieldCheck, type FieldErrors } from '../../createFieldCheck';
import { DEFAULT_PORTS } from '../profiles/defaultPorts';
import { parseAddressList } from './parseAddressList';

/** Holds the fields of every profile type, so that changing the type keeps what was typed. */
const fieldsSchema = v.object({
  type: v.picklist(PROFILE_TYPES),
  name: trimmedTextSchema,
  environment: v.nullable(v.picklist(ENVIRONMENTS)),
  isReadOnly: v.boolean(),
  host: v.pipe(
    trimmedTextSchema,
    v.transform((host) => host.replace(/^\[(.*)\]$/, '$1')),
  ),
  port: trimmedTextSchema,
  database: trimmedTextSchema,
  username: trimmedTextSchema,
  password: v.string(),
  /** The keychain's password and the `getServerKey` of the saved profile. It is never placed in an input. */
  savedPassword: v.nullable(v.object({ text: v.string(), serverKey: v.string() })),
  privateKey: v.string(),
  passphrase: v.string(),
  tlsMode: v.picklist(TLS_MODES),
  caCertificate: v.nullable(certificateFileSchema),
  clientCertificate: v.nullable(certificateFileSchema),
  tunnelProfileId: v.nullable(v.string()),
  authDatabase: trimmedTextSchema,
  replicaSet: trimmedTextSchema,
  additionalHosts: trimmedTextSchema,
  isSrv: v.boolean(),
  authMethod: v.picklist(SSH_AUTH_METHODS),
  isTmuxEnabled: v.boolean(),
  tmuxSessionName: trimmedTextSchema,
  sqlitePath: v.nullable(v.string()),
});

export type ProfileFormValues = v.InferOutput<typeof fieldsSchema>;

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

type ProfileErrors = FieldErrors<ProfileFormValues, FieldErrorCode>;

export function isUsernameRequired(type: ProfileFormValues['type']): boolean {
  return type !== 'redis' && type !== 'mongodb';
}

function checkAddress({ host, port }: ProfileFormValues): ProfileErrors {
  const hasPortSuffix = /^[^:]*:[^:]*$|\]/.test(host);
  const isHostValid = v.safeParse(hostSchema, host).success && !hasPortSuffix;
  const isPortValid = port === '' || (/^\d+$/.test(port) && v.safeParse(portSchema, Number(port)).success);
  return { host: host === '' ? 'hostRequired' : !isHostValid && 'hostInvalid', port: !isPortValid && 'portInvalid' };
}

function checkSshFields(values: ProfileFormValues): ProfileErrors {
  const isTmuxNameValid = v.safeParse(sshProfileSchema.entries.tmuxSessionName, values.tmuxSessionName).success;
  return {
    privateKey: usesPrivateKey(values.authMethod) && values.privateKey === '' && 'privateKeyRequired',
    tmuxSessionName: values.isTmuxEnabled && !isTmuxNameValid && 'tmuxNameInvalid',
  };
}

function checkServerFields(values: ProfileFormValues): ProfileErrors {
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

function checkFields(values: ProfileFormValues): ProfileErrors {
  if (values.type === 'sqlite') return { sqlitePath: values.sqlitePath === null && 'fileRequired' };
  return {
    ...checkAddress(values),
    username: values.username === '' && isUsernameRequired(values.type) && 'usernameRequired',
    ...(values.type === 'ssh' ? checkSshFields(values) : checkServerFields(values)),
  };
}

export const profileFormSchema = v.pipe(fieldsSchema, createFieldCheck(checkFields));
