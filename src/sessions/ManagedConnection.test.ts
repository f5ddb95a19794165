import { DatabaseDriver } from '../../modules/database-driver/src';
import { ManagedConnection } from './ManagedConnection';

const OUTPUT_MESSAGE = JSON.stringify({ type: 'event', id: 2, event: { type: 'shellOutput', data: '' } });

/** Starts a check whose ping gets no answer. */
async function startCheck() {
  let receiveMessage: (text: string) => void;
  const driver = new DatabaseDriver({
    send: jest.fn(),
    subscribe(listener) {
      receiveMessage = listener;
      return jest.fn();
    },
  });
  const connection = new ManagedConnection(driver, async () => ({
    connectionId: 1,
    serverVersion: '1',
    encryption: 'none',
    latencyMs: 0,
    close: jest.fn(),
  }));
  await connection.open();
  void connection.check();
  return { connection, receiveOutput: () => receiveMessage(OUTPUT_MESSAGE) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an unanswered ping keeps the connection while data arrives', async () => {
  const { connection, receiveOutput } = await startCheck();

  setInterval(receiveOutput, 4000);
  jest.advanceTimersByTime(20_000);

  expect(connection.connectionId).toBe(1);
});

test('an unanswered ping drops the connection once data stops arriving', async () => {
  const { connection, receiveOutput } = await startCheck();

  receiveOutput();
  jest.advanceTimersByTime(10_000);

  expect(connection.connectionId).toBeNull();
});
