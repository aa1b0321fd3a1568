export interface TextResponse {
  statusCode: number;
  text: string;
}

export interface HttpClient {
  /** Resolves for every HTTP status. Rejects on a network failure or an abort. */
  getText: (url: string, signal: AbortSignal) => Promise<TextResponse>;
}

export const fetchHttpClient: HttpClient = {
  async getText(url, signal) {
    const response = await fetch(url, { signal });
    return { statusCode: response.status, text: await response.text() };
  },
};
