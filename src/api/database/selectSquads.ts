import * as v from 'valibot';
import { getImageFormats } from '../../data/imageFormats';
import { getTemplate } from '../../engine/formation/getTemplate';
import { createSlots } from '../../engine/squad/createSlots';
import { createDefaultBadge } from '../../engine/squad/defaultBadge';
import type { SqlDatabase } from '../../services/sqlDatabase';
import type { Badge } from '../../types/badge';
import type { ImageKind, ImagePrefs } from '../../types/image';
import type { Player } from '../../types/player';
import type { ForeignRule } from '../../types/quota';
import type { Lineup, Squad, SquadMember, SquadSlot } from '../../types/squad';
import { FOREIGN_RULE_COLUMNS, toForeignRule } from './foreignRuleRows';
import { parseJsonColumn, type Stored } from './jsonColumns';
import { CLUB_JOIN, PLAYER_COLUMNS, toPlayer } from './playerRows';
import { selectRowsByIds } from './statements';
import {
  budgetSchema,
  countAsSchema,
  parseBadge,
  slotShapesSchema,
  statusSchema,
  transferSchema,
} from './storedValueSchemas';

type SlotShape = Omit<SquadSlot, 'playerId' | 'backupPlayerIds'>;

type SquadRow = Stored<
  Pick<
    Squad,
    | 'id'
    | 'name'
    | 'isNameUserEdited'
    | 'formationId'
    | 'pitchStyleId'
    | 'sourceTeam'
    | 'budget'
    | 'createdAt'
    | 'updatedAt'
  > & { slots: SlotShape[] | null }
>;

type MemberRow = Stored<Player & Omit<SquadMember, 'player' | 'kitNumber'>> & {
  memberKitNumber: number | null;
  isCaptain: number;
  slotIndex: number | null;
};

interface BackupRow {
  slotIndex: number;
  playerId: string;
}

type ImagePrefsRow = Stored<ImagePrefs> & { kind: ImageKind };

const buildSquadSql = (placeholders: string): string =>
  `SELECT id, name, formation_id AS formationId, pitch_style_id AS pitchStyleId,
    slots_json AS slots, is_name_user_edited AS isNameUserEdited,
    source_team_json AS sourceTeam, budget_json AS budget,
    created_at AS createdAt, updated_at AS updatedAt
  FROM squads WHERE id IN (${placeholders})`;

const buildMemberSql = (placeholders: string): string =>
  `SELECT squad_id AS squadId, ${PLAYER_COLUMNS}, status, count_as AS countAs,
    shirt_name AS shirtName, transfer_json AS transfer, is_captain AS isCaptain,
    squad_members.kit_number AS memberKitNumber, slot_index AS slotIndex
  FROM squad_members LEFT JOIN squad_slots USING (squad_id, player_id)
    CROSS JOIN players ON players.id = player_id ${CLUB_JOIN}
  WHERE squad_id IN (${placeholders}) ORDER BY bench_index, slot_index`;

const buildBackupSql = (placeholders: string): string =>
  `SELECT squad_id AS squadId, slot_index AS slotIndex, player_id AS playerId
  FROM slot_backups WHERE squad_id IN (${placeholders}) ORDER BY backup_index`;

const buildBadgeSql = (placeholders: string): string =>
  `SELECT squad_id AS squadId, id, layout, primary_color AS "primary",
    secondary_color AS secondary, kit_pattern AS kitPattern, photo_file_name AS photoFileName,
    flag_code AS flagCode, kit_number AS kitNumber, initials, is_user_edited AS isUserEdited
  FROM badges WHERE squad_id IN (${placeholders})`;

const buildForeignRuleSql = (placeholders: string): string =>
  `SELECT squad_id AS squadId, ${FOREIGN_RULE_COLUMNS}
  FROM foreign_rules WHERE squad_id IN (${placeholders})`;

const buildImagePrefsSql = (placeholders: string): string =>
  `SELECT squad_id AS squadId, kind, title, subtitle, show_title AS showTitle,
    show_subtitle AS showSubtitle, show_ages AS showAges, show_positions AS showPositions,
    show_flags AS showFlags, show_subs AS showSubs, show_fees AS showFees, theme_id AS themeId,
    format
  FROM image_prefs WHERE squad_id IN (${placeholders})`;

