import { openCleanupScope } from './registerCleanup';

/** Runs the body of a command-line script and its cleanups, then exits. A failure is printed and sets the status. */
export function runScript(main: () => Promise<void>): void {
  const closeScope = openCleanupScope();
  main()
    .finally(closeScope)
    .then(() => process.stdout.write('', () => process.exit(0)))
    .catch((error: unknown) => {
      console.error(error);
      process.exit(1);
    });
}

/** The listeners stay, because npm forwards a second signal that would otherwise end the process during cleanup. */
export function waitForInterrupt(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
