import { getSharedServers } from '../../servers/getSharedServers';
import type { TestSessionOptions } from './openTestSession';

export function getCaFile(): TestSessionOptions['caCertificate'] {
  return { fileName: 'ca.pem', pem: getSharedServers().certificate.caPem };
}

export function getTlsOptions({ tlsPort }: { tlsPort?: number }): TestSessionOptions {
  return { port: tlsPort, tlsMode: 'require', caCertificate: getCaFile() };
}

/** The three ways to reach a server that has the shared certificate, as a table for `describe.each`. */
export const ROUTES: [string, (server: { tlsPort?: number }) => TestSessionOptions][] = [
  ['directly', () => ({})],
  ['over TLS', getTlsOptions],
  ['through a tunnel', () => ({ tunnel: getSharedServers().openssh })],
];
