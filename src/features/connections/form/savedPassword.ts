import { DEFAULT_PORTS } from '../profiles/defaultPorts';
import type { ProfileFormValues } from './profileFormSchema';

/** Returns equal keys for values that send a password to the same hosts. */
export function getServerKey(values: ProfileFormValues): string {
  const { type, host, port, tunnelProfileId, additionalHosts, isSrv } = values;
  if (type === 'sqlite') return '';
  const address = [host.trim().toLowerCase(), Number(port.trim() || DEFAULT_PORTS[type])];
  return JSON.stringify([address, tunnelProfileId, additionalHosts.trim(), isSrv]);
}

/** Returns the keychain's password while the form names the server that it was saved for, otherwise null. */
export function findSavedPassword(values: ProfileFormValues): string | null {
  return values.savedPassword?.serverKey === getServerKey(values) ? values.savedPassword.text : null;
}
