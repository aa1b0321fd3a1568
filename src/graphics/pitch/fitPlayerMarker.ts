import { fitBackupLabel, type BackupContent, type FittedBackupLabel } from './fitBackupLabel';
import { fitNameLabel, type FittedNameLabel } from './fitNameLabel';

interface PlayerMarkerOptions {
  name: string;
  backup: BackupContent | null;
  maxShirtSize: number;
  maxWidth: number;
  fontSize: number;
}

interface FittedPlayerMarker {
  nameLabel: FittedNameLabel;
  backupLabel: FittedBackupLabel | null;
  shirtSize: number;
  /** The height of the shirt above nameLabel. */
  visibleShirtHeight: number;
}

/** The part of the shirt below its number, which a label that needs an extra line may cover. */
const HEM_RATIO = 0.2;

/** Fits the labels, and shrinks the shirt by the height of an extra line if one label wraps. */
export function fitPlayerMarker({
  name,
  backup,
  maxShirtSize,
  maxWidth,
  fontSize,
}: PlayerMarkerOptions): FittedPlayerMarker {
  const nameLabel = fitNameLabel({ name, maxWidth, fontSize });
  const backupLabel =
    backup &&
    fitBackupLabel({ ...backup, maxWidth, fontSize, canWrap: nameLabel.lines.length === 1 });
  const visibleShirtHeight =
    maxShirtSize - nameLabel.excessHeight - (backupLabel?.excessHeight ?? 0);
  const shirtSize = Math.min(maxShirtSize, visibleShirtHeight / (1 - HEM_RATIO));
  return { nameLabel, backupLabel, shirtSize, visibleShirtHeight };
}
