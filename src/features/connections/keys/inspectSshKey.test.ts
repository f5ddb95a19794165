import { createTestDriver } from '../../../../test/setup/createTestDriver';
import { inspectSshKey } from './inspectSshKey';

test('an SSH key of more than 64 KB is refused', async () => {
  const text = 'A'.repeat(64 * 1024 + 1);

  await expect(inspectSshKey(createTestDriver(), text)).rejects.toMatchObject({
    code: 'fileTooLarge',
    values: { kilobyteCount: 64 },
  });
});
