export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Records a failure that the caller recovers from or has no screen to show. */
export function logError(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed: ${getErrorMessage(error)}`);
}

/** Resolves when `promise` settles, and logs its error instead of rejecting. */
export async function logRejection(
  operationName: string,
  promise: Promise<unknown>,
): Promise<void> {
  await promise.catch(error => logError(operationName, error));
}
