import * as v from 'valibot';
import { findSnapshotFormation } from '../../data/formations';
import { isNationCode } from '../../data/nations';
import { ROLE_LABELS, type RoleLabel } from '../../types/formation';
import { LANGUAGE_CODES, type LocalNames } from '../../types/settings';
import {
  clubSchema,
  competitionSchema,
  nationalTeamSchema,
  playerSchema,
  textSchema,
} from './snapshotSchema';

// A newer publisher may define more languages, roles, nations, kit patterns and formations than this
// app. These schemas drop such a value, so that the rest of the snapshot stays usable.

// Most of a player's lists and local names are empty, so all players share one instance of each.
const NO_VALUES: readonly never[] = [];
const NO_LOCAL_NAMES: LocalNames = {};

function shareEmptyList<Value>(values: readonly Value[]): readonly Value[] {
  return values.length === 0 ? NO_VALUES : values;
}

function createKnownValuesSchema<Value extends string>(
  isKnown: (value: string) => boolean,
): v.GenericSchema<unknown, readonly Value[]> {
  return v.pipe(
    v.optional(v.array(v.string()), []),
    v.transform((values) =>
      shareEmptyList(values.filter((value): value is Value => isKnown(value))),
    ),
  );
}

const LANGUAGE_CODE_SET = new Set<string>(LANGUAGE_CODES);
const ROLE_LABEL_SET = new Set<string>(ROLE_LABELS);

const localNamesSchema = v.pipe(
  v.optional(v.record(v.string(), textSchema), {}),
  v.transform((names): LocalNames => {
    const entries = Object.entries(names).filter(([code]) => LANGUAGE_CODE_SET.has(code));
    return entries.length === 0 ? NO_LOCAL_NAMES : Object.fromEntries(entries);
  }),
);

/** Gives a team a solid kit for an unknown pattern, and no line-up for an unknown formation. */
const knownTeamValuesSchema = v.pipe(
  v.looseObject({
    kitPattern: v.fallback(clubSchema.entries.kitPattern, 'solid'),
    formationId: v.nullable(v.string()),
  }),
  v.transform((team): unknown =>
    team.formationId === null || findSnapshotFormation(team.formationId)
      ? team
      : { ...team, formationId: null, lastLineup: [] },
  ),
);

export const downloadedCompetitionSchema = v.object({
  ...competitionSchema.entries,
  localNames: localNamesSchema,
});

export const downloadedClubSchema = v.pipe(
  knownTeamValuesSchema,
  v.unknown(),
  v.object({ ...clubSchema.entries, localNames: localNamesSchema }),
);

/** Accepts any nation; dropUnsupportedRows removes the team of an unknown one. */
export const downloadedNationalTeamSchema = v.pipe(
  knownTeamValuesSchema,
  v.unknown(),
  v.object({ ...nationalTeamSchema.entries, countryCode: v.string() }),
);

/** Accepts any nationality and position; dropUnsupportedRows removes a player with an unknown one. */
export const downloadedPlayerSchema = v.object({
  ...playerSchema.entries,
  localNames: localNamesSchema,
  localShortNames: localNamesSchema,
  searchAliases: v.pipe(playerSchema.entries.searchAliases, v.transform(shareEmptyList)),
  nationalityCode: v.string(),
  position: v.string(),
  roles: createKnownValuesSchema<RoleLabel>((role) => ROLE_LABEL_SET.has(role)),
  secondNationalityCode: v.fallback(playerSchema.entries.secondNationalityCode, null),
  domesticNationCodes: createKnownValuesSchema(isNationCode),
});

export type DownloadedPlayer = v.InferOutput<typeof downloadedPlayerSchema>;
