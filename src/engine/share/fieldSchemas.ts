import * as v from 'valibot';

import { isNationCode } from '../../data/nations';
import { isSlotRole } from '../../data/roles';
import { BADGE_LAYOUTS, KIT_PATTERNS, type Badge } from '../../types/badge';
import { ROLE_LABELS, type SlotRole } from '../../types/formation';
import { IMAGE_FORMATS, type ImagePrefs } from '../../types/image';
import { POSITIONS, type Player } from '../../types/player';
import { QUOTA_TERMINOLOGIES, type ForeignRule } from '../../types/quota';
import { LANGUAGE_CODES } from '../../types/settings';
import {
  COUNT_AS_VALUES,
  MEMBER_STATUSES,
  type SquadMember,
  type SquadSlot,
} from '../../types/squad';
import { TRANSFER_KINDS, type Departure, type Signing } from '../../types/transfer';
import { isCalendarDate } from '../formatting/calendarDate';
import { collapseWhitespace, countCodePoints, validateRequiredText } from '../formatting/text';
import { isKitNumber } from '../player/kitNumber';
import { SHORT_NAME_MAX_LENGTH } from '../player/shortName';
import { IMAGE_TEXT_MAX_LENGTHS } from '../squad/imagePrefs';

/** Requires a schema for every field of Model, so a new field fails the type check until it has one. */
export type FieldSchemas<Model, OmittedField extends keyof Model = never> = Record<
  Exclude<keyof Model, OmittedField>,
  v.GenericSchema
>;

const MAX_NAME_LENGTH = 64;
/** Upper-casing can lengthen the three typed characters. */
const MAX_INITIALS_LENGTH = 9;
const MAX_RULE_LIMIT = 99;

/** One visible line. maxLength is in code points. */
export function createNameSchema(maxLength = MAX_NAME_LENGTH): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => collapseWhitespace(text.replace(/\p{Cc}/gu, ' '))),
    v.check((text) => validateRequiredText(text, maxLength) === null),
  );
}

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => countCodePoints(text) <= maxLength),
  );
}

export const identifierSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));
export const naturalNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const nationCodeSchema = v.pipe(v.string(), v.check(isNationCode));
const nationCodesSchema = v.pipe(v.array(nationCodeSchema), v.readonly());
const dateSchema = v.nullable(v.pipe(v.string(), v.check(isCalendarDate)));
const kitNumberSchema = v.nullable(v.pipe(v.number(), v.check(isKitNumber)));
export const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i));
export const coordinateSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const limitSchema = v.nullable(v.pipe(naturalNumberSchema, v.maxValue(MAX_RULE_LIMIT)));
const localNamesSchema = v.record(v.picklist(LANGUAGE_CODES), createNameSchema());

export const moneySchema = v.object({
  cents: naturalNumberSchema,
  currencyCode: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
});

/** databaseId replaces the ids and the source. The other fields need the player database. */
type UnsentPlayerField =
  'id' | 'source' | 'originalPlayerId' | 'clubId' | 'clubLocalNames' | 'searchAliases';

const playerFieldSchemas = {
  name: createNameSchema(),
  shortName: createNameSchema(),
  localNames: localNamesSchema,
  localShortNames: localNamesSchema,
  birthDate: dateSchema,
  nationalityCode: v.nullable(nationCodeSchema),
  secondNationalityCode: v.nullable(nationCodeSchema),
  domesticNationCodes: nationCodesSchema,
  isUnregistered: v.boolean(),
  position: v.picklist(POSITIONS),
  roles: v.pipe(v.array(v.picklist(ROLE_LABELS)), v.maxLength(ROLE_LABELS.length), v.readonly()),
  heightCm: v.nullable(v.pipe(naturalNumberSchema, v.maxValue(300))),
  marketValue: v.nullable(naturalNumberSchema),
  clubName: v.nullable(createNameSchema()),
  kitNumber: kitNumberSchema,
} satisfies FieldSchemas<Player, UnsentPlayerField>;

