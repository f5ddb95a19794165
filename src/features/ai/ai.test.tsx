import { screen } from '@testing-library/react-native';
import { createGgufHeader } from '../../../dev/ai/createGgufHeader';
import { createAnswerResponder, createResponder, startAiServer } from '../../../test/servers/startAiServer';
import { openAiTab, renderAiTab, renderAppWithProvider, sendQuestion } from '../../../test/setup/ai/aiScreens';
import { createTestServices } from '../../../test/setup/createTestServices';
import { openSqlTab } from '../../../test/setup/editor/editorScreen';
import { fillInputs } from '../../../test/setup/fillInputs';
import { pressButtons } from '../../../test/setup/pressButtons';
import { renderApp } from '../../../test/setup/renderApp';

describe('chat', () => {
  async function askOwnServer(respond?: Parameters<typeof startAiServer>[0]) {
    const server = await startAiServer(respond);
    const app = await renderAiTab({ type: 'server', endpoint: server.endpoint });
    await sendQuestion(app.user, 'What is a join?');
    await pressButtons(app.user, 'Allow and send');
    return { ...app, server };
  }

  test('by default a request has the dialect and no schema', async () => {
    const { server } = await askOwnServer();
    await screen.findByText('The answer');

    expect(server.requests[0]?.body).toContain('SQLite');
    expect(server.requests[0]?.body).not.toMatch(/customers|orders/);
  });

  test('a failure keeps the draft', async () => {
    await askOwnServer(createResponder(429));

    await screen.findByText('Rate limited, try later');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('What is a join?');
  });

  test('Retry sends a failed question again', async () => {
    const { server, user } = await askOwnServer(createResponder(429));
    await screen.findByText('Rate limited, try later');
    server.respond = createAnswerResponder('The answer');

    await pressButtons(user, 'Retry');

    expect(await screen.findByText('The answer')).toBeOnTheScreen();
  });

  test('Stop returns the question to the input', async () => {
    const { user } = await askOwnServer(() => undefined);

    await pressButtons(user, 'Stop');

    expect(await screen.findByDisplayValue('What is a join?')).toBeOnTheScreen();
  });

  test('the thread survives a restart', async () => {
    const { user, restartApp } = await askOwnServer();
    await screen.findByText('The answer');

    await restartApp();
    await openAiTab(user);

    expect(screen.getByText('What is a join?')).toBeOnTheScreen();
    expect(screen.getByText('The answer')).toBeOnTheScreen();
  });

  async function insertDeleteIntoEditor() {
    const { services, user } = await askOwnServer(
      createAnswerResponder('```sql\nDELETE FROM reviews WHERE id = 424242\n```'),
    );
    await screen.findByText('May write');
    await pressButtons(user, 'Insert into editor');
    await screen.findByDisplayValue('DELETE FROM reviews WHERE id = 424242');
    return { user, getDriverTraffic: () => JSON.stringify(services.driverTransport.sentRequests) };
  }

  test('Insert into editor does not run the statement', async () => {
    const { getDriverTraffic } = await insertDeleteIntoEditor();

    expect(getDriverTraffic()).not.toContain('DELETE FROM reviews');
  });

  test('Run sends an inserted statement to the driver', async () => {
    const { user, getDriverTraffic } = await insertDeleteIntoEditor();

    await pressButtons(user, 'Run');
    await screen.findByRole('button', { name: 'Run', disabled: false });

    expect(getDriverTraffic()).toContain('DELETE FROM reviews');
  });

  test.each([
    ['a failed query', 'Run', 'SELECT nam FROM customers', /^Why does this fail.*SELECT nam.*no such column: nam/s],
    ['a plan', 'Explain', 'SELECT name FROM customers', /^Explain this query plan.*SELECT name.*\(customers\)/s],
  ])('Ask AI on %s fills in a draft and sends nothing', async (_subject, action, sql, expectedDraft) => {
    const { services, user } = await renderAppWithProvider();
    await openSqlTab(user, 'Sample database');
    fillInputs({ 'SQL editor': sql });

    await pressButtons(user, action, 'Ask AI');

    expect(await screen.findByLabelText('Question')).toHaveDisplayValue(expectedDraft);
    expect(services.aiClients.requestedUrls).toEqual([]);
  });
});

describe('providers', () => {
  async function saveCloudProvider(endpoint: string) {
    const app = await renderApp();
    await pressButtons(app.user, 'Settings', 'Cloud');
    await screen.findByLabelText('Endpoint');
    fillInputs({ Endpoint: endpoint, 'API key': 'sk-private', Model: 'canned' });
    await pressButtons(app.user, 'Save');
    return app;
  }

  test('a saved key is in the keychain and nowhere else', async () => {
    const { services } = await saveCloudProvider('https://api.example.com/v1');
    await screen.findByText('api.example.com');

    expect([...services.secretStore.secrets.values()].join()).toContain('sk-private');
    expect([...services.keyValueStore.values.values()].join()).not.toContain('sk-private');
  });

  test('a cloud endpoint without HTTPS is refused beside its field', async () => {
    await saveCloudProvider('http://api.example.com/v1');

    expect(await screen.findByText('A cloud endpoint must start with https://')).toBeOnTheScreen();
  });

  test('a changed endpoint does not receive the previous key', async () => {
    const server = await startAiServer();
    const { user } = await renderAppWithProvider({ type: 'server' });
    await pressButtons(user, 'Settings', 'Own server');
    await screen.findByDisplayValue('test-key');

    fillInputs({ Endpoint: server.endpoint });
    await pressButtons(user, 'Test');
    await screen.findByText(/The model answered/);

    expect(server.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });

  test.each([
    { gigabyteCount: 5.5, hasModel: true, isOffered: true },
    { gigabyteCount: 5.5, hasModel: false, isOffered: false },
    { gigabyteCount: 3.7, hasModel: true, isOffered: false },
  ])(
    'On-device with $gigabyteCount GiB and hasModel $hasModel is offered: $isOffered',
    async ({ gigabyteCount, hasModel, isOffered }) => {
      const services = createTestServices({ device: { totalMemoryByteCount: gigabyteCount * 1024 ** 3 } });
      if (hasModel)
        await services.files.writeBytes({ directory: 'cache', path: 'models/model.gguf' }, createGgufHeader());
      const { user } = await renderApp(services);

      await openAiTab(user);

      expect(screen.queryByRole('radio', { name: 'On-device' }) !== null).toBe(isOffered);
    },
  );
});
