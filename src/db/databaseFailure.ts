import { getErrorMessage } from '../utils/errors';

export type DatabaseFailure = 'corrupt' | 'newer-version' | 'unavailable';

/** The texts of SQLITE_CORRUPT and SQLITE_NOTADB. The driver reports no usable error code. */
const CORRUPTION_MESSAGE = /malformed|not a database/i;

export class NewerSchemaError extends Error {}

export function getDatabaseFailure(error: unknown): DatabaseFailure {
  if (error instanceof NewerSchemaError) {
    return 'newer-version';
  }
  return CORRUPTION_MESSAGE.test(getErrorMessage(error)) ? 'corrupt' : 'unavailable';
}
