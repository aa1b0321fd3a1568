import { splitWords, truncateCodePoints } from '../formatting/text';

export const SHORT_NAME_MAX_LENGTH = 24;

/** Words that belong to the family name that follows them. */
const NAME_PARTICLES = new Set(
  'abd abdel abdul abu al ben bin da das de del della den der di do dos du el ibn la le lo mac mc san st st. ten ter van von'.split(
    ' ',
  ),
);
const NAME_SUFFIXES = new Set('jr jr. junior júnior sr sr. ii iii'.split(' '));

/** Returns the family name with its particles and suffix: "van Dijk", "Vinícius Júnior". */
export function getDefaultShortName(name: string): string {
  const words = splitWords(name);
  const lowerCaseWords = words.map((word) => word.toLowerCase());
  let startIndex = words.length - 1;
  if (startIndex > 0 && NAME_SUFFIXES.has(lowerCaseWords[startIndex] ?? '')) {
    startIndex -= 1;
  }
  // The first word is a given name even when it is spelled like a particle, as in Ben White.
  while (startIndex > 1 && NAME_PARTICLES.has(lowerCaseWords[startIndex - 1] ?? '')) {
    startIndex -= 1;
  }
  return truncateCodePoints(words.slice(startIndex).join(' '), SHORT_NAME_MAX_LENGTH).trimEnd();
}
