import type { MeterCell } from '../../engine/quota/meterCells';
import type { Badge, Kit } from '../../types/badge';
import type { NationCode } from '../../types/player';
import type { ForeignCategory } from '../../types/quota';
import type { MemberStatus } from '../../types/squad';
import type { FontRole } from '../text/advanceWidths';
import type { ImageEntry } from './imageEntry';

export interface Size {
  width: number;
  height: number;
}

/** Relative to the canvas, or to the inside of the parent's border. */
export interface Rect extends Size {
  x: number;
  y: number;
}

/** Colors that follow the image's theme. */
export type ThemeColor = 'text' | 'subtleText' | 'accent' | 'titleShadow' | 'tag' | 'tagText';
export type FixedColor =
  | 'ink'
  | 'subtleInk'
  | 'paper'
  | 'mutedPaper'
  | 'divider'
  | 'highlight'
  | 'success'
  | 'error'
  | 'errorTint'
  | 'errorText';
export type ImageColor = ThemeColor | FixedColor;

export interface TextSpan {
  type: 'text';
  text: string;
  font: FontRole;
  fontSize: number;
  color: ImageColor;
  /** An upper bound of the drawn width. */
  width: number;
  /** True to take the whole width, which aligns the spans that follow across lines. */
  hasFixedWidth?: boolean;
  shadowColor?: ImageColor;
  /** Set on a player's name, or on one line of it. */
  playerId?: string;
}

export interface Meter {
  cells: readonly MeterCell[];
  category: ForeignCategory;
}

export type Span =
  | TextSpan
  | { type: 'tag'; label: TextSpan; fill: ImageColor; width: number }
  | { type: 'flag'; nationCode: NationCode; width: number }
  | { type: 'captain'; width: number }
  | { type: 'status'; status: MemberStatus; width: number }
  | { type: 'verdictIcon'; isWarning: boolean; color: ImageColor; width: number }
  | (Meter & { type: 'meter'; width: number; height: number });

/** Spans side by side, in the reading direction. */
export interface LineElement {
  type: 'line';
  rect: Rect;
  spans: readonly Span[];
  align: 'start' | 'center' | 'end';
  /** Fills an outlined plate that is as wide as the spans. */
  plateColor?: ImageColor;
}

/** The shirt is as large as rect is tall. The remaining width holds the entry's marks. */
export interface ShirtElement {
  type: 'shirt';
  rect: Rect;
  kit: Kit;
  entry: ImageEntry;
}

export interface PitchElement {
  type: 'pitch';
  rect: Rect;
  pitchStyleId: string;
  kit: Kit;
  children: readonly ImageElement[];
}

/** One drawn part of an image. Siblings never overlap, except that a fill lies behind others. */
export type ImageElement =
  | LineElement
  | ShirtElement
  | PitchElement
  | { type: 'panel'; rect: Rect; fill: ImageColor; children: readonly ImageElement[] }
  | { type: 'fill'; rect: Rect; color: ImageColor }
  | { type: 'emptyShirt'; rect: Rect; color?: string; label?: string }
  | { type: 'badge'; rect: Rect; badge: Badge };

/** Content that has been measured, but not yet positioned. */
export interface Block extends Size {
  /** Positions the content in rect, which is at least as large as the block. */
  createElements: (rect: Rect) => ImageElement[];
}
