import { readFileSync } from 'node:fs';
import type { TestCertificate } from './certificates';
import type { ServerEngine } from './engines';
import type { DatabaseServerInfo, SshServerInfo } from './TestServer';

/**
 * The servers that a whole run shares. Each `database` holds the shop of `seedShop`, which tests only read.
 * A test that stops or reconfigures a server starts its own instead.
 */
type SharedServers = { [Engine in ServerEngine]: DatabaseServerInfo<Engine> } & {
  openssh: SshServerInfo;
  /** Signed `certificate`. The servers also accept client certificates that it signs. */
  authority: TestCertificate;
  /** What every database server presents, valid for localhost and 127.0.0.1. */
  certificate: TestCertificate;
};

export function getSharedServers(): SharedServers {
  const manifestPath = process.env.TEST_SERVERS_MANIFEST;
  if (!manifestPath) {
    throw new Error(
      'TEST_SERVERS_MANIFEST is not set; a Jest file that needs servers must be named *.integration.test.*',
    );
  }
  return JSON.parse(readFileSync(manifestPath, 'utf8'));
}
