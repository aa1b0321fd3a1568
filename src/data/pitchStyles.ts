import type { HexColor } from '../types/badge';

type PitchStyleId =
  | 'stripes'
  | 'checks'
  | 'rings'
  | 'diamonds'
  | 'stadium'
  | 'floodlit'
  | 'club'
  | 'night'
  | 'chalkboard'
  | 'whiteboard'
  | 'snow'
  | 'street'
  | 'clay'
  | 'neon';

export type PitchTexture =
  | 'stripes'
  | 'columns'
  | 'checks'
  | 'rings'
  | 'diamonds'
  | 'sash'
  | 'smudges'
  | 'grid'
  | 'drifts'
  | 'paving'
  | 'gravel';

export interface StadiumStyle {
  skyColor: HexColor;
  standColor: HexColor;
  crowdOpacity: number;
  isNight: boolean;
}

export interface PitchStyle {
  id: PitchStyleId;
  texture: PitchTexture;
  groundColor: HexColor;
  textureColor: HexColor;
  lineColor: HexColor;
  lineOpacity: number;
  lineEffect?: 'chalk' | 'glow';
  /** For outlines and text drawn directly on the ground, such as an empty slot. */
  foregroundColor: HexColor;
  /** The color of the penalty areas and the center circle, when they are painted. */
  zoneColor?: HexColor;
  frameColor?: HexColor;
  hasVignette?: boolean;
  /** The kit's colors replace groundColor, textureColor and lineColor. */
  usesKitColors?: boolean;
  /** A style with a stadium is drawn in perspective. */
  stadium?: StadiumStyle;
}

const WHITE_LINES = { lineColor: '#FFFFFF', lineOpacity: 0.45, foregroundColor: '#FFFFFF' };

const DEFAULT_PITCH_STYLE: PitchStyle = {
  ...WHITE_LINES,
  id: 'stripes',
  texture: 'stripes',
  groundColor: '#2C9150',
  textureColor: '#258547',
};

export const DEFAULT_PITCH_STYLE_ID = DEFAULT_PITCH_STYLE.id;

export const PITCH_STYLES: readonly PitchStyle[] = [
  DEFAULT_PITCH_STYLE,
  {
    ...WHITE_LINES,
    id: 'checks',
    texture: 'checks',
    groundColor: '#4C9A36',
    textureColor: '#3F8A2D',
  },
  {
    ...WHITE_LINES,
    id: 'rings',
    texture: 'rings',
    groundColor: '#16714B',
    textureColor: '#0F6140',
  },
  {
    ...WHITE_LINES,
    id: 'diamonds',
    texture: 'diamonds',
    groundColor: '#6B9433',
    textureColor: '#5B8429',
  },
  {
    ...WHITE_LINES,
    id: 'stadium',
    texture: 'stripes',
    groundColor: '#369A4C',
    textureColor: '#2B8A41',
    lineOpacity: 0.55,
    stadium: { skyColor: '#8FD0F2', standColor: '#39404F', crowdOpacity: 0.7, isNight: false },
  },
  {
    ...WHITE_LINES,
    id: 'floodlit',
    texture: 'checks',
    groundColor: '#1C7A48',
    textureColor: '#166B3E',
    hasVignette: true,
    stadium: { skyColor: '#0A1230', standColor: '#131A30', crowdOpacity: 0.5, isNight: true },
  },
  {
    ...WHITE_LINES,
    id: 'club',
    texture: 'sash',
    groundColor: '#8E1B26',
    textureColor: '#7C1721',
    usesKitColors: true,
  },
  {
    ...WHITE_LINES,
    id: 'night',
    texture: 'columns',
    groundColor: '#27435A',
    textureColor: '#213A4F',
    lineOpacity: 0.35,
    hasVignette: true,
  },
  {
    ...WHITE_LINES,
    id: 'chalkboard',
    texture: 'smudges',
    groundColor: '#28342F',
    textureColor: '#35423C',
    lineOpacity: 0.55,
    lineEffect: 'chalk',
    frameColor: '#B07B45',
  },
  {
    id: 'whiteboard',
    texture: 'grid',
    groundColor: '#FAFAF6',
    textureColor: '#E3E8EC',
    lineColor: '#2350C8',
    lineOpacity: 0.45,
    foregroundColor: '#16150F',
    frameColor: '#B4BBC2',
  },
  {
    id: 'snow',
    texture: 'drifts',
    groundColor: '#D3E4EE',
    textureColor: '#F4F9FC',
    lineColor: '#E8590C',
    lineOpacity: 0.55,
    foregroundColor: '#16150F',
  },
  {
    ...WHITE_LINES,
    id: 'street',
    texture: 'paving',
    groundColor: '#55575C',
    textureColor: '#46484D',
    lineColor: '#FFD12E',
    lineOpacity: 0.6,
    zoneColor: '#2C7A8C',
  },
  {
    ...WHITE_LINES,
    id: 'clay',
    texture: 'gravel',
    groundColor: '#BE6232',
    textureColor: '#A95228',
    lineOpacity: 0.55,
  },
  {
    ...WHITE_LINES,
    id: 'neon',
    texture: 'grid',
    groundColor: '#1D0B3D',
    textureColor: '#3C1A6E',
    lineColor: '#FF5FD2',
    lineOpacity: 0.7,
    lineEffect: 'glow',
    zoneColor: '#2C1060',
  },
];

/** An unknown id, such as one stored by a newer app version, resolves to the default style. */
export function getPitchStyle(id: string): PitchStyle {
  return PITCH_STYLES.find((style) => style.id === id) ?? DEFAULT_PITCH_STYLE;
}
