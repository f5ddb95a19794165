import { join } from 'node:path';
import type { Address } from '../../../src/storage/Profile';
import { createTemporaryDirectory } from '../../setup/createTemporaryDirectory';
import { registerCleanup } from '../../setup/registerCleanup';
import { LOOPBACK_HOST, type ServerControls } from '../TestServer';
import { findFreePort } from './findFreePort';
import { type ServerCommand, startServerProcess } from './startServerProcess';

export interface ServerContext {
  directory: string;
  port: number;
}

/** What differs between server programs. */
export interface ServerDefinition<Options> {
  /** Runs once, before the first start. */
  createData?(context: ServerContext): Promise<unknown>;
  /** Runs before each start, and writes the configuration files that the command names. */
  prepareCommand(context: ServerContext, options: Options): Promise<ServerCommand>;
  /** Runs after each start. */
  completeStart?(context: ServerContext, options: Options, isFirstStart: boolean): Promise<void>;
}

type RunningServer<Options> = Address & ServerContext & ServerControls<Options> & { logPath: string };

/** Starts a server on a free loopback port in a temporary directory. Both are released at cleanup. */
export async function startServer<Options>(
  definition: ServerDefinition<Options>,
  initialOptions: Options,
): Promise<RunningServer<Options>> {
  const context = { directory: createTemporaryDirectory(), port: await findFreePort() };
  const logPath = join(context.directory, 'server.log');
  let options = initialOptions;
  let stopProcess: (() => Promise<void>) | undefined;

  async function start(): Promise<void> {
    const isFirstStart = stopProcess === undefined;
    stopProcess = await startServerProcess(await definition.prepareCommand(context, options), logPath);
    await definition.completeStart?.(context, options, isFirstStart);
  }

  async function stop(): Promise<void> {
    await stopProcess?.();
  }

  async function restart(changedOptions: Partial<Options> = {}): Promise<void> {
    await stop();
    options = { ...options, ...changedOptions };
    await start();
  }

  registerCleanup(stop);
  await definition.createData?.(context);
  await start();
  return { ...context, host: LOOPBACK_HOST, logPath, stop, restart };
}
