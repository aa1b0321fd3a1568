import { createTestDatabase } from './createTestDatabase';

/** Returns a copy of the database file in which the table's root page is overwritten. */
export async function corruptTable(bytes: Uint8Array, table: string): Promise<Uint8Array> {
  const { sqlDatabase } = await createTestDatabase(bytes);
  const [{ page_size: pageSize }] = await sqlDatabase.selectRows('PRAGMA page_size');
  const [{ rootpage: pageNumber }] = await sqlDatabase.selectRows(
    'SELECT rootpage FROM sqlite_master WHERE name = ?',
    [table],
  );
  return new Uint8Array(bytes).fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize);
}
