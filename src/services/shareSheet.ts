export interface ShareSheet {
  /** Resolves when the sheet has closed, whether the image was shared or not. */
  shareImage: (uri: string) => Promise<void>;
}
