import { encodeBase64 } from '../../src/encoding/bytes';
import type { Download, Downloader, DownloadListener, DownloadProgress } from '../../src/services/Downloader';
import type { FileLocation } from '../../src/services/FileStore';
import { createGgufHeader } from '../ai/createGgufHeader';
import type { CallStorage } from './connectStorage';

const STORAGE_KEY = 'simulatedDownload';
const STEP_COUNT = 16;
const STEP_INTERVAL_MS = 250;
const STEP_BYTE_COUNT = 40 * 1024 ** 2;

interface Simulation {
  url: string;
  destination: FileLocation;
  completedStepCount: number;
  isPaused: boolean;
}

function getProgress({ completedStepCount }: Simulation): DownloadProgress {
  return { receivedByteCount: completedStepCount * STEP_BYTE_COUNT, totalByteCount: STEP_COUNT * STEP_BYTE_COUNT };
}

/** Requests nothing. It reports progress, then writes a GGUF header for a `.gguf` URL and an empty file for others. */
export function createSimulatedDownloader(callStorage: CallStorage): Downloader {
  function runSimulation(simulation: Simulation, listener: DownloadListener): Download {
    function updateSimulation(changes: Partial<Simulation>): void {
      sessionStorage.setItem(STORAGE_KEY, JSON.stringify(Object.assign(simulation, changes)));
    }

    function endSimulation(): void {
      clearInterval(timer);
      sessionStorage.removeItem(STORAGE_KEY);
    }

    const timer = setInterval(async () => {
      if (simulation.isPaused) return;
      updateSimulation({ completedStepCount: simulation.completedStepCount + 1 });
      listener.onProgress(getProgress(simulation));
      if (simulation.completedStepCount < STEP_COUNT) return;

      endSimulation();
      const base64 = simulation.url.includes('.gguf') ? encodeBase64(createGgufHeader()) : '';
      await callStorage('writeBase64', simulation.destination, base64);
      await listener.onDone();
    }, STEP_INTERVAL_MS);

    return {
      pause: async () => updateSimulation({ isPaused: true }),
      resume: async () => updateSimulation({ isPaused: false }),
      cancel: async () => endSimulation(),
    };
  }

  return {
    directory: 'cache',
    copiesFile: false,
    startDownload: (url, destination, listener) =>
      runSimulation({ url, destination, completedStepCount: 0, isPaused: false }, listener),
    async restoreDownload(listener) {
      const simulation: Simulation | null = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null');
      if (!simulation) return null;
      const { isPaused } = simulation;
      return { download: runSimulation(simulation, listener), isPaused, progress: getProgress(simulation) };
    },
  };
}
