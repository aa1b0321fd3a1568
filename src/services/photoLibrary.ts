export interface PhotoLibrary {
  /** Asks for permission when needed. Rejects on any failure other than a denial. */
  saveImage: (uri: string) => Promise<'saved' | 'denied'>;
  /** Resolves to the temporary URI of a downscaled photo, or to null when the user cancels. */
  pickPhoto: () => Promise<string | null>;
  /** Deletes the temporary file at a uri from pickPhoto, if it still exists. */
  deletePickedPhoto: (uri: string) => Promise<void>;
}
