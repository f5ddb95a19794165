import { readdirSync, readFileSync } from 'node:fs';
import { queryObjects } from 'node:v8';
import { DatabaseSession } from '../../../src/sessions/DatabaseSession';
import type { ServerProfile } from '../../../src/storage/Profile';
import { SERVER_ENGINES } from '../../servers/engines';
import { getSharedServers } from '../../servers/getSharedServers';
import { createTestServices, type TestServices } from '../../setup/createTestServices';
import { saveTestProfile } from '../../setup/saveTestProfile';
import { createTestSessions, type TestSessions } from '../../setup/sessions/createTestSessions';
import { waitUntil } from '../../setup/waitUntil';

const WARM_UP_CYCLE_COUNT = 10;
const CYCLE_COUNT_PER_ENGINE = 100;
/** One leaked 16 KB read buffer a cycle would add twice as much. */
const MAX_GROWTH_KIBIBYTES = 4096;

function sendQuery({ browse, profile: { engine } }: DatabaseSession): Promise<unknown> {
  if (engine === 'redis') return browse.runRedisCommands([['DBSIZE']]);
  if (engine === 'mongodb') return browse.runMongodbCommand({ database: 'shop', command: '{"find": "customers"}' });
  return browse.query([{ sql: 'SELECT * FROM customers' }]);
}

function readDriverUsage({ driverTransport: { pid } }: TestServices) {
  return {
    descriptorCount: readdirSync(`/proc/${pid}/fd`).length,
    threadCount: readdirSync(`/proc/${pid}/task`).length,
    kibibytes: Number(/RssAnon:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]),
  };
}

/** Redis goes through a tunnel, so that SSH connections and forwards are among the cycles. */
async function saveProfiles(services: TestServices): Promise<ServerProfile[]> {
  const servers = getSharedServers();
  const bastion = await saveTestProfile(services, servers.openssh);
  return Promise.all(
    SERVER_ENGINES.map((engine) =>
      saveTestProfile(services, servers[engine], { tunnelProfileId: engine === 'redis' ? bastion.id : null }),
    ),
  );
}

async function runCycles({ openSession }: TestSessions, profile: ServerProfile, cycleCount: number): Promise<void> {
  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex++) {
    const session = await openSession(profile);
    await sendQuery(session);
    await session.close();
  }
}

describe('500 cycles of connect, query and close', () => {
  let services: TestServices;
  let initialUsage: ReturnType<typeof readDriverUsage>;
  let warmKibibytes: number;

  beforeAll(async () => {
    services = createTestServices({ shouldRecordRequests: false });
    const profiles = await saveProfiles(services);
    const app = createTestSessions(services);
    // The first reply shows that the driver has started its threads.
    await app.sessions.driver.close(0);
    initialUsage = readDriverUsage(services);
    await Promise.all(profiles.map((profile) => runCycles(app, profile, WARM_UP_CYCLE_COUNT)));
    warmKibibytes = readDriverUsage(services).kibibytes;
    await Promise.all(profiles.map((profile) => runCycles(app, profile, CYCLE_COUNT_PER_ENGINE)));
  }, 300_000);

  test.each(['descriptorCount', 'threadCount'] as const)('return the driver’s %s to its start', async (name) => {
    await Promise.allSettled([waitUntil(() => readDriverUsage(services)[name] === initialUsage[name])]);

    expect(readDriverUsage(services)[name]).toBe(initialUsage[name]);
  });

  test('do not grow the driver’s memory', () => {
    expect(readDriverUsage(services).kibibytes - warmKibibytes).toBeLessThan(MAX_GROWTH_KIBIBYTES);
  });

  test('leave no session in the JavaScript heap', () => {
    expect(queryObjects(DatabaseSession)).toBe(0);
  });
});
