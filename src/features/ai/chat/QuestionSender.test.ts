import { startAiServer } from '../../../../test/servers/startAiServer';
import { saveFakeProvider } from '../../../../dev/ai/saveFakeProvider';
import { createTestServices } from '../../../../test/setup/createTestServices';
import { removeAiRecords } from '../../../storage/createAiStores';
import { createStores } from '../../../storage/createStores';
import { type ConsentRequest, type Question, QuestionSender } from './QuestionSender';

const ON_DEVICE_PROVIDER = { type: 'ondevice', endpoint: null, modelPath: 'model.gguf' } as const;

const loadSchema = async () => [
  { name: 'salaries', fields: [{ name: 'amount', definition: 'int' }], relatedNames: [] },
];

async function setUpSender({ isGranted = true } = {}) {
  const server = await startAiServer();
  const services = createTestServices();
  const stores = createStores(services);
  const saveEndpoint = (endpoint: string) => saveFakeProvider(stores, { type: 'server', endpoint });
  const provider = await saveEndpoint(server.endpoint);
  const consentRequests: ConsentRequest[] = [];

  async function sendQuestion(changes?: Partial<Question>, profileId = 'orders'): Promise<void> {
    const sender = new QuestionSender({
      services,
      stores,
      profileId,
      family: { dialectName: 'SQLite', commandInstruction: 'Write SQL.', fenceLanguages: ['sql'] },
    });
    sender.state.subscribe((state) => {
      if (state.status !== 'awaitingConsent') return;
      consentRequests.push(state.request);
      state.request.onAnswer(isGranted);
    });
    await sender.sendQuestion({ text: 'Hello', provider, loadSchema: null, ...changes });
  }

  const getSentMessages = () => JSON.parse(server.requests.at(-1)?.body ?? '').messages;
  return { server, stores, consentRequests, saveEndpoint, sendQuestion, getSentMessages };
}

test('nothing is sent when consent is refused', async () => {
  const { server, consentRequests, sendQuestion } = await setUpSender({ isGranted: false });

  await sendQuestion({ loadSchema });

  expect(consentRequests).toHaveLength(1);
  expect(server.requests).toEqual([]);
});

test('the provider receives exactly the messages that consent was asked for', async () => {
  const { consentRequests, sendQuestion, getSentMessages } = await setUpSender();

  await sendQuestion({ loadSchema });

  expect(getSentMessages()).toEqual(consentRequests[0]?.prompt.messages);
  expect(getSentMessages()[0].content).toContain('salaries(amount int)');
});

test('the schema is no longer sent once it is turned off', async () => {
  const { sendQuestion, getSentMessages } = await setUpSender();
  await sendQuestion({ loadSchema });

  await sendQuestion();

  expect(JSON.stringify(getSentMessages())).not.toContain('salaries');
});

test('consent is asked once for questions without the schema', async () => {
  const { consentRequests, sendQuestion } = await setUpSender();
  await sendQuestion();

  await sendQuestion();

  expect(consentRequests).toHaveLength(1);
});

test('consent is asked again when the schema is first added', async () => {
  const { consentRequests, sendQuestion } = await setUpSender();
  await sendQuestion();

  await sendQuestion({ loadSchema });

  expect(consentRequests.map(({ prompt }) => prompt.schemaObjectCount)).toEqual([null, 1]);
});

test('consent to the schema outlasts a question without it', async () => {
  const { consentRequests, sendQuestion } = await setUpSender();
  await sendQuestion({ loadSchema });
  await sendQuestion();

  await sendQuestion({ loadSchema });

  expect(consentRequests).toHaveLength(1);
});

test('consent is asked again for another connection', async () => {
  const { consentRequests, sendQuestion } = await setUpSender();
  await sendQuestion();

  await sendQuestion({}, 'billing');

  expect(consentRequests).toHaveLength(2);
});

test('consent is asked again when the endpoint changes', async () => {
  const { server, consentRequests, saveEndpoint, sendQuestion } = await setUpSender();
  await sendQuestion();

  await sendQuestion({ provider: await saveEndpoint(`${server.endpoint}/other`) });

  expect(consentRequests).toHaveLength(2);
});

test('a follow-up carries the earlier messages of its own connection only', async () => {
  const { sendQuestion, getSentMessages } = await setUpSender();
  await sendQuestion({ text: 'About billing' }, 'billing');
  await sendQuestion({ text: 'About orders' });

  await sendQuestion({ text: 'And then?' });

  expect(getSentMessages().slice(1)).toEqual([
    { role: 'user', content: 'About orders' },
    { role: 'assistant', content: 'The answer' },
    { role: 'user', content: 'And then?' },
  ]);
});

test('a chat with the on-device model does not reach an endpoint', async () => {
  const { stores, sendQuestion, getSentMessages } = await setUpSender();
  await sendQuestion({ provider: ON_DEVICE_PROVIDER, text: 'Private', loadSchema });

  await sendQuestion();

  expect(stores.aiMessages.getState()).toHaveLength(4);
  expect(getSentMessages().slice(1)).toEqual([{ role: 'user', content: 'Hello' }]);
});

test('a thread keeps its latest 100 messages', async () => {
  const { stores, sendQuestion } = await setUpSender();

  for (let index = 0; index < 51; index++)
    await sendQuestion({ provider: ON_DEVICE_PROVIDER, text: `Question ${index}` });

  expect(stores.aiMessages.getState()).toHaveLength(100);
  expect(stores.aiMessages.getState()[0]?.text).toBe('Question 1');
});

test('removing the records of a profile deletes its thread and its consent', async () => {
  const { stores, sendQuestion } = await setUpSender();
  await sendQuestion();
  await sendQuestion({}, 'billing');

  removeAiRecords(stores, 'orders');

  const records = [...stores.aiMessages.getState(), ...stores.aiConsents.getState()];
  expect(records.map(({ profileId }) => profileId)).toEqual(['billing', 'billing', 'billing']);
});
