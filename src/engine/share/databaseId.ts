import type { Player } from '../../types/player';

interface SentIdentity {
  name: string;
  databaseId: string | null;
}

/** Part of the released format: a change would alter the ids in existing codes. */
function getSlug(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/ /g, '-')
    .replace(/[^a-z0-9-]/g, '');
}

/** A custom copy gives its original's id. Most ids are the name's slug, and are sent as ''. */
export function abbreviateDatabaseId({
  id,
  name,
  source,
  originalPlayerId,
}: Player): string | null {
  const databaseId = source === 'db' ? id : originalPlayerId;
  return databaseId === getSlug(name) ? '' : databaseId;
}

/** Returns null for a custom player. */
export function expandDatabaseId({ databaseId, name }: SentIdentity): string | null {
  return databaseId === '' ? getSlug(name) : databaseId;
}
