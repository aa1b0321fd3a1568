/** Heights and font sizes of a marker's labels, as multiples of the name's font size. */
export const LABEL_RATIOS = {
  nameHeight: 1.42,
  backupHeight: 1.06,
  backupFontSize: 0.86,
} as const;

interface MarkerSize {
  shirtSize: number;
  fontSize: number;
  hasBackupLine?: boolean;
}

export function getMarkerHeight({
  shirtSize,
  fontSize,
  hasBackupLine = false,
}: MarkerSize): number {
  const labelRatio = LABEL_RATIOS.nameHeight + (hasBackupLine ? LABEL_RATIOS.backupHeight : 0);
  return shirtSize + fontSize * labelRatio;
}