export const playerSchema = v.object({
  /** Null for a custom player, and empty when it is the slug of the name. */
  databaseId: v.nullable(v.pipe(v.string(), v.regex(/^[a-z0-9-]{0,64}$/))),
  ...playerFieldSchemas,
});

const termSchemas = {
  kind: v.picklist(TRANSFER_KINDS),
  fee: v.nullable(moneySchema),
  clubName: v.nullable(createNameSchema()),
};

const signingSchema = v.object({
  direction: v.literal('in'),
  ...termSchemas,
} satisfies FieldSchemas<Signing>);

const departureSchema = v.object({
  direction: v.literal('out'),
  ...termSchemas,
  previousStatus: v.picklist(['none', 'injured', 'outOfSquad']),
  signing: v.optional(signingSchema),
} satisfies FieldSchemas<Departure>);

export const memberSchema = v.object({
  status: v.picklist(MEMBER_STATUSES),
  countAs: v.picklist(COUNT_AS_VALUES),
  kitNumber: kitNumberSchema,
  shirtName: v.nullable(createNameSchema(SHORT_NAME_MAX_LENGTH)),
  transfer: v.nullable(v.variant('direction', [signingSchema, departureSchema])),
} satisfies FieldSchemas<SquadMember, 'player'>);

export const slotSchema = v.object({
  ...({
    id: naturalNumberSchema,
    role: v.custom<SlotRole>(isSlotRole),
    x: coordinateSchema,
    y: coordinateSchema,
  } satisfies FieldSchemas<SquadSlot, 'playerId' | 'backupPlayerIds'>),
  starterIndex: v.nullable(naturalNumberSchema),
  backupIndexes: v.array(naturalNumberSchema),
});

export const sourceTeamSchema = v.variant('kind', [
  v.object({
    kind: v.literal('club'),
    id: identifierSchema,
    nationCode: nationCodeSchema,
    competitionId: identifierSchema,
    season: identifierSchema,
  }),
  v.object({ kind: v.literal('nationalTeam'), id: identifierSchema, nationCode: nationCodeSchema }),
]);

export const badgeSchema = v.object({
  layout: v.picklist(BADGE_LAYOUTS),
  primary: colorSchema,
  secondary: colorSchema,
  kitPattern: v.picklist(KIT_PATTERNS),
  flagCode: v.nullable(nationCodeSchema),
  kitNumber: kitNumberSchema,
  initials: createTextSchema(MAX_INITIALS_LENGTH),
  isUserEdited: v.boolean(),
} satisfies FieldSchemas<Badge, 'id' | 'photoFileName'>);

export const foreignRuleSchema = v.object({
  enabled: v.boolean(),
  homeNation: nationCodeSchema,
  foreignMax: limitSchema,
  youngForeignMax: limitSchema,
  youngThreshold: dateSchema,
  exemptNationCodes: nationCodesSchema,
  startingForeignMax: limitSchema,
  isMatchSheetLimit: v.boolean(),
  squadMax: limitSchema,
  isForeignMaxTradable: v.boolean(),
  terminology: v.picklist(QUOTA_TERMINOLOGIES),
} satisfies FieldSchemas<ForeignRule, 'id'>);

export const imagePrefsSchema = v.object({
  title: v.nullable(createTextSchema(IMAGE_TEXT_MAX_LENGTHS.title)),
  subtitle: v.nullable(createTextSchema(IMAGE_TEXT_MAX_LENGTHS.subtitle)),
  showTitle: v.boolean(),
  showSubtitle: v.boolean(),
  showAges: v.boolean(),
  showPositions: v.boolean(),
  showFlags: v.boolean(),
  showSubs: v.boolean(),
  showFees: v.boolean(),
  format: v.picklist(IMAGE_FORMATS),
  themeId: v.union([colorSchema, v.pipe(identifierSchema, v.regex(/^[a-z]+$/i))]),
} satisfies FieldSchemas<ImagePrefs>);
