import type { DownloadOptions, TextResponse } from '../../src/services/fileStorage';

/** FileStorage.downloadText for the browser and for Node. */
export async function downloadTextWithFetch(
  url: string,
  { signal, onProgress }: DownloadOptions,
): Promise<TextResponse> {
  const response = await fetch(url, { signal });
  if (response.status !== 200 || !response.body) {
    await response.body?.cancel();
    return { statusCode: response.status, text: '' };
  }

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let receivedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    text += decoder.decode(chunk.value, { stream: true });
    receivedBytes += chunk.value.byteLength;
    onProgress(receivedBytes);
  }
  return { statusCode: response.status, text: text + decoder.decode() };
}
