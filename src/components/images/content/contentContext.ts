import type { TFunction } from 'i18next';

import type { FrameContent } from '../../../graphics/image/layoutFrame';
import type { ImageContent } from '../../../graphics/image/layoutContent';
import type { Formatters } from '../../../i18n/createFormatters';
import type { DisplayOptions } from '../../../types/image';
import type { CalendarDate } from '../../../types/player';
import type { Squad } from '../../../types/squad';

/** What an image's content depends on. The title is not part of it, so typing redraws no player. */
export interface ContentContext {
  squad: Squad;
  /** The squad that a comparison starts from. */
  baseSquad: Squad;
  options: DisplayOptions;
  today: CalendarDate;
  t: TFunction;
  formatters: Formatters;
}

export interface ImageDescription extends Partial<Pick<FrameContent, 'tag' | 'verdict'>> {
  content: ImageContent;
}
