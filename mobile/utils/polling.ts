const MAX_BACKOFF_FACTOR = 10;

/**
 * Calls `sendPoll` at once, and again `intervalMs` after each result. The delay doubles with each
 * consecutive error. Returns the function that stops it.
 */
export function startPolling(
  sendPoll: () => Promise<{ isError: boolean }>,
  intervalMs: number,
): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let errorCount = 0;

  async function runPoll(): Promise<void> {
    const { isError } = await sendPoll();
    if (isStopped) return;
    errorCount = isError ? errorCount + 1 : 0;
    timeout = setTimeout(runPoll, intervalMs * Math.min(2 ** errorCount, MAX_BACKOFF_FACTOR));
  }

  void runPoll();
  return () => {
    isStopped = true;
    clearTimeout(timeout);
  };
}
