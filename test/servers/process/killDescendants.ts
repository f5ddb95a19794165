import { runProgram } from './runProgram';

/** Kills every process below `rootPid`, parents first, so that none of them sees its child exit. */
export async function killDescendants(rootPid: number): Promise<void> {
  const table = await runProgram('ps', ['-A', '-o', 'pid=', '-o', 'ppid=']);
  const processes = Array.from(table.matchAll(/(\d+) +(\d+)/g), ([, pid, parentPid]) => ({
    pid: Number(pid),
    parentPid: Number(parentPid),
  }));

  function listDescendants(pid: number): number[] {
    return processes
      .filter(({ parentPid }) => parentPid === pid)
      .flatMap((child) => [child.pid, ...listDescendants(child.pid)]);
  }

  for (const pid of listDescendants(rootPid)) {
    try {
      process.kill(pid, 'SIGKILL');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
    }
  }
}
