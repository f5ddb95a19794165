import type { Request } from '../../../modules/database-driver/src';
import { registerCleanup } from '../registerCleanup';
import { type DriverProcess, startDriverProcess } from '../startDriverProcess';

export interface TestTransport extends DriverProcess {
  readonly sentRequests: Request[];
}

/** Starts a driver process that records its requests and stops at cleanup. */
export function createTestTransport(shouldRecord = true): TestTransport {
  const driverProcess = startDriverProcess();
  const sentRequests: Request[] = [];
  registerCleanup(driverProcess.stop);

  return {
    ...driverProcess,
    sentRequests,
    send(request) {
      if (shouldRecord) sentRequests.push(JSON.parse(request));
      driverProcess.send(request);
    },
  };
}
