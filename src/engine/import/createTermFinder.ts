import { normalizeSearchText } from '../search/normalizeSearchText';

function normalizeTerm(text: string): string {
  return normalizeSearchText(text.replace(/\d/g, ' '));
}

/** Each value of termsByKey lists terms separated by commas. They are indexed on first use. */
export function createTermFinder<Key extends string>(
  termsByKey: Readonly<Record<Key, string>>,
): (text: string) => Key | undefined {
  let keysByTerm: Map<string, Key> | undefined;
  return (text) => {
    keysByTerm ??= new Map(
      (Object.keys(termsByKey) as Key[]).flatMap((key) =>
        termsByKey[key].split(',').map((term) => [normalizeTerm(term), key] as const),
      ),
    );
    return keysByTerm.get(normalizeTerm(text));
  };
}
