const CENTIMETERS_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

/** Rounds to whole inches before splitting off the feet, so 182 cm is 6′0″ and never 5′12″. */
export function formatImperialHeight(heightCm: number): string {
  const totalInches = Math.round(heightCm / CENTIMETERS_PER_INCH);
  return `${Math.floor(totalInches / INCHES_PER_FOOT)}′${totalInches % INCHES_PER_FOOT}″`;
}
