import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Page } from '@playwright/test';

type StoredValues = Record<string, unknown>;

/** Runs in the page. Replaces the localStorage keys and the IndexedDB entry that the preview reads. */
async function writeBrowserStorage({
  databaseUrl,
  storedValues,
}: {
  databaseUrl: string;
  storedValues: StoredValues;
}) {
  localStorage.clear();
  for (const [key, value] of Object.entries(storedValues)) {
    localStorage.setItem(key, JSON.stringify(value));
  }
  const bytes = new Uint8Array(await (await fetch(databaseUrl)).arrayBuffer());
  const request = indexedDB.open('keyval-store');
  request.onupgradeneeded = () => request.result.createObjectStore('keyval');
  await new Promise((resolve) => (request.onsuccess = resolve));
  const transaction = request.result.transaction('keyval', 'readwrite');
  transaction.objectStore('keyval').put(bytes, 'database');
  await new Promise((resolve) => (transaction.oncomplete = resolve));
  request.result.close();
}

/** Sends databaseBytes over HTTP, since Playwright's protocol would encode them as text. */
async function seedStorage(page: Page, databaseBytes: Uint8Array, storedValues: StoredValues) {
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Cache-Control': 'no-store',
    Connection: 'close',
  };
  const server = createServer((_, response) => response.writeHead(200, headers).end(databaseBytes));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const databaseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  await page
    .evaluate(writeBrowserStorage, { databaseUrl, storedValues })
    .finally(() => server.close());
}

/** Starts the app on the given storage. It loads the preview only if page has not loaded it yet. */
export async function launchPreview(
  page: Page,
  databaseBytes: Uint8Array,
  storedValues: StoredValues,
) {
  if (await page.evaluate(() => window.appLifecycle !== undefined)) {
    await page.evaluate(() => window.appLifecycle?.stop());
    await seedStorage(page, databaseBytes, storedValues);
    await page.evaluate(() => window.appLifecycle?.start());
  } else {
    await page.goto('/blank.html');
    await seedStorage(page, databaseBytes, storedValues);
    await page.goto('/app.html');
  }
}
