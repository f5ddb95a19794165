import { runScript, waitForInterrupt } from '../setup/runScript';
import { SERVER_ENGINES } from './engines';
import { formatLoginUrl } from './formatLoginUrl';
import { getSharedServers } from './getSharedServers';
import { startSharedServers } from './startSharedServers';

runScript(async () => {
  await startSharedServers();
  const servers = getSharedServers();
  for (const engine of SERVER_ENGINES) console.log(formatLoginUrl(servers[engine]));
  console.log(formatLoginUrl(servers.openssh));
  console.log(`\nRedis serves TLS on port ${servers.redis.tlsPort}.`);
  console.log(`SSH also accepts the key ${servers.openssh.userKey.privateKeyPath}.`);
  console.log(`To reuse these servers in tests: export TEST_SERVERS_MANIFEST=${process.env.TEST_SERVERS_MANIFEST}`);
  console.log('Ctrl-C stops them and deletes their data.');
  await waitForInterrupt();
});
