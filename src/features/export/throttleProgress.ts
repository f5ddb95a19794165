const PROGRESS_INTERVAL_MS = 100;

export function throttleProgress(onProgress: (rowCount: number) => void): (rowCount: number) => void {
  let lastReportTime = 0;
  return (rowCount) => {
    if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
    lastReportTime = Date.now();
    onProgress(rowCount);
  };
}
