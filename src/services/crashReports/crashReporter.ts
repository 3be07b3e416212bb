export interface CrashReporter {
  /** Reports the error's type and stack frames. Its message may be personal and is dropped. */
  recordError(error: unknown): void;
}
