import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
} from '@kesha-antonov/react-native-background-downloader';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Download, Downloader, DownloadListener, DownloadProgress } from '../Downloader';
import { fileStore } from './fileStore';
import { prepareDestination } from './resolveFile';

type DownloadTask = ReturnType<typeof createDownloadTask>;

/** The library reports an unknown total as 0 or -1. */
function getProgress({ bytesDownloaded, bytesTotal }: DownloadTask): DownloadProgress {
  return { receivedByteCount: bytesDownloaded, totalByteCount: bytesTotal > 0 ? bytesTotal : null };
}

function attachListener(task: DownloadTask, initialListener: DownloadListener): Download {
  let listener: DownloadListener | null = initialListener;
  const reportProgress = (): void => listener?.onProgress(getProgress(task));
  task
    .begin(reportProgress)
    .progress(reportProgress)
    .done(async () => {
      await listener?.onDone();
      await completeHandler(task.id);
    })
    .error(async ({ error }) => {
      listener?.onError(error);
      await completeHandler(task.id);
    });

  return {
    pause: () => task.pause(),
    resume: () => task.resume(),
    cancel() {
      listener = null;
      return task.stop();
    },
  };
}

export const downloader: Downloader = {
  // No library here can exclude a file in Documents from iOS backups. On Android the app has backups turned off.
  directory: Platform.OS === 'ios' ? 'cache' : 'documents',
  // Before Android 14 the library uses DownloadManager, which can write only to external storage.
  copiesFile: Platform.OS === 'android' && Platform.Version < 34,

  startDownload(url, destination, listener) {
    prepareDestination(destination);
    // Events are routed by id, so a reused id would receive the late events of a cancelled download.
    const task = createDownloadTask({ id: randomUUID(), url, destination: fileStore.getAbsolutePath(destination) });
    const download = attachListener(task, listener);
    task.start();
    return download;
  },

  async restoreDownload(listener) {
    const task = (await getExistingDownloadTasks()).find(({ state }) => state !== 'DONE');
    if (!task) return null;
    return { download: attachListener(task, listener), isPaused: task.state === 'PAUSED', progress: getProgress(task) };
  },
};
