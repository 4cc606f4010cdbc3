/** Stored data is missing, unreadable or malformed. The message never contains stored text. */
export class StorageReadError extends Error {
  override name = 'StorageReadError';
}

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

export class DatabaseStatusError extends Error {
  override name = 'DatabaseStatusError';
}
