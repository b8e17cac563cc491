const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Runs a task one at a time: on request, `intervalMs` after a success, and with backoff after a failure. */
export class RetryLoop {
  private currentRun: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = false;

  /** `task` fails by returning false or by throwing. */
  constructor(
    private readonly task: () => Promise<boolean>,
    private readonly intervalMs: number,
  ) {}

  /** Resolves when a run that started after this call has ended. Never rejects. */
  requestRun(): Promise<void> {
    this.queuedRun ??= this.currentRun.then(() => {
      this.queuedRun = null;
      this.currentRun = this.runTask();
      return this.currentRun;
    });
    return this.queuedRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runTask(): Promise<void> {
    if (this.isStopped) return;
    clearTimeout(this.timer);
    const hasSucceeded = await this.task().catch(() => false);
    const backoffMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** this.failureCount);
    this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    if (!this.isStopped)
      this.timer = setTimeout(() => void this.requestRun(), hasSucceeded ? this.intervalMs : backoffMs);
  }
}
