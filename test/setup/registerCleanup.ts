type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Schedules `cleanup` for the end of the current test, or of the test file when called outside a test. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Returns a function that runs the cleanups registered after this call, newest first, even when one of them fails. */
export function openCleanupScope(): () => Promise<void> {
  const startIndex = cleanups.length;
  return async () => {
    const errors: unknown[] = [];
    for (const cleanup of cleanups.splice(startIndex).reverse()) {
      try {
        await cleanup();
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  };
}
