const SETUP_TIMEOUT_MS = 300_000;

/** Adds a task to the setup, and returns the function through which a test gets its result or its error. */
type AddSetupTask = <Result>(task: () => Promise<Result>) => () => Promise<Result>;

/** Runs all the added tasks at once before the first test, so that they wait for their timeouts together. */
export function createConcurrentSetup(): AddSetupTask {
  const resultGetters: (() => Promise<unknown>)[] = [];
  beforeAll(() => Promise.allSettled(resultGetters.map((getResult) => getResult())), SETUP_TIMEOUT_MS);

  return <Result>(task: () => Promise<Result>) => {
    let result: Promise<Result> | undefined;
    const getResult = (): Promise<Result> => (result ??= task());
    resultGetters.push(getResult);
    return getResult;
  };
}
