import type { ComponentType } from 'react';

import type { ImagePrefs } from '../../../types/image';
import type { GradientBackgroundProps } from '../../../types/injectedComponents';
import type { CalendarDate } from '../../../types/player';
import type { Squad } from '../../../types/squad';
import type { ImageTheme } from '../../../graphics/image/imageTheme';

type DisplayOptions = Pick<ImagePrefs, 'showAges' | 'showPositions' | 'showFlags' | 'showSubs'>;

/** What an image's content depends on. The title is not part of it, so typing redraws no player. */
export interface ContentProps {
  squad: Squad;
  options: DisplayOptions;
  theme: ImageTheme;
  today: CalendarDate;
}

export interface FrameProps {
  /** Empty when hidden. */
  title: string;
  /** Empty when hidden. */
  subtitle: string;
  photoUri: string | null;
  onPhotoSettled: () => void;
  GradientBackground: ComponentType<GradientBackgroundProps>;
}

export interface ImageProps extends ContentProps {
  frame: FrameProps;
}
