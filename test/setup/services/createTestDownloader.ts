import type { Download, Downloader, DownloadListener, DownloadProgress } from '../../../src/services/Downloader';
import type { FileLocation } from '../../../src/services/FileStore';
import type { NodeFileStore } from '../createNodeFileStore';

interface TestDownloadTask {
  url: string;
  destination: FileLocation;
  status: 'running' | 'paused' | 'cancelled' | 'ended';
  progress: DownloadProgress;
}

export interface TestDownloader extends Downloader {
  /** Returns the latest download. */
  getTask(): TestDownloadTask;
  emitProgress(progress: DownloadProgress): void;
  finishDownload(content: Uint8Array): Promise<void>;
  failDownload(message: string): void;
  /** Drops later events, as the end of the app's process does. */
  detachListener(): void;
}

export function createTestDownloader(files: NodeFileStore): TestDownloader {
  let task: TestDownloadTask | null = null;
  let listener: DownloadListener | null = null;

  function getTask(): TestDownloadTask {
    if (!task) throw new Error('no download has been started');
    return task;
  }

  function setStatus(status: TestDownloadTask['status']): void {
    getTask().status = status;
    if (status === 'cancelled') listener = null;
  }

  const download: Download = {
    pause: async () => setStatus('paused'),
    resume: async () => setStatus('running'),
    cancel: async () => setStatus('cancelled'),
  };

  return {
    directory: 'cache',
    copiesFile: false,
    getTask,
    startDownload(url, destination, newListener) {
      task = { url, destination, status: 'running', progress: { receivedByteCount: 0, totalByteCount: null } };
      listener = newListener;
      return download;
    },
    async restoreDownload(newListener) {
      if (task?.status !== 'running' && task?.status !== 'paused') return null;
      listener = newListener;
      return { download, isPaused: task.status === 'paused', progress: task.progress };
    },
    emitProgress(progress) {
      getTask().progress = progress;
      listener?.onProgress(progress);
    },
    async finishDownload(content) {
      await files.writeBytes(getTask().destination, content);
      setStatus('ended');
      await listener?.onDone();
    },
    failDownload(message) {
      setStatus('ended');
      listener?.onError(message);
    },
    detachListener() {
      listener = null;
    },
  };
}
