import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';

const SESSION = { user_id: 1042, device: 'android', scopes: ['read', 'checkout'], is_trial: false };

/** A Redis server with a key of every type. */
export async function createCacheDatabase(): Promise<TestDatabase<'redis'>> {
  const database = await createTestDatabase('redis');
  const { runCommand } = database;
  await Promise.all([
    runCommand('HSET', 'user:1042', 'name', 'Amara Okafor', 'email', 'amara@example.com', 'plan', 'pro', 'visits', 128),
    runCommand('RPUSH', 'user:1042:cart', 'sku:8841', 'sku:1207', 'sku:8841'),
    runCommand('EXPIRE', 'user:1042:cart', 172_800),
    runCommand('SET', 'user:1042:session', JSON.stringify(SESSION), 'EX', 860),
    runCommand('ZADD', 'user:1042:viewed', 12, 'Desk lamp', 3.5, 'Notebook', 48, 'Espresso cups'),
    runCommand('HSET', 'user:1043', 'name', 'Jonas Weber'),
    runCommand('SADD', 'user:1043:roles', 'admin', 'billing', 'support'),
    runCommand('SET', 'user:1043:session', 'active', 'EX', 3140),
    runCommand('SET', Buffer.from('user:\xac\x00\xff', 'latin1'), Buffer.from('aced000574000568656c6c6f', 'hex')),
    runCommand('XADD', 'user:events', '1799400000000-0', 'action', 'sign in', 'user_id', 1042),
    runCommand('XADD', 'user:events', '1799400060000-0', 'action', 'checkout', 'total', '129.00'),
  ]);
  return database;
}
