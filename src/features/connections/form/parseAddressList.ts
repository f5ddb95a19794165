import * as v from 'valibot';
import { type Address, hostSchema, portSchema } from '../../../storage/Profile';

const ADDRESS_PATTERN = /^(?:\[([^\]]+)\]|([^:[\]]+))(?::(\d*))?$/;

function parseAddress(text: string, defaultPort: number): Address | null {
  const [, bracketedHost, plainHost, portText] = ADDRESS_PATTERN.exec(text) ?? [];
  const host = v.safeParse(hostSchema, bracketedHost ?? plainHost);
  const port = v.safeParse(portSchema, portText ? Number(portText) : defaultPort);
  return host.success && port.success ? { host: host.output, port: port.output } : null;
}

/** Parses `host[:port]` entries that commas or spaces separate. Returns null when any entry is invalid. */
export function parseAddressList(text: string, defaultPort: number): Address[] | null {
  const addresses = text
    .split(/[\s,]+/)
    .filter((entry) => entry !== '')
    .map((entry) => parseAddress(entry, defaultPort));
  return addresses.every((address) => address !== null) ? addresses : null;
}
