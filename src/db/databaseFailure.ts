import { getErrorMessage } from '../utils/errors';

export type DatabaseFailure = 'corrupt' | 'newer-version' | 'unavailable';

/** The texts of SQLITE_CORRUPT and SQLITE_NOTADB. The driver reports no usable error code. */
const CORRUPTION_MESSAGE = /malformed|not a database/i;

export class NewerSchemaError extends Error {}

/** The database opens, but it is the empty replacement of a corrupt one. */
export class UnfinishedRecoveryError extends Error {}

export function getDatabaseFailure(error: unknown): DatabaseFailure {
  if (error instanceof NewerSchemaError) {
    return 'newer-version';
  }
  const isCorrupt =
    error instanceof UnfinishedRecoveryError || CORRUPTION_MESSAGE.test(getErrorMessage(error));
  return isCorrupt ? 'corrupt' : 'unavailable';
}
