/** An error whose message is written for the user and is shown unchanged. */
export class UserError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Passed to `catch` where a comment explains why the failure is harmless. */
export function ignoreRejection(): void {}
