import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../errors/AppError';
import type { Download, DownloadListener, DownloadProgress } from '../../../services/Downloader';
import type { FileLocation } from '../../../services/FileStore';
import type { Services } from '../../../services/Services';
import type { AiModelSource } from '../../../storage/createAiStores';
import type { ValueStore } from '../../../storage/createValueStore';
import { isGgufFile } from './isGgufFile';

const MEGABYTE = 1024 ** 2;
/** A 6 GB phone reports less than 6 GiB, because the system reserves a part. The next size down is 4 GB. */
const MIN_MEMORY_BYTE_COUNT = 5 * 1024 * MEGABYTE;
/** The space that must remain free beside the model. */
const RESERVED_BYTE_COUNT = 200 * MEGABYTE;

export type ModelState =
  | { status: 'unknown' }
  | { status: 'absent'; error?: unknown }
  | ({ status: 'downloading'; isPaused: boolean } & DownloadProgress)
  | { status: 'ready'; byteCount: number };

type ModelServices = Pick<Services, 'device' | 'downloader' | 'files'>;

/** Owns the on-device model's file and its download. The file gets its final name only once it has been checked. */
export class ModelManager {
  readonly state = createStore<ModelState>(() => ({ status: 'unknown' }));
  readonly hasEnoughMemory: boolean;
  private readonly services: ModelServices;
  private readonly source: ValueStore<AiModelSource>;
  private readonly modelFile: FileLocation;
  private readonly partialFile: FileLocation;
  private download: Download | null = null;

  private readonly listener: DownloadListener = {
    onProgress: (progress) => void this.runStep(() => this.recordProgress(progress)),
    onDone: () => this.runStep(() => this.installModel()),
    onError: (detail) =>
      void this.discardDownload(new AppError('aiDownloadFailed', `download failed: ${detail}`, { detail })),
  };

  constructor(services: ModelServices, source: ValueStore<AiModelSource>) {
    const { directory } = services.downloader;
    this.services = services;
    this.source = source;
    this.hasEnoughMemory = (services.device.totalMemoryByteCount ?? 0) >= MIN_MEMORY_BYTE_COUNT;
    this.modelFile = { directory, path: 'models/model.gguf' };
    this.partialFile = { directory, path: 'models/model.partial' };
  }

  getModelPath(): string {
    return this.services.files.getAbsolutePath(this.modelFile);
  }

  /** Finds the model or the download that an earlier launch left. Without enough memory, `state` stays unknown. */
  async restoreState(): Promise<void> {
    if (!this.hasEnoughMemory) return;
    await this.runStep(async () => {
      const byteCount = await this.services.files.getSize(this.modelFile);
      if (byteCount === null) await this.restoreDownload();
      else this.setState({ status: 'ready', byteCount });
    });
  }

  startDownload(url: string): Promise<void> {
    return this.runStep(async () => {
      if (this.state.getState().status !== 'absent') return;
      this.source.update({ url, expectedByteCount: null });
      this.setState({ status: 'downloading', isPaused: false, receivedByteCount: 0, totalByteCount: null });
      this.download = this.services.downloader.startDownload(url, this.partialFile, this.listener);
    });
  }

  async setPaused(isPaused: boolean): Promise<void> {
    await (isPaused ? this.download?.pause() : this.download?.resume());
    const state = this.state.getState();
    if (state.status === 'downloading') this.setState({ ...state, isPaused });
  }

  /** Deletes the model, or cancels its download. */
  async deleteModel(): Promise<void> {
    await this.services.files.delete(this.modelFile);
    await this.discardDownload();
  }

  private async restoreDownload(): Promise<void> {
    const restored = await this.services.downloader.restoreDownload(this.listener);
    if (restored) {
      this.download = restored.download;
      this.setState({ status: 'downloading', isPaused: restored.isPaused, ...restored.progress });
      return;
    }

    // A download that ended while the app was not running leaves only its file.
    const byteCount = await this.services.files.getSize(this.partialFile);
    const { expectedByteCount } = this.source.getState();
    if (byteCount !== expectedByteCount) {
      throw new AppError('aiDownloadInterrupted', `file has ${byteCount} bytes, expected ${expectedByteCount}`);
    }
    if (byteCount === null) this.setState({ status: 'absent' });
    else await this.installModel();
  }

  private async recordProgress(progress: DownloadProgress): Promise<void> {
    const state = this.state.getState();
    if (state.status !== 'downloading') return;
    this.setState({ ...state, ...progress });

    const { receivedByteCount, totalByteCount } = progress;
    if (totalByteCount === null) {
      await this.assertFreeSpace(0);
    } else if (totalByteCount !== this.source.getState().expectedByteCount) {
      this.source.update({ expectedByteCount: totalByteCount });
      const copyByteCount = this.services.downloader.copiesFile ? totalByteCount : 0;
      await this.assertFreeSpace(totalByteCount - receivedByteCount + copyByteCount);
    }
  }

  private async assertFreeSpace(remainingByteCount: number): Promise<void> {
    const freeByteCount = await this.services.files.getFreeByteCount();
    const missingByteCount = remainingByteCount + RESERVED_BYTE_COUNT - freeByteCount;
    if (missingByteCount <= 0) return;
    throw new AppError('aiModelTooLarge', `download needs ${missingByteCount} more free bytes`, {
      megabyteCount: Math.ceil(missingByteCount / MEGABYTE),
    });
  }

  private async installModel(): Promise<void> {
    const { files } = this.services;
    this.download = null;
    if (!(await isGgufFile(files, this.partialFile))) throw new AppError('aiModelInvalid', 'file has no GGUF header');
    await files.move(this.partialFile, this.modelFile);
    this.source.update({ expectedByteCount: null });
    this.setState({ status: 'ready', byteCount: (await files.getSize(this.modelFile)) ?? 0 });
  }

  /** Never rejects. A failure to clean up is reported only when there is no `error` to report. */
  private async discardDownload(error?: unknown): Promise<void> {
    const { download } = this;
    this.download = null;
    try {
      await download?.cancel();
      await this.services.files.delete(this.partialFile);
      this.source.update({ expectedByteCount: null });
      this.setState({ status: 'absent', error });
    } catch (cleanupError) {
      this.setState({ status: 'absent', error: error ?? cleanupError });
    }
  }

  private runStep(step: () => Promise<void>): Promise<void> {
    return step().catch((error: unknown) => this.discardDownload(error));
  }

  private setState(state: ModelState): void {
    this.state.setState(state, true);
  }
}
