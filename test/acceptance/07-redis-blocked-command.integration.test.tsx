import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDatabase } from '../servers/createTestDatabase';
import { pressButtons } from '../setup/pressButtons';
import { renderWorkspace } from '../setup/renderWorkspace';

test('BLPOP shows "Command not supported" and makes no request', async () => {
  const { user, services } = await renderWorkspace(await createTestDatabase('redis'));
  await screen.findByText('No keys');
  await user.press(screen.getByRole('tab', { name: 'Command' }));
  fireEvent.changeText(await screen.findByLabelText('Command editor'), 'BLPOP q 0');
  const requestCount = services.driverTransport.sentRequests.length;

  await pressButtons(user, 'Run');

  expect(await screen.findByText('Command not supported')).toBeOnTheScreen();
  expect(services.driverTransport.sentRequests).toHaveLength(requestCount);
});
