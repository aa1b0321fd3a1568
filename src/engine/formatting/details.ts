/** Null, undefined, false and empty text are omitted. The number 0 is kept. */
type Detail = string | number | false | null | undefined;

function isPresent(detail: Detail): boolean {
  return detail === 0 || Boolean(detail);
}

/** Returns a line such as "Arsenal · 24 · 178 cm", or empty text when there is no detail. */
export function joinDetails(details: readonly Detail[]): string {
  return details.filter(isPresent).join(' · ');
}

/** Joins with commas, at which a screen reader pauses. */
export function joinSpokenDetails(details: readonly Detail[]): string {
  return details.filter(isPresent).join(', ');
}
