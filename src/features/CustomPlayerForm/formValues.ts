import type { CustomPlayerFields } from '../../engine/player/customPlayer';

export interface PlayerFormValues extends CustomPlayerFields {
  /** In the display currency, as typed. It replaces marketValue once it has been changed. */
  marketValueText: string;
}
