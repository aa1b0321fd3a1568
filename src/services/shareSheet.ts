/** Each method resolves when the sheet has closed, whether anything was shared or not. */
export interface ShareSheet {
  shareImage: (uri: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
