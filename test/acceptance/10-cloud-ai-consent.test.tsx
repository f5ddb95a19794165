import { screen, within } from '@testing-library/react-native';
import { renderAiTab, sendQuestion, toggleSchema } from '../setup/ai/aiScreens';
import { pressButtons } from '../setup/pressButtons';

async function askFirstQuestionWithSchema() {
  const app = await renderAiTab();
  await toggleSchema(app.user);
  await sendQuestion(app.user, 'Which five customers spent the most?');
  return app;
}

test('the first question to a cloud provider lists what will be sent, before anything is', async () => {
  const { services } = await askFirstQuestionWithSchema();

  expect(await screen.findByRole('heading', { name: 'Send to api.example.com?' })).toBeOnTheScreen();
  expect(screen.getByText('Names, types and keys of 13 tables')).toBeOnTheScreen();
  expect(services.aiClients.requestedUrls).toEqual([]);
});

test('after consent, the SQL of the answer offers only "Insert into editor"', async () => {
  const { user } = await askFirstQuestionWithSchema();

  await pressButtons(user, 'Allow and send');

  const card = within(await screen.findByLabelText('Suggested command'));
  expect(card.getByText(/^SELECT c\.name/)).toBeOnTheScreen();
  expect(card.getByRole('button')).toHaveAccessibleName('Insert into editor');
});
