import { AppError } from '../../../errors/AppError';
import { formatAddress } from '../../../storage/formatAddress';
import type { ProfileType, TlsMode } from '../../../storage/Profile';
import { DEFAULT_PORTS } from '../profiles/defaultPorts';
import { parseAddressList } from './parseAddressList';
import type { ProfileFormValues } from './profileFormSchema';

const MAX_URL_LENGTH = 8192;

const TYPES_BY_SCHEME = new Map<string, ProfileType>([
  ['postgres', 'postgresql'],
  ['postgresql', 'postgresql'],
  ['mysql', 'mysql'],
  ['mysql2', 'mysql'],
  ['mariadb', 'mariadb'],
  ['sqlite', 'sqlite'],
  ['sqlite3', 'sqlite'],
  ['file', 'sqlite'],
  ['mongodb', 'mongodb'],
  ['redis', 'redis'],
  ['rediss', 'redis'],
  ['ssh', 'ssh'],
]);

const TLS_PARAMETER_NAMES = ['sslmode', 'ssl-mode', 'ssl_mode', 'ssl', 'tls', 'usessl'];
const TLS_MODES_BY_VALUE = new Map<string, TlsMode>([
  ['disable', 'disable'],
  ['disabled', 'disable'],
  ['false', 'disable'],
  ['0', 'disable'],
  ['allow', 'prefer'],
  ['prefer', 'prefer'],
  ['preferred', 'prefer'],
]);

/** The query starts at `?name=`, so that a password may hold a `?` that nobody percent-encoded. */
const URL_PATTERN = /^(?:jdbc:)?([a-z\d]+)(?:\+(\w+))?:(\/\/)?(.*?)(?:\?([\w.-]+=.*)?)?$/i;

/** The message never quotes the text, which usually holds a password. */
function createUrlError(reason: string): AppError {
  return new AppError('invalidConnectionUrl', `connection URL ${reason}`);
}

/** Removes what surrounds a URL in a `.env` file or a shell script: `export DATABASE_URL="…"`. */
function extractUrl(text: string): string {
  const value = text.trim().replace(/^(?:export\s+)?\w+\s*=\s*/, '');
  return value.replace(/^(["'])(.*)\1$/, '$2');
}

/** Returns text with a `%` that starts no escape sequence unchanged, since its author did not encode it. */
function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function splitAtFirst(text: string, separator: string): [string, string] {
  const index = text.indexOf(separator);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

function parseParameters(query: string): Map<string, string> {
  const pairs = query.split('&').map((pair) => splitAtFirst(pair, '='));
  return new Map(pairs.map(([name, value]) => [name.toLowerCase(), decodeComponent(value)]));
}

function getTlsMode(scheme: string, parameters: Map<string, string>): TlsMode {
  const value = TLS_PARAMETER_NAMES.map((name) => parameters.get(name)).find((text) => text !== undefined);
  if (value === undefined) return scheme === 'redis' ? 'disable' : 'require';
  return TLS_MODES_BY_VALUE.get(value.toLowerCase()) ?? 'require';
}

/** Returns the form values that a connection URL states. `URL` cannot parse it: it rejects a list of hosts. */
export function parseConnectionUrl(text: string): Partial<ProfileFormValues> & { type: ProfileType } {
  const match = text.length <= MAX_URL_LENGTH ? URL_PATTERN.exec(extractUrl(text)) : null;
  const [, schemeText = '', schemeSuffix = '', slashes, body = '', query = ''] = match ?? [];
  const scheme = schemeText.toLowerCase();
  const type = TYPES_BY_SCHEME.get(scheme);
  if (type === 'sqlite') return { type, name: decodeComponent(body.slice(body.lastIndexOf('/') + 1)) };
  if (!type || !slashes) throw createUrlError('must start with a supported scheme and ://');

  const userInfoLength = body.lastIndexOf('@');
  const [username, password] = splitAtFirst(body.slice(0, Math.max(userInfoLength, 0)), ':');
  const [addressList, path] = splitAtFirst(body.slice(userInfoLength + 1), '/');
  const [address, ...additionalHosts] = parseAddressList(addressList, DEFAULT_PORTS[type]) ?? [];
  if (!address) throw createUrlError('must have a host, and a port between 1 and 65535');

  const parameters = parseParameters(query);
  return {
    type,
    host: address.host,
    port: String(address.port),
    username: parameters.get('user') ?? decodeComponent(username),
    password: parameters.get('password') ?? decodeComponent(password),
    database: parameters.get('dbname') ?? parameters.get('db') ?? decodeComponent(path),
    tlsMode: getTlsMode(scheme, parameters),
    authDatabase: parameters.get('authsource') ?? '',
    replicaSet: parameters.get('replicaset') ?? '',
    additionalHosts: additionalHosts.map(formatAddress).join(', '),
    isSrv: type === 'mongodb' && schemeSuffix.toLowerCase() === 'srv',
  };
}
