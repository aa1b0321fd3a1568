export interface TextResponse {
  statusCode: number;
  text: string;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface FileStorage {
  /**
   * Downloads url to a temporary file, reads it and deletes it. Resolves for every HTTP status,
   * with empty text unless the status is 200. May never settle after an abort.
   */
  downloadText: (url: string, options: DownloadOptions) => Promise<TextResponse>;
  getFreeBytes: () => Promise<number>;
  /** Copies the image at sourceUri into the app's permanent photo directory. */
  importPhoto: (sourceUri: string, fileName: string) => Promise<void>;
  getPhotoUri: (fileName: string) => string;
  listPhotoFileNames: () => Promise<string[]>;
  deletePhoto: (fileName: string) => Promise<void>;
}

/** Matches the disk-full errors of SQLite, Android and iOS, which share no error code. */
export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i.test(error.message)
  );
}
