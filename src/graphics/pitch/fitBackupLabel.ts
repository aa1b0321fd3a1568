import { estimateTextWidth } from '../text/estimateTextWidth';
import { fitTextLines } from '../text/fitText';
import { MIN_FONT_SIZE } from '../text/minFontSize';
import { LABEL_RATIOS } from './markerMetrics';

export interface BackupContent {
  /** The first backup's name. */
  name: string;
  hasStatusIcon: boolean;
  /** All backups of the slot, the named one included. */
  backupCount: number;
}

interface BackupLabelOptions extends BackupContent {
  maxWidth: number;
  /** The font size of the marker's name label. */
  fontSize: number;
  canWrap: boolean;
}

export interface FittedBackupLabel {
  lines: string[];
  /** The count of the other backups, such as "+2", or an empty string. */
  suffix: string;
  nameFontSize: number;
  iconSize: number;
  gap: number;
  horizontalPadding: number;
  height: number;
  /** The height beyond what getMarkerHeight() reserves. */
  excessHeight: number;
}

/** In multiples of the font size. */
const PADDING = 0.2;
const GAP = 0.16;

export function fitBackupLabel({
  name,
  hasStatusIcon,
  backupCount,
  maxWidth,
  fontSize,
  canWrap,
}: BackupLabelOptions): FittedBackupLabel {
  const maxFontSize = Math.max(MIN_FONT_SIZE, fontSize * LABEL_RATIOS.backupFontSize);
  const horizontalPadding = fontSize * PADDING;
  const gap = fontSize * GAP;
  const iconSize = hasStatusIcon ? fontSize * LABEL_RATIOS.backupFontSize : 0;
  const suffix = backupCount > 1 ? `+${backupCount - 1}` : '';
  const iconWidth = hasStatusIcon ? iconSize + gap : 0;
  const suffixWidth = suffix === '' ? 0 : gap + estimateTextWidth(suffix, 'heading', maxFontSize);
  const { lines, fontSize: nameFontSize } = fitTextLines({
    text: name,
    font: 'heading',
    maxWidth: maxWidth - 2 * horizontalPadding - iconWidth - suffixWidth,
    maxFontSize,
    minFontSize: MIN_FONT_SIZE,
    canWrap,
  });
  const excessHeight = (lines.length - 1) * nameFontSize;

  return {
    lines,
    suffix,
    nameFontSize,
    iconSize,
    gap,
    horizontalPadding,
    height: fontSize * LABEL_RATIOS.backupHeight + excessHeight,
    excessHeight,
  };
}
