import { createRunSource } from '../../../../test/setup/editor/createRunSource';
import { QueryRunner } from './QueryRunner';

test('the output of a tab that was closed during its run is not kept', async () => {
  const runner = new QueryRunner<string>();
  const source = createRunSource('SELECT 1');
  const pendingRun = runner.startRun(source, async () => async () => ({ output: 'rows' }));

  runner.discardRun(source.documentId);
  await pendingRun;

  expect(runner.state.getState().completedRuns).toEqual({});
});
