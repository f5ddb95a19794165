import { screen } from '@testing-library/react-native';
import { createAnswerResponder, createResponder, startAiServer } from '../../../test/servers/startAiServer';
import { openAiTab, renderAiTab, sendQuestion } from '../../../test/setup/ai/aiScreens';
import { runEditorText } from '../../../test/setup/editor/editorScreen';
import { pressButtons } from '../../../test/setup/sessions/connectionScreens';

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

test('a failure keeps the draft, and Retry sends it again', async () => {
  const { server, user } = await askOwnServer(createResponder(429));
  await screen.findByText('Rate limited, try later');
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('What is a join?');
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

test('a statement from an answer reaches the driver only when it is run in the editor', async () => {
  const { services, user } = await askOwnServer(
    createAnswerResponder('```sql\nDELETE FROM reviews WHERE id = 424242\n```'),
  );
  const getDriverTraffic = () => JSON.stringify(services.driverTransport.sentRequests);
  await screen.findByText('May write');
  await pressButtons(user, 'Insert into editor');
  await screen.findByDisplayValue('DELETE FROM reviews WHERE id = 424242');
  expect(getDriverTraffic()).not.toContain('DELETE FROM reviews');

  await pressButtons(user, 'Run');
  await screen.findByRole('button', { name: 'Run', disabled: false });

  expect(getDriverTraffic()).toContain('DELETE FROM reviews');
});

test('Ask AI on a failed query fills in a draft and sends nothing', async () => {
  const { services, user } = await renderAiTab();
  await user.press(screen.getByRole('tab', { name: 'SQL' }));
  await screen.findByLabelText('SQL editor');
  await runEditorText(user, 'SELECT nam FROM customers');

  await pressButtons(user, 'Ask AI');

  expect(await screen.findByLabelText('Question')).toHaveDisplayValue(/Why does this fail.*SELECT nam FROM customers/s);
  expect(services.aiClients.requestedUrls).toEqual([]);
});
