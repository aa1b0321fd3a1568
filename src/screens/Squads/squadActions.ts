import type { SquadSummary } from '../../types/squad';

export const SQUAD_SWIPE_ITEMS = [
  { action: 'rename', icon: 'edit', labelKey: 'squads.rename' },
  { action: 'duplicate', icon: 'duplicate', labelKey: 'squads.duplicate' },
  { action: 'delete', icon: 'delete', labelKey: 'common.delete' },
] as const;

/** Offered by the options sheet and to screen readers. */
export const SQUAD_MENU_ITEMS = [
  { action: 'send', icon: 'send', labelKey: 'send.title' },
  ...SQUAD_SWIPE_ITEMS,
] as const;

export type SquadAction = (typeof SQUAD_MENU_ITEMS)[number]['action'] | 'open' | 'actions';

export type SquadActionHandler = (action: SquadAction, summary: SquadSummary) => void;
