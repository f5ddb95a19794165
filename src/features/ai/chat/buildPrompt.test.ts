import type { SchemaObject } from '../schema/SchemaObject';
import { buildPrompt, type PromptInput } from './buildPrompt';

function createTable(name: string, fieldNames = ['id'], relatedNames: string[] = []): SchemaObject {
  return { name, relatedNames, fields: fieldNames.map((fieldName) => ({ name: fieldName, definition: 'int' })) };
}

function createNames(prefix: string, length: number): string[] {
  return Array.from({ length }, (_, index) => `${prefix}_${index}`);
}

const UNRELATED_TABLES = createNames('archive', 2000).map((name) => createTable(name));

function buildTestPrompt(input: Partial<PromptInput>) {
  return buildPrompt({
    family: { dialectName: 'SQLite', commandInstruction: 'Write SQL.', fenceLanguages: ['sql'] },
    schemaObjects: null,
    history: [],
    question: 'Hello',
    contextTokenCount: 4096,
    ...input,
  });
}

function listSchemaLines(input: Partial<PromptInput>): string[] {
  return buildTestPrompt(input).systemText.split('\n').slice(3);
}

test('a large schema is cut so that 1,024 of 4,096 tokens remain for the answer', () => {
  const { messages } = buildTestPrompt({ schemaObjects: UNRELATED_TABLES });

  const characterCount = messages.map(({ content }) => content).join('').length;
  expect(characterCount).toBeGreaterThan(8000);
  expect(characterCount).toBeLessThanOrEqual(9216);
});

test('a named table comes first, then one that joins to it, then one with a named column', () => {
  const schemaObjects = [
    ...UNRELATED_TABLES,
    createTable('parcels', ['weight']),
    createTable('products', ['id'], ['categories']),
    createTable('categories'),
  ];

  expect(listSchemaLines({ schemaObjects, question: 'Weight by category?' }).slice(0, 3)).toEqual([
    'categories(id int)',
    'products(id int)',
    'parcels(weight int)',
  ]);
});

test.each([
  ['Newest order item?', 'OrderItems'],
  ['Longest address?', 'addresses'],
  ['Unpaid invoices?', 'invoice'],
  ['哪个客户最大', '客户'],
  ['usersの件数', 'users'],
])('"%s" finds the table %s', (question, name) => {
  expect(listSchemaLines({ schemaObjects: [...UNRELATED_TABLES, createTable(name)], question })[0]).toBe(
    `${name}(id int)`,
  );
});

test('a very wide table is shortened to leave room for the next', () => {
  const schemaObjects = [createTable('wide', createNames('column', 1600)), createTable('narrow')];

  expect(listSchemaLines({ schemaObjects })).toEqual([expect.stringMatching(/^wide\(.*, \.\.\.\)$/), 'narrow(id int)']);
});

test('the oldest exchange is dropped whole when the chat does not fit', () => {
  const { messages } = buildTestPrompt({
    history: [
      { role: 'user', content: 'a'.repeat(10_000) },
      { role: 'assistant', content: 'First answer' },
      { role: 'user', content: 'Second question' },
      { role: 'assistant', content: 'Second answer' },
    ],
  });

  expect(messages.slice(1).map(({ content }) => content)).toEqual(['Second question', 'Second answer', 'Hello']);
});

test('a question larger than the context is refused', () => {
  expect(() => buildTestPrompt({ question: 'a'.repeat(10_000) })).toThrow('question does not fit');
});
