import { isolateText, RIGHT_TO_LEFT_MARK, type TextDirection } from './bidi';

/** Null, undefined, false and empty text are omitted. The number 0 is kept. */
type Detail = string | number | false | null | undefined;

function isPresent(detail: Detail): boolean {
  return detail === 0 || Boolean(detail);
}

/** Returns a line such as "Arsenal · 24 · 178 cm", or empty text when there is no detail. */
export function joinDetails(details: readonly Detail[]): string {
  return details.filter(isPresent).join(' · ');
}

/** Like joinDetails, but the details follow direction even when the first is in Latin script. */
export function joinDetailsInDirection(
  details: readonly Detail[],
  direction: TextDirection,
): string {
  const texts = details.filter(isPresent).map(String);
  return direction === 'rtl' && texts.length > 0
    ? RIGHT_TO_LEFT_MARK + joinDetails(texts.map(isolateText))
    : joinDetails(texts);
}

/** Joins with commas, at which a screen reader pauses. */
export function joinSpokenDetails(details: readonly Detail[]): string {
  return details.filter(isPresent).join(', ');
}
