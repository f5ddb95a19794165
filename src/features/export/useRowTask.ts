import { useCallback, useEffect, useRef, useState } from 'react';
import { throttleProgress } from './throttleProgress';

interface RowTaskControls {
  signal: AbortSignal;
  onProgress: (rowCount: number) => void;
}

interface RowTask {
  /** The rows processed so far, or null when no task is running. */
  rowCount: number | null;
  /** Ignores the call while a task is running, so a double tap starts one. */
  runTask: (task: (controls: RowTaskControls) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

/** Runs one export or import at a time, with its progress, and cancels it when the component unmounts. */
export function useRowTask(): RowTask {
  const [rowCount, setRowCount] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask: RowTask['runTask'] = async (task) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setRowCount(0);
    try {
      await task({ signal: controllerRef.current.signal, onProgress: throttleProgress(setRowCount) });
    } finally {
      controllerRef.current = null;
      setRowCount(null);
    }
  };

  return { rowCount, runTask, cancelTask };
}
