export interface CrashReporter {
  /** Records a non-fatal error. Never throws, and drops the report when it cannot be sent. */
  recordError(error: unknown): void;
}
