import { DEFAULT_FORMATION_ID } from '../src/data/formations';
import { RULE_PRESETS, UNLIMITED_RULE_VALUES } from '../src/data/rulePresets';
import { UNKNOWN_PLAYER_DETAILS } from '../src/engine/player/unknownPlayerDetails';
import { createSquad } from '../src/engine/squad/createSquad';
import { createMember } from '../src/engine/squad/memberEdits';
import type { Player } from '../src/types/player';
import type { ForeignRule } from '../src/types/quota';
import type { Club } from '../src/types/snapshot';
import type { Squad, SquadMember } from '../src/types/squad';

/** An English midfielder born in 1995, who is domestic under buildRule(). */
export function buildPlayer(overrides: Partial<Player> = {}): Player {
  const id = overrides.id ?? 'player-1';
  const name = overrides.name ?? id;
  return {
    ...UNKNOWN_PLAYER_DETAILS,
    id,
    source: 'db',
    name,
    shortName: name,
    birthDate: '1995-06-15',
    nationalityCode: 'ENG',
    position: 'MF',
    heightCm: 180,
    marketValue: 100_000_000,
    kitNumber: null,
    ...overrides,
  };
}

/** The ids run from `${idPrefix}-1` to `${idPrefix}-${count}`. */
export function buildPlayers(
  count: number,
  idPrefix = 'player',
  overrides: Partial<Player> = {},
): Player[] {
  return Array.from({ length: count }, (_, index) =>
    buildPlayer({ ...overrides, id: `${idPrefix}-${index + 1}` }),
  );
}

const DEPARTURE_WITHOUT_FEE = {
  direction: 'out',
  kind: 'permanent',
  fee: null,
  clubName: null,
  previousStatus: 'none',
} as const;

export function buildMember(overrides: Partial<SquadMember> = {}): SquadMember {
  const player = overrides.player ?? buildPlayer();
  return {
    ...createMember(player),
    transfer: overrides.status === 'outgoing' ? DEPARTURE_WITHOUT_FEE : null,
    ...overrides,
  };
}

/** An enabled 10+4 rule with the home nation ENG. */
export function buildRule(overrides: Partial<ForeignRule> = {}): ForeignRule {
  return {
    id: 'squad-1',
    enabled: true,
    ...UNLIMITED_RULE_VALUES,
    homeNation: 'ENG',
    foreignMax: 10,
    youngForeignMax: 4,
    youngThreshold: '2003-01-01',
    ...overrides,
  };
}

export interface SquadOptions extends Partial<Squad> {
  /** In slot order. Null leaves a slot empty. */
  starters?: readonly (Player | SquadMember | null)[];
  bench?: readonly (Player | SquadMember)[];
  backupIdsBySlotIndex?: Readonly<Record<number, readonly string[]>>;
  /** Adds foreign-1, foreign-2… to the bench and sets foreignRule to buildRule(). */
  foreignCount?: number;
  /** Adds young-1, young-2… to the bench and sets foreignRule to buildRule(). */
  youngForeignCount?: number;
}

function toMember(entry: Player | SquadMember): SquadMember {
  return 'player' in entry ? entry : buildMember({ player: entry });
}

export function buildSquad({
  starters = [],
  bench = [],
  backupIdsBySlotIndex = {},
  foreignCount = 0,
  youngForeignCount = 0,
  ...overrides
}: SquadOptions = {}): Squad {
  const squad = createSquad({
    id: overrides.id ?? 'squad-1',
    name: overrides.name ?? 'Current team',
    formationId: overrides.formationId ?? DEFAULT_FORMATION_ID,
    createdAt: '2026-01-01T12:00:00.000Z',
  });
  const slotMembers = starters.map((entry) => entry && toMember(entry));
  const benchMembers = [
    ...bench,
    ...buildPlayers(foreignCount, 'foreign', { nationalityCode: 'BRA' }),
    ...buildPlayers(youngForeignCount, 'young', {
      nationalityCode: 'BRA',
      birthDate: '2005-06-15',
    }),
  ].map(toMember);
  const members = [...slotMembers.filter((member) => member !== null), ...benchMembers];
  return {
    ...squad,
    slots: squad.slots.map((slot, slotIndex) => ({
      ...slot,
      playerId: slotMembers[slotIndex]?.player.id ?? null,
      backupPlayerIds: backupIdsBySlotIndex[slotIndex] ?? [],
    })),
    benchPlayerIds: benchMembers.map((member) => member.player.id),
    membersById: Object.fromEntries(members.map((member) => [member.player.id, member])),
    foreignRule: foreignCount + youngForeignCount > 0 ? buildRule({ id: squad.id }) : null,
    ...overrides,
  };
}

/** The rule of the preset with presetId, enabled. */
export function buildPresetRule(presetId: string): ForeignRule {
  const preset = RULE_PRESETS.find(({ id }) => id === presetId);
  if (!preset) {
    throw new RangeError(`presetId must be in RULE_PRESETS, received "${presetId}"`);
  }
  return buildRule(preset.values);
}

/** A club without a line-up. */
export function buildClub(overrides: Partial<Club> = {}): Club {
  return {
    id: 'club-1',
    name: 'Harbour Athletic',
    localNames: {},
    competitionId: 'competition-1',
    countryCode: 'ENG',
    formationId: null,
    lastLineup: [],
    initials: 'HAC',
    primaryColor: '#0057B8',
    secondaryColor: '#FFFFFF',
    kitPattern: 'hoops',
    searchAliases: [],
    ...overrides,
  };
}
