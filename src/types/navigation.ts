import type { ImageKind } from './image';
import type { TeamKey } from './snapshot';
import type { TeamList } from './teamList';

/** Where the player picker or the custom player form puts the chosen player. */
export type PlayerDestination =
  | { kind: 'slot'; slotIndex: number }
  /** isSigning makes the player a signing in any squad, who takes an empty slot that fits. */
  | { kind: 'bench'; isSigning?: boolean }
  | { kind: 'replace'; playerId: string };

export type PaywallReason = 'squadLimit' | 'refresh' | 'upgrade';

type LegalDocument = 'terms' | 'privacy';

// A type alias, because React Navigation requires an implicit index signature.
export type RootStackParamList = {
  Squads: undefined;
  SquadEditor: { squadId: string };
  WholeSquad: { squadId: string };
  /** hasPlanFilters offers "Within budget" and "Fits the quota". */
  PlayerPicker: { squadId: string; destination: PlayerDestination; hasPlanFilters?: boolean };
  NewCustomPlayer: { squadId: string; destination: PlayerDestination; initialName?: string };
  /** squadId is the squad from which the form was opened. The player need not be its member. */
  EditCustomPlayer: { squadId: string; playerId: string };
  AutoFill: { squadId: string };
  /** A null competitionId lists the national teams. */
  AutoFillTeams: { squadId: string; competitionId: string | null };
  AutoFillPreview: { squadId: string; teamKey: TeamKey };
  /** Without squadId, the user chooses between a new squad and an existing one. */
  Paste: { squadId?: string; initialText?: string };
  /** list has entries and no error. */
  PasteReview: { squadId?: string; list: TeamList };
  /** text holds a readable squad code. */
  ReceivedSquad: { text: string };
  ForeignPlayers: { squadId: string };
  Transfers: { squadId: string };
  BadgeEditor: { squadId: string };
  /** baseSquadId is the squad that a comparison starts from. */
  ImageComposer: { squadId: string; kind: ImageKind; baseSquadId?: string };
  CompareSquads: undefined;
  Settings: undefined;
  Licenses: undefined;
  Paywall: { reason: PaywallReason };
  Legal: { document: LegalDocument };
};
