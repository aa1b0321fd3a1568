import * as v from 'valibot';
import { ELEVEN_A_SIDE_FORMATIONS } from '../../data/elevenASideFormations';
import { isNationCode } from '../../data/nations';
import { KIT_PATTERNS } from '../../types/badge';
import { ROLE_LABELS } from '../../types/formation';
import { POSITIONS } from '../../types/player';
import { LANGUAGE_CODES } from '../../types/settings';
import { isCalendarDate } from '../formatting/calendarDate';
import { KIT_NUMBER_MAX } from '../player/kitNumber';

/** Increment when an installed app could not read the new snapshots. New fields need no increment. */
export const SCHEMA_VERSION = 1;
export const MAX_SNAPSHOT_BYTES = 20_000_000;

const MAX_TEXT_LENGTH = 64;
const MAX_MARKET_VALUE_EUROS = 10_000_000_000;
const SLOT_ROLES = [
  ...new Set(ELEVEN_A_SIDE_FORMATIONS.flatMap(({ slots }) => slots.map(({ role }) => role))),
];

function createIntegerSchema(
  minimum: number,
  maximum: number,
  message = `must be an integer from ${minimum} to ${maximum}`,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check((value) => Number.isInteger(value) && value >= minimum && value <= maximum, message),
  );
}

function createPatternSchema(pattern: RegExp, message: string): v.GenericSchema<string> {
  return v.pipe(v.string(), v.regex(pattern, message));
}

export const textSchema = v.pipe(
  v.string(),
  v.nonEmpty('must not be empty'),
  v.maxLength(MAX_TEXT_LENGTH, `must have at most ${MAX_TEXT_LENGTH} characters`),
);

/** Ids become object keys, and a colon is reserved for the ids of custom players. */
const idSchema = v.pipe(
  createPatternSchema(/^[a-z0-9][a-z0-9-]{0,63}$/, 'must be 1 to 64 of a-z, 0-9 and "-"'),
  v.check((id) => !(id in Object.prototype), 'must not be a property name of Object.prototype'),
);

const nationCodeSchema = v.pipe(
  v.string(),
  v.check(isNationCode, 'must be an ISO 3166-1 alpha-3 code, or ENG, SCO, WAL, NIR or XKX'),
);

const colorSchema = createPatternSchema(/^#[0-9A-F]{6}$/, 'must be a color formatted as #RRGGBB');
const seasonSchema = createPatternSchema(
  /^\d{4}(-\d{2})?$/,
  'must be formatted as YYYY-YY or YYYY',
);
const kitPatternSchema = v.picklist(KIT_PATTERNS, `must be one of ${KIT_PATTERNS.join(', ')}`);

const kitNumberSchema = v.nullable(createIntegerSchema(0, KIT_NUMBER_MAX));
const localNamesSchema = v.optional(
  v.record(
    v.picklist(LANGUAGE_CODES, `must use the languages ${LANGUAGE_CODES.join(' ')}`),
    textSchema,
  ),
  {},
);

/** A version is part of a file name on the server, so it has no dot or path separator. */
export const versionSchema = createPatternSchema(
  /^[a-z0-9-]{1,64}$/,
  'must be 1 to 64 of a-z, 0-9 and "-"',
);

export const snapshotVersionSchema = v.object({
  version: versionSchema,
  sizeBytes: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
});

export const competitionSchema = v.object({
  id: idSchema,
  name: textSchema,
  localNames: localNamesSchema,
  countryCode: nationCodeSchema,
  season: seasonSchema,
});

export const clubSchema = v.object({
  id: idSchema,
  name: textSchema,
  localNames: localNamesSchema,
  competitionId: v.string(),
  countryCode: nationCodeSchema,
  formationId: v.nullable(v.string()),
  lastLineup: v.array(v.object({ slotRole: v.picklist(SLOT_ROLES), playerId: v.string() })),
  initials: createPatternSchema(/^.{1,3}$/u, 'must have 1 to 3 characters'),
  primaryColor: colorSchema,
  secondaryColor: colorSchema,
  kitPattern: kitPatternSchema,
  searchAliases: v.array(textSchema),
});

export const nationalTeamMemberSchema = v.object({
  playerId: v.string(),
  kitNumber: kitNumberSchema,
});

export const nationalTeamSchema = v.object({
  ...v.omit(clubSchema, ['name', 'localNames', 'competitionId']).entries,
  members: v.array(nationalTeamMemberSchema),
});

export const playerSchema = v.object({
  id: idSchema,
  name: textSchema,
  shortName: textSchema,
  localNames: localNamesSchema,
  localShortNames: localNamesSchema,
  searchAliases: v.optional(v.array(textSchema), []),
  birthDate: v.nullable(
    v.pipe(
      v.string(),
      v.check(
        (date) => isCalendarDate(date) && date >= '1900-01-01',
        'must be a valid date from 1900 onward',
      ),
    ),
  ),
  nationalityCode: nationCodeSchema,
  position: v.picklist(POSITIONS, `must be one of ${POSITIONS.join(', ')}`),
  roles: v.optional(
    v.array(v.picklist(ROLE_LABELS, `must use the roles ${ROLE_LABELS.join(' ')}`)),
    [],
  ),
  secondNationalityCode: v.optional(v.nullable(nationCodeSchema), null),
  domesticNationCodes: v.optional(v.array(nationCodeSchema), []),
  isUnregistered: v.optional(v.boolean(), false),
  heightCm: v.nullable(createIntegerSchema(120, 230)),
  marketValue: v.nullable(
    createIntegerSchema(
      0,
      MAX_MARKET_VALUE_EUROS * 100,
      `must be from 0 to ${MAX_MARKET_VALUE_EUROS} euros, in whole cents`,
    ),
  ),
  clubId: v.nullable(v.string()),
  kitNumber: kitNumberSchema,
});

export const rateSchema = v.object({
  currencyCode: createPatternSchema(/^[A-Z]{3}$/, 'must be an ISO 4217 code'),
  unitsPerEuro: v.pipe(
    v.number('must be a number'),
    v.finite('must be finite'),
    v.gtValue(0, 'must be greater than 0'),
  ),
});

/** The only part of a snapshot that every schema version shares. */
export const schemaVersionSchema = v.object({ schemaVersion: v.number() });

const rowsSchema = v.custom<unknown[]>(Array.isArray, 'must be an array');

/** Does not validate the rows, so that they can be validated in chunks. */
export const snapshotEnvelopeSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  dbMeta: v.object({ version: versionSchema, season: seasonSchema }),
  competitions: rowsSchema,
  clubs: rowsSchema,
  nationalTeams: v.optional(rowsSchema, []),
  players: v.pipe(rowsSchema, v.nonEmpty('must not be empty')),
  rates: rowsSchema,
});
