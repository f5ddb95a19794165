import { screen } from '@testing-library/react-native';
import type { ProviderInput } from '../../../src/features/ai/providers/providerRecords';
import { createStores } from '../../../src/storage/createStores';
import { createTestServices } from '../createTestServices';
import { fillInputs } from '../fillInputs';
import { pressButtons } from '../pressButtons';
import { renderApp, type RenderedApp, type User } from '../renderApp';
import { saveFakeProvider } from '../../../dev/ai/saveFakeProvider';

export async function renderAppWithProvider(changes?: Partial<ProviderInput>): Promise<RenderedApp> {
  const services = createTestServices();
  await saveFakeProvider(createStores(services), changes);
  return renderApp(services);
}

export async function openAiTab(user: User): Promise<void> {
  await pressButtons(user, 'Sample database');
  await user.press(await screen.findByRole('tab', { name: 'AI' }));
  await screen.findByRole('radio', { name: 'Cloud' });
}

export async function renderAiTab(changes?: Partial<ProviderInput>): Promise<RenderedApp> {
  const app = await renderAppWithProvider(changes);
  await openAiTab(app.user);
  return app;
}

export function toggleSchema(user: User): Promise<void> {
  return user.press(screen.getByRole('switch', { name: 'Include schema' }));
}

export async function sendQuestion(user: User, question: string): Promise<void> {
  fillInputs({ Question: question });
  await pressButtons(user, 'Send');
}
