import type { Fetch } from '../../src/services/ai/createChatCompletionsClient';
import type { AiClient, ChatMessage } from '../../src/services/AiClient';

export const FAKE_AI_ENDPOINT = 'https://api.example.com/v1';

/** The models other than `canned` show the panel's waiting and error states. */
const FAKE_MODELS = ['canned', 'never-answers', 'status-401', 'status-429', 'status-503'];

const FAKE_READ_SQL = `SELECT c.name, sum(o.total) AS spent
FROM orders o
JOIN customers c ON c.id = o.customer_id
WHERE o.status = 'paid'
GROUP BY c.id
ORDER BY spent DESC LIMIT 5;`;

const FAKE_WRITE_SQL = 'DELETE FROM reviews\nWHERE rating = 1;';

const FENCE = '```';

const READ_ANSWER = `This adds up paid orders for each customer and keeps the top five.

${FENCE}sql
${FAKE_READ_SQL}
${FENCE}

Refunded and pending orders are left out.`;

const WRITE_ANSWER = `### Before you run it

1. Begin a **transaction**.
2. Check how many rows of \`reviews\` change.

${FENCE}sql
${FAKE_WRITE_SQL}
${FENCE}

| Rating | Result |
| --- | --- |
| 1 | Deleted |
| 2 to 5 | Kept |

> A committed delete *cannot* be undone.`;

const MONGODB_ANSWER = `This finds five paid orders.

${FENCE}json
{ "find": "orders", "filter": { "status": "paid" }, "limit": 5 }
${FENCE}`;

const REDIS_ANSWER = `This lists keys without blocking the server.

${FENCE}redis
SCAN 0 MATCH "customer:*" COUNT 100
${FENCE}`;

function getCannedAnswer(messages: ChatMessage[]): string {
  const instructions = messages[0]?.content ?? '';
  if (instructions.includes('MongoDB')) return MONGODB_ANSWER;
  if (instructions.includes('Redis')) return REDIS_ANSWER;
  return /delete/i.test(messages.at(-1)?.content ?? '') ? WRITE_ANSWER : READ_ANSWER;
}

function createJsonResponse(status: number, body: object): Awaited<ReturnType<Fetch>> {
  return { status, text: async () => JSON.stringify(body) };
}

export const fakeAiClient: AiClient = { complete: async (messages) => getCannedAnswer(messages) };

/** Answers as a chat-completions service at `FAKE_AI_ENDPOINT` would, without the network. */
export const fetchFakeAi: Fetch = async (url, { body = '', signal }) => {
  if (url.endsWith('/models')) return createJsonResponse(200, { data: FAKE_MODELS.map((id) => ({ id })) });

  const { model, messages }: { model: string; messages: ChatMessage[] } = JSON.parse(body);
  if (model === 'never-answers') {
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
  }
  const [, status] = /^status-(\d+)$/.exec(model) ?? [];
  if (status) return createJsonResponse(Number(status), { error: { message: 'The model is overloaded.' } });
  return createJsonResponse(200, { choices: [{ message: { content: getCannedAnswer(messages) } }] });
};
