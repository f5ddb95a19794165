import { createLlamaClientFactory, type LlamaContext } from './createLlamaClientFactory';

function setUpClient(completion: LlamaContext['completion'] = async () => ({ text: 'The answer' })) {
  const calls: string[] = [];
  const createClient = createLlamaClientFactory(async ({ model }) => {
    calls.push(`load ${model}`);
    return { completion, stopCompletion: () => calls.push('stop'), release: async () => void calls.push('release') };
  });
  return { calls, client: createClient('model.gguf') };
}

test('returns the raw text when llama.rn leaves out the parsed content', async () => {
  expect(await setUpClient().client.complete([])).toBe('The answer');
});

test('releases the model before it is loaded for the next answer', async () => {
  const { calls, client } = setUpClient();

  await Promise.all([client.complete([]), client.complete([])]);

  expect(calls).toEqual(['load model.gguf', 'release', 'load model.gguf', 'release']);
});

test('releases the model after a failure', async () => {
  const { calls, client } = setUpClient(() => Promise.reject(new Error('Context is full')));

  await expect(client.complete([])).rejects.toMatchObject({ code: 'aiModelFailed' });
  expect(calls).toEqual(['load model.gguf', 'release']);
});

test('an abort stops generation, and stops it again at the next token', async () => {
  const controller = new AbortController();
  const { calls, client } = setUpClient(async (_parameters, onToken) => {
    controller.abort();
    onToken();
    return { text: 'DELETE FROM orders' };
  });

  await expect(client.complete([], controller.signal)).rejects.toThrow('aborted');
  expect(calls).toEqual(['load model.gguf', 'stop', 'stop', 'release']);
});
