import type { SqlStatement } from '../../services/sqlDatabase';
import type { Squad } from '../../types/squad';
import { toForeignRuleRow } from './foreignRuleRows';
import { formatJsonColumn } from './jsonColumns';
import { buildInsertStatements, buildUpsertStatements, type TableRow } from './statements';

function toMemberRows({ id, membersById, benchPlayerIds, captainId }: Squad): TableRow[] {
  const benchIndexes = new Map(benchPlayerIds.map((playerId, index) => [playerId, index]));
  return Object.values(membersById).map(
    ({ player, status, countAs, kitNumber, shirtName, transfer }) => ({
      squad_id: id,
      player_id: player.id,
      bench_index: benchIndexes.get(player.id) ?? null,
      status,
      count_as: countAs,
      kit_number: kitNumber,
      shirt_name: shirtName,
      is_captain: Number(player.id === captainId),
      transfer_json: formatJsonColumn(transfer),
    }),
  );
}

function toSlotRows({ id, slots }: Squad): TableRow[] {
  return slots.flatMap(({ playerId }, slotIndex) =>
    playerId === null ? [] : { squad_id: id, slot_index: slotIndex, player_id: playerId },
  );
}

function toBackupRows({ id, slots }: Squad): TableRow[] {
  return slots.flatMap(({ backupPlayerIds }, slotIndex) =>
    backupPlayerIds.map((playerId, backupIndex) => ({
      squad_id: id,
      slot_index: slotIndex,
      player_id: playerId,
      backup_index: backupIndex,
    })),
  );
}

function toBadgeRow({ id, badge }: Squad): TableRow {
  return {
    squad_id: id,
    id: badge.id,
    layout: badge.layout,
    primary_color: badge.primary,
    secondary_color: badge.secondary,
    kit_pattern: badge.kitPattern,
    photo_file_name: badge.photoFileName,
    flag_code: badge.flagCode,
    kit_number: badge.kitNumber,
    initials: badge.initials,
    is_user_edited: Number(badge.isUserEdited),
  };
}

function toImagePrefsRows({ id, imagePrefs }: Squad): TableRow[] {
  return Object.entries(imagePrefs).map(([kind, prefs]) => ({
    squad_id: id,
    kind,
    title: prefs.title,
    subtitle: prefs.subtitle,
    show_title: Number(prefs.showTitle),
    show_subtitle: Number(prefs.showSubtitle),
    show_ages: Number(prefs.showAges),
    show_positions: Number(prefs.showPositions),
    show_flags: Number(prefs.showFlags),
    show_subs: Number(prefs.showSubs),
    show_fees: Number(prefs.showFees),
    format: prefs.format,
    theme_id: prefs.themeId,
  }));
}

/** The statements that make the stored squad equal to `squad`, whether or not it exists. */
export function buildSquadStatements(squad: Squad): SqlStatement[] {
  // Members precede the slots and backups that reference them.
  const rowsByChildTable = {
    squad_members: toMemberRows(squad),
    squad_slots: toSlotRows(squad),
    slot_backups: toBackupRows(squad),
    badges: [toBadgeRow(squad)],
    foreign_rules: squad.foreignRule ? [toForeignRuleRow(squad.id, squad.foreignRule)] : [],
    image_prefs: toImagePrefsRows(squad),
  };
  return [
    ...buildUpsertStatements('squads', {
      id: squad.id,
      name: squad.name,
      formation_id: squad.formationId,
      slots_json: formatJsonColumn(squad.slots.map(({ id, role, x, y }) => ({ id, role, x, y }))),
      is_name_user_edited: Number(squad.isNameUserEdited),
      source_team_json: formatJsonColumn(squad.sourceTeam),
      budget_json: formatJsonColumn(squad.budget),
      pitch_style_id: squad.pitchStyleId,
      created_at: squad.createdAt,
      updated_at: squad.updatedAt,
    }),
    ...Object.entries(rowsByChildTable).flatMap(([table, rows]) => [
      { sql: `DELETE FROM ${table} WHERE squad_id = ?`, parameters: [squad.id] },
      ...buildInsertStatements(table, rows),
    ]),
  ];
}
