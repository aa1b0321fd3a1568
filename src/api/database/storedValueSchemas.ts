import * as v from 'valibot';
import { FULL_TEAM_SIZE, MIN_TEAM_SIZE } from '../../data/formations';
import { isNationCode } from '../../data/nations';
import { isSlotRole } from '../../data/roles';
import { isCalendarDate } from '../../engine/formatting/calendarDate';
import {
  colorSchema,
  coordinateSchema,
  memberSchema,
  moneySchema,
} from '../../engine/share/fieldSchemas';
import { BADGE_LAYOUTS, KIT_PATTERNS, type Badge } from '../../types/badge';
import type { SlotRole } from '../../types/formation';
import { COUNT_AS_VALUES, MEMBER_STATUSES } from '../../types/squad';

// Each schema replaces a value that this app does not know, in memory only.

/** Null selects the slots of the squad's formation. */
export const slotShapesSchema = v.fallback(
  v.nullable(
    v.pipe(
      v.string(),
      v.parseJson(),
      v.array(
        v.object({
          id: v.number(),
          role: v.custom<SlotRole>(isSlotRole),
          x: coordinateSchema,
          y: coordinateSchema,
        }),
      ),
      v.minLength(MIN_TEAM_SIZE),
      v.maxLength(FULL_TEAM_SIZE),
    ),
  ),
  null,
);

export const statusSchema = v.fallback(v.picklist(MEMBER_STATUSES), 'none');
export const countAsSchema = v.fallback(v.picklist(COUNT_AS_VALUES), 'auto');
export const transferSchema = v.fallback(memberSchema.entries.transfer, null);
export const budgetSchema = v.fallback(v.nullable(moneySchema), null);
export const dateSchema = v.fallback(v.nullable(v.pipe(v.string(), v.check(isCalendarDate))), null);

/** Also accepts undefined, for a missing row. */
export function parseBadge(row: object | undefined, defaults: Badge): Badge {
  const schema = v.object({
    id: v.string(),
    layout: v.fallback(v.picklist(BADGE_LAYOUTS), defaults.layout),
    primary: v.fallback(colorSchema, defaults.primary),
    secondary: v.fallback(colorSchema, defaults.secondary),
    kitPattern: v.fallback(v.picklist(KIT_PATTERNS), defaults.kitPattern),
    photoFileName: v.nullable(v.string()),
    flagCode: v.fallback(v.nullable(v.pipe(v.string(), v.check(isNationCode))), null),
    kitNumber: v.fallback(v.nullable(v.number()), null),
    initials: v.string(),
    isUserEdited: v.pipe(v.unknown(), v.transform(Boolean)),
  });
  return v.parse(v.fallback(schema, defaults), row);
}
