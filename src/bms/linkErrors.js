import { CodedError, ErrorCode } from '../domain/errors';

/** `description` is a noun phrase that users see. */
export function createUnsupportedError(description) {
  return new CodedError(
    ErrorCode.UNSUPPORTED_DEVICE,
    `Unsupported device: ${description}`,
    { description },
  );
}

export function createUnwritableKeyError(key) {
  return new CodedError(
    ErrorCode.WRITE_NOT_ALLOWED,
    `${key} is not in the write allow-list of this board`,
  );
}

export function createUnwritableValueError(key, value) {
  return new CodedError(
    ErrorCode.WRITE_NOT_ALLOWED,
    `The register of ${key} cannot hold ${value} exactly`,
  );
}
