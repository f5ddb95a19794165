import { openCleanupScope } from './registerCleanup';

/** Runs the body of a command-line script and then its cleanups. A failure is printed and sets the exit status. */
export function runScript(main: () => Promise<void>): void {
  const closeScope = openCleanupScope();
  main()
    .finally(closeScope)
    .catch((error: unknown) => {
      console.error(error);
      process.exit(1);
    });
}
