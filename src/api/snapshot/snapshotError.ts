export type SnapshotFailure =
  | 'offline'
  | 'timeout'
  | 'serverError'
  | 'invalidResponse'
  | 'newerSchema'
  | 'tooLarge'
  | 'storageFull';

/** `reason` selects the text that the user sees; `message` is for developers. */
export class SnapshotError extends Error {
  readonly reason: SnapshotFailure;

  constructor(reason: SnapshotFailure, message: string) {
    super(message);
    this.name = 'SnapshotError';
    this.reason = reason;
  }
}
