import { parseInteger } from '../formatting/digits';

export const KIT_NUMBER_MAX = 99;

type KitNumberError = 'invalid';

export function isKitNumber(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= KIT_NUMBER_MAX;
}

/** Returns null when the text is blank or not a kit number. */
export function parseKitNumber(text: string): number | null {
  const value = parseInteger(text);
  return value !== null && isKitNumber(value) ? value : null;
}

/** Blank text is valid and means no number. */
export function validateKitNumber(text: string): KitNumberError | null {
  return text.trim() === '' || parseKitNumber(text) !== null ? null : 'invalid';
}
