import type { FileLocation } from './FileStore';

export interface DownloadProgress {
  receivedByteCount: number;
  /** Null until the server has reported it. */
  totalByteCount: number | null;
}

export interface DownloadListener {
  onProgress(progress: DownloadProgress): void;
  /** Never rejects. The system may suspend the app once the promise resolves. */
  onDone(): Promise<void>;
  onError(message: string): void;
}

export interface Download {
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** The listener is not called afterwards. */
  cancel(): Promise<void>;
}

export interface RestoredDownload {
  download: Download;
  isPaused: boolean;
  progress: DownloadProgress;
}

/** Runs one download at a time, which outlives the app's process. An unfinished one may leave a partial file. */
export interface Downloader {
  /** The most durable directory that device backups leave out. */
  directory: FileLocation['directory'];
  /** True when a finished download is copied to its destination, which briefly needs twice its size. */
  copiesFile: boolean;
  startDownload(url: string, destination: FileLocation, listener: DownloadListener): Download;
  /** Attaches `listener` to the unfinished download of an earlier launch, if there is one. */
  restoreDownload(listener: DownloadListener): Promise<RestoredDownload | null>;
}