function toLineup(
  { formationId, slots: slotsJson }: SquadRow,
  memberRows: readonly MemberRow[],
  backupRows: readonly BackupRow[],
): Lineup {
  const shapes = v.parse(slotShapesSchema, slotsJson) ?? createSlots(getTemplate(formationId));
  const starterIds = new Map<number, string>();
  const benchPlayerIds: string[] = [];
  const membersById: Record<string, SquadMember> = {};
  let captainId: string | null = null;
  for (const row of memberRows) {
    const {
      status,
      countAs,
      memberKitNumber,
      shirtName,
      transfer,
      isCaptain,
      slotIndex,
      ...playerRow
    } = row;
    membersById[row.id] = {
      player: toPlayer(playerRow),
      status: v.parse(statusSchema, status),
      countAs: v.parse(countAsSchema, countAs),
      kitNumber: memberKitNumber,
      shirtName,
      transfer: v.parse(transferSchema, parseJsonColumn(transfer)),
    };
    if (slotIndex !== null && slotIndex < shapes.length) {
      starterIds.set(slotIndex, row.id);
    } else {
      benchPlayerIds.push(row.id);
    }
    if (isCaptain) {
      captainId = row.id;
    }
  }
  const slots = shapes.map((shape, slotIndex): SquadSlot => ({
    ...shape,
    playerId: starterIds.get(slotIndex) ?? null,
    backupPlayerIds: backupRows
      .filter((row) => row.slotIndex === slotIndex)
      .map((row) => row.playerId),
  }));
  return { formationId, slots, benchPlayerIds, membersById, captainId };
}

function toImagePrefs(row: ImagePrefsRow): ImagePrefs {
  return {
    title: row.title,
    subtitle: row.subtitle,
    showTitle: Boolean(row.showTitle),
    showSubtitle: Boolean(row.showSubtitle),
    showAges: Boolean(row.showAges),
    showPositions: Boolean(row.showPositions),
    showFlags: Boolean(row.showFlags),
    showSubs: Boolean(row.showSubs),
    showFees: Boolean(row.showFees),
    themeId: row.themeId,
    format: getImageFormats(row.kind).find((format) => format === row.format) ?? 'post',
  };
}

/**
 * Returns the stored squads in the order of `ids`, which must be distinct. A squad with invalid
 * rows is omitted and reported to onUnreadable.
 */
export async function selectSquads(
  database: SqlDatabase,
  ids: readonly string[],
  onUnreadable?: (error: unknown) => void,
): Promise<Squad[]> {
  async function selectRowsBySquad<Row>(
    buildSql: (placeholders: string) => string,
  ): Promise<Map<string, Row[]>> {
    const rowsBySquadId = new Map(ids.map((id): [string, Row[]] => [id, []]));
    const rows = await selectRowsByIds<Row & { squadId: string }>(database, ids, buildSql);
    for (const { squadId, ...row } of rows) {
      rowsBySquadId.get(squadId)?.push(row as Row);
    }
    return rowsBySquadId;
  }

  const [squadRows, members, backups, badges, foreignRules, imagePrefs] = await Promise.all([
    selectRowsByIds<SquadRow>(database, ids, buildSquadSql),
    selectRowsBySquad<MemberRow>(buildMemberSql),
    selectRowsBySquad<BackupRow>(buildBackupSql),
    selectRowsBySquad<Stored<Badge>>(buildBadgeSql),
    selectRowsBySquad<Stored<ForeignRule>>(buildForeignRuleSql),
    selectRowsBySquad<ImagePrefsRow>(buildImagePrefsSql),
  ]);

  function toSquad(squadRow: SquadRow): Squad {
    const { id } = squadRow;
    const ruleRow = foreignRules.get(id)?.[0];
    const imagePrefsRows = imagePrefs.get(id) ?? [];
    return {
      ...squadRow,
      ...toLineup(squadRow, members.get(id) ?? [], backups.get(id) ?? []),
      isNameUserEdited: Boolean(squadRow.isNameUserEdited),
      sourceTeam: parseJsonColumn(squadRow.sourceTeam),
      budget: v.parse(budgetSchema, parseJsonColumn(squadRow.budget)),
      badge: parseBadge(badges.get(id)?.[0], createDefaultBadge(id, '', 0)),
      foreignRule: ruleRow ? toForeignRule(ruleRow) : null,
      imagePrefs: Object.fromEntries(imagePrefsRows.map((row) => [row.kind, toImagePrefs(row)])),
    };
  }

  const squadsById = new Map<string, Squad>();
  for (const row of squadRows) {
    try {
      squadsById.set(row.id, toSquad(row));
    } catch (error) {
      onUnreadable?.(error);
    }
  }
  return ids.flatMap((id) => squadsById.get(id) ?? []);
}
