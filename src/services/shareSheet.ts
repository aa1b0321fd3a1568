/** Each method resolves whether anything was shared or not. On Android, shareText does so on opening. */
export interface ShareSheet {
  shareImage: (uri: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
