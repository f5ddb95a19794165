import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../test/setup/createTestServices';
import { renderApp } from '../test/setup/renderApp';
import { getTemporaryLocation } from './services/temporaryFiles';

test('a launch deletes the partial file of an interrupted export', async () => {
  const services = createTestServices();
  await services.files.writeText(getTemporaryLocation('orders.csv'), 'id\n1');

  await renderApp(services);

  await waitFor(() => expect(services.files.listCacheFileNames()).toEqual([]));
});
