import { AppError } from '../../../errors/AppError';
import type { ProfileType } from '../../../storage/Profile';
import { DEFAULT_PORTS } from '../profiles/defaultPorts';
import { PROFILE_TYPE_NAMES } from '../profiles/profileLabels';
import { parseConnectionUrl } from './parseConnectionUrl';
import type { ProfileFormValues } from './profileFormSchema';
import { getServerKey } from './savedPassword';

/** Keeps what was typed, except the default port of the previous type. */
export function applyProfileType(values: ProfileFormValues, type: ProfileType): ProfileFormValues {
  const hasDefaultPort = values.type !== 'sqlite' && values.port === String(DEFAULT_PORTS[values.type]);
  return { ...values, type, port: hasDefaultPort ? '' : values.port };
}

export function applyConnectionUrl(
  values: ProfileFormValues,
  url: string,
  { canChangeType }: { canChangeType: boolean },
): ProfileFormValues {
  const urlValues = parseConnectionUrl(url);
  // MariaDB servers are usually addressed with the mysql scheme.
  const type = values.type === 'mariadb' && urlValues.type === 'mysql' ? 'mariadb' : urlValues.type;
  if (type !== values.type && !canChangeType) {
    const message = `URL type must be ${values.type}, received ${type}`;
    throw new AppError('connectionUrlTypeMismatch', message, { type: PROFILE_TYPE_NAMES[type] });
  }
  const newValues = { ...values, ...urlValues, type, name: values.name || (urlValues.name ?? '') };
  const isSameLogin = getServerKey(newValues) === getServerKey(values) && newValues.username === values.username;
  return { ...newValues, password: urlValues.password || (isSameLogin ? values.password : '') };
}
