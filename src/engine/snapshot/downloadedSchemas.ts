import * as v from 'valibot';
import { findSnapshotFormation } from '../../data/formations';
import { isNationCode } from '../../data/nations';
import { ROLE_LABELS, type RoleLabel } from '../../types/formation';
import { LANGUAGE_CODES } from '../../types/settings';
import {
  clubSchema,
  competitionSchema,
  nationalTeamSchema,
  playerSchema,
  textSchema,
} from './snapshotSchema';

// A newer publisher may define more languages, roles, nations, kit patterns and formations than this
// app. These schemas drop such a value, so that the rest of the snapshot stays usable.

function createKnownValuesSchema<Value extends string>(
  isKnown: (value: string) => boolean,
): v.GenericSchema<unknown, Value[]> {
  return v.pipe(
    v.optional(v.array(v.string()), []),
    v.transform((values) => values.filter((value): value is Value => isKnown(value))),
  );
}

const LANGUAGE_CODE_SET = new Set<string>(LANGUAGE_CODES);
const ROLE_LABEL_SET = new Set<string>(ROLE_LABELS);

const localNamesSchema = v.pipe(
  v.optional(v.record(v.string(), textSchema), {}),
  v.transform((names) =>
    Object.fromEntries(Object.entries(names).filter(([code]) => LANGUAGE_CODE_SET.has(code))),
  ),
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
  nationalityCode: v.string(),
  position: v.string(),
  roles: createKnownValuesSchema<RoleLabel>((role) => ROLE_LABEL_SET.has(role)),
  secondNationalityCode: v.fallback(playerSchema.entries.secondNationalityCode, null),
  domesticNationCodes: createKnownValuesSchema(isNationCode),
});

export type DownloadedPlayer = v.InferOutput<typeof downloadedPlayerSchema>;
