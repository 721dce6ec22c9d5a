const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export type StepResult = 'progressed' | 'paused' | 'idle';

/** Runs `runStep` one call at a time until it is idle. After a pause it retries with backoff. */
export class ReplayLoop {
  private isEnabled = false;
  private isRunning = false;
  private isRerunRequested = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly runStep: () => Promise<StepResult>,
    private readonly onRunEnd: () => void,
  ) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    clearTimeout(this.retryTimer);
  }

  async run(): Promise<void> {
    this.isRerunRequested = true;
    if (this.isRunning) return;
    this.isRunning = true;
    clearTimeout(this.retryTimer);
    let result: StepResult = 'idle';
    while (this.isEnabled && (this.isRerunRequested || result === 'progressed')) {
      this.isRerunRequested = false;
      result = await this.runStep();
      if (result !== 'paused') this.retryDelayMs = MIN_RETRY_DELAY_MS;
    }
    this.isRunning = false;
    if (!this.isEnabled) return;
    if (result === 'paused') {
      this.retryTimer = setTimeout(() => void this.run(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    this.onRunEnd();
  }
}
