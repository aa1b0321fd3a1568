export const FREE_SQUAD_LIMIT = 3;

export function canCreateSquad(isPro: boolean, squadCount: number): boolean {
  return isPro || squadCount < FREE_SQUAD_LIMIT;
}
