import * as v from 'valibot';

import { FULL_TEAM_SIZE, MIN_TEAM_SIZE } from '../../data/formations';
import { IMAGE_KINDS } from '../../types/image';
import type { Lineup, Squad } from '../../types/squad';
import { getMember, getStarters } from '../squad/selectors';
import { SQUAD_NAME_MAX_LENGTH } from '../squad/squadName';
import { createColumnsSchema, toColumns } from './columns';
import { abbreviateDatabaseId, expandDatabaseId } from './databaseId';
import {
  badgeSchema,
  createNameSchema,
  foreignRuleSchema,
  identifierSchema,
  imagePrefsSchema,
  memberSchema,
  moneySchema,
  naturalNumberSchema,
  playerSchema,
  slotSchema,
  sourceTeamSchema,
  type FieldSchemas,
} from './fieldSchemas';

export const MAX_MEMBER_COUNT = 200;

/** The receiver supplies the id and the timestamps. Member indexes replace the player ids. */
type UnsentSquadField = 'id' | 'createdAt' | 'updatedAt' | Exclude<keyof Lineup, 'formationId'>;

const settingsSchema = v.object({
  name: createNameSchema(SQUAD_NAME_MAX_LENGTH),
  isNameUserEdited: v.boolean(),
  formationId: identifierSchema,
  sourceTeam: v.nullable(sourceTeamSchema),
  budget: v.nullable(moneySchema),
  pitchStyleId: identifierSchema,
  badge: badgeSchema,
  foreignRule: v.nullable(foreignRuleSchema),
  imagePrefs: v.record(v.picklist(IMAGE_KINDS), imagePrefsSchema),
} satisfies FieldSchemas<Squad, UnsentSquadField>);

const documentSchema = v.object({
  settings: settingsSchema,
  captainIndex: v.nullable(naturalNumberSchema),
  slots: createColumnsSchema(slotSchema, FULL_TEAM_SIZE),
  /** The members that no starterIndex refers to form the bench, in this order. */
  members: createColumnsSchema(memberSchema, MAX_MEMBER_COUNT),
  /** One for each member, at the same index. */
  players: createColumnsSchema(playerSchema, MAX_MEMBER_COUNT),
});

/** A squad without anything that is specific to the sender's installation. */
export type SquadDocument = v.InferOutput<typeof documentSchema>;
export type SentPlayer = SquadDocument['players'][number];

function isUnique(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

function hasValidSlots({ slots }: SquadDocument): boolean {
  return (
    slots.length >= MIN_TEAM_SIZE &&
    slots[0]?.role === 'GK' &&
    isUnique(slots.map(({ id }) => id)) &&
    isUnique(slots.map(({ role }) => role))
  );
}

function hasValidIndexes({ slots, members, captainIndex }: SquadDocument): boolean {
  const starterIndexes = slots.flatMap(({ starterIndex }) => starterIndex ?? []);
  const backupIndexes = slots.flatMap((slot) => slot.backupIndexes);
  return (
    [...starterIndexes, ...backupIndexes].every((index) => index < members.length) &&
    (captainIndex === null || captainIndex < members.length) &&
    slots.every((slot) => isUnique([...starterIndexes, ...slot.backupIndexes]))
  );
}

function hasValidMembers({ members, players }: SquadDocument): boolean {
  const databaseIds = players.flatMap((player) => expandDatabaseId(player) ?? []);
  return (
    members.length === players.length &&
    isUnique(databaseIds) &&
    !databaseIds.includes('') &&
    members.every(({ status, transfer }) =>
      transfer?.direction === 'out' ? status === 'outgoing' : status !== 'outgoing',
    )
  );
}

/** Its input is the text of formatSquadDocument. */
export const squadDocumentSchema = v.pipe(
  v.string(),
  v.parseJson(),
  documentSchema,
  v.check(hasValidSlots),
  v.check(hasValidIndexes),
  v.check(hasValidMembers),
);

/** Returns JSON. The schemas select the fields that are sent, and throw on an invalid value. */
export function formatSquadDocument(squad: Squad): string {
  const members = [
    ...getStarters(squad),
    ...squad.benchPlayerIds.map((id) => getMember(squad, id)),
  ];
  const getIndex = (playerId: string): number =>
    members.findIndex(({ player }) => player.id === playerId);
  const slots = squad.slots.map(({ playerId, backupPlayerIds, ...shape }) => ({
    ...shape,
    starterIndex: playerId === null ? null : getIndex(playerId),
    backupIndexes: backupPlayerIds.map(getIndex),
  }));
  const players = members.map(({ player }) => ({
    ...player,
    databaseId: abbreviateDatabaseId(player),
  }));
  return JSON.stringify({
    settings: v.parse(settingsSchema, squad),
    captainIndex: squad.captainId === null ? null : getIndex(squad.captainId),
    slots: toColumns(v.parse(v.array(slotSchema), slots)),
    members: toColumns(v.parse(v.array(memberSchema), members)),
    players: toColumns(v.parse(v.array(playerSchema), players)),
  } satisfies Record<keyof SquadDocument, unknown>);
}
