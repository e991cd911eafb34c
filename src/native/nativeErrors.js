import { CodedError } from '../domain/errors';

/** Converts a library's error. A CodedError keeps its own, more specific code. */
export function toCodedError(error, code) {
  return error instanceof CodedError
    ? error
    : new CodedError(code, error.message);
}

/** Runs `operation` and converts its failure to a CodedError with `code`. */
export async function runWithErrorCode(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw toCodedError(error, code);
  }
}

/** Runs an operation whose failure is expected or harmless, and resolves null if it fails. */
export async function runIgnoringErrors(operation) {
  try {
    return await operation();
  } catch {
    return null;
  }
}
