import type { ProfileSecrets } from '../../../storage/createProfileSecretStore';
import { formatAddress } from '../../../storage/formatAddress';
import { getProfileType, type Profile, type ProfileType, usesPassword, usesPrivateKey } from '../../../storage/Profile';
import { DEFAULT_PORTS } from '../profiles/defaultPorts';
import { SAMPLE_PROFILE_ID } from '../sample/sampleDatabase';
import { getSqliteFileName } from '../sqlite/sqlitePaths';
import { parseAddressList } from './parseAddressList';
import type { ProfileFormValues } from './profileFormSchema';
import { findSavedPassword, getServerKey } from './savedPassword';

type ProfileMetadata = Pick<Profile, 'id' | 'createdAt' | 'updatedAt'>;

export function createFormValues(type: ProfileType): ProfileFormValues {
  return {
    type,
    name: '',
    environment: null,
    isReadOnly: false,
    host: '',
    port: '',
    database: '',
    username: '',
    password: '',
    savedPassword: null,
    privateKey: '',
    passphrase: '',
    tlsMode: 'require',
    caCertificate: null,
    clientCertificate: null,
    tunnelProfileId: null,
    authDatabase: '',
    replicaSet: '',
    additionalHosts: '',
    isSrv: false,
    authMethod: 'password',
    isTmuxEnabled: false,
    tmuxSessionName: 'workbench',
    sqlitePath: null,
  };
}

function convertProfileFields(profile: Profile): ProfileFormValues {
  const { name, environment, isReadOnly } = profile;
  const sharedValues = { ...createFormValues(getProfileType(profile)), name, environment, isReadOnly };
  if (profile.engine === 'sqlite') return { ...sharedValues, sqlitePath: profile.sqlitePath };

  const { host, port, username, tunnelProfileId } = profile;
  const networkValues = { ...sharedValues, host, port: String(port), username, tunnelProfileId };
  if (profile.kind === 'ssh') {
    const { authMethod, tmuxSessionName } = profile;
    return { ...networkValues, authMethod, ...(tmuxSessionName !== null && { isTmuxEnabled: true, tmuxSessionName }) };
  }

  const { database, tlsMode, caCertificate, clientCertificate } = profile;
  const serverValues = { ...networkValues, database, tlsMode, caCertificate, clientCertificate };
  if (profile.engine !== 'mongodb') return serverValues;

  const { authDatabase, replicaSet, isSrv } = profile;
  const additionalHosts = profile.additionalHosts.map(formatAddress).join(', ');
  return { ...serverValues, authDatabase, replicaSet, isSrv, additionalHosts };
}

export function convertToFormValues(profile: Profile, secrets: ProfileSecrets | null): ProfileFormValues {
  const values = convertProfileFields(profile);
  const { password, privateKey = '', passphrase = '' } = secrets ?? {};
  const savedPassword = password === undefined ? null : { text: password, serverKey: getServerKey(values) };
  return { ...values, savedPassword, privateKey, passphrase };
}

/** Returns the profile that validated `values` describe. It has no `secretRef` until it is saved. */
export function convertToProfile(values: ProfileFormValues, metadata: ProfileMetadata): Profile {
  const { type, environment, isReadOnly, host, username, tunnelProfileId, sqlitePath } = values;
  const sharedFields = { ...metadata, environment, isReadOnly };
  if (type === 'sqlite') {
    const name = values.name || getSqliteFileName(sqlitePath ?? '');
    const isSample = metadata.id === SAMPLE_PROFILE_ID;
    return { ...sharedFields, kind: 'database', engine: type, name, sqlitePath, isSample };
  }

  const name = values.name || host;
  const port = values.port === '' ? DEFAULT_PORTS[type] : Number(values.port);
  const networkFields = { ...sharedFields, name, host, port, username, tunnelProfileId, secretRef: null };
  if (type === 'ssh') {
    const tmuxSessionName = values.isTmuxEnabled ? values.tmuxSessionName : null;
    return { ...networkFields, kind: 'ssh', engine: null, authMethod: values.authMethod, tmuxSessionName };
  }

  const { database, tlsMode, caCertificate, clientCertificate, authDatabase, replicaSet, isSrv } = values;
  const serverFields = { ...networkFields, database, tlsMode, caCertificate, clientCertificate };
  if (type !== 'mongodb') return { ...serverFields, kind: 'database', engine: type };

  const additionalHosts = isSrv ? [] : (parseAddressList(values.additionalHosts, DEFAULT_PORTS.mongodb) ?? []);
  return { ...serverFields, kind: 'database', engine: type, authDatabase, replicaSet, isSrv, additionalHosts };
}

/** Returns only the secrets that the chosen type and authentication method use. */
export function convertToSecrets(values: ProfileFormValues): ProfileSecrets {
  const isSsh = values.type === 'ssh';
  const needsPassword = !isSsh || usesPassword(values.authMethod);
  const needsKey = isSsh ? usesPrivateKey(values.authMethod) : values.clientCertificate !== null;
  const password = values.password || findSavedPassword(values);
  return {
    ...(needsPassword && password !== null && { password }),
    ...(needsKey && values.privateKey !== '' && { privateKey: values.privateKey }),
    ...(needsKey && isSsh && values.passphrase !== '' && { passphrase: values.passphrase }),
  };
}
