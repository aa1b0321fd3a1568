import * as v from 'valibot';

import { QUOTA_TERMINOLOGIES, type ForeignRule } from '../../types/quota';
import { formatJsonColumn, parseJsonColumn, type Stored } from './jsonColumns';
import type { TableRow } from './statements';
import { dateSchema } from './storedValueSchemas';

/** Encodes null in the two maximum columns of schema 1, which are NOT NULL. */
const UNLIMITED = -1;

const terminologySchema = v.fallback(v.picklist(QUOTA_TERMINOLOGIES), 'foreign');

export const FOREIGN_RULE_COLUMNS = `id, enabled, home_nation AS homeNation,
  NULLIF(foreign_max, ${UNLIMITED}) AS foreignMax,
  NULLIF(young_foreign_max, ${UNLIMITED}) AS youngForeignMax, young_threshold AS youngThreshold,
  exempt_nation_codes_json AS exemptNationCodes, starting_foreign_max AS startingForeignMax,
  is_match_sheet_limit AS isMatchSheetLimit, squad_max AS squadMax,
  is_foreign_max_tradable AS isForeignMaxTradable, terminology`;

export function toForeignRule(row: Stored<ForeignRule>): ForeignRule {
  return {
    ...row,
    enabled: Boolean(row.enabled),
    youngThreshold: v.parse(dateSchema, row.youngThreshold),
    exemptNationCodes: parseJsonColumn(row.exemptNationCodes),
    isMatchSheetLimit: Boolean(row.isMatchSheetLimit),
    isForeignMaxTradable: Boolean(row.isForeignMaxTradable),
    terminology: v.parse(terminologySchema, row.terminology),
  };
}

export function toForeignRuleRow(squadId: string, rule: ForeignRule): TableRow {
  return {
    squad_id: squadId,
    id: rule.id,
    enabled: Number(rule.enabled),
    home_nation: rule.homeNation,
    foreign_max: rule.foreignMax ?? UNLIMITED,
    young_foreign_max: rule.youngForeignMax ?? UNLIMITED,
    young_threshold: rule.youngThreshold,
    exempt_nation_codes_json: formatJsonColumn(rule.exemptNationCodes),
    starting_foreign_max: rule.startingForeignMax,
    is_match_sheet_limit: Number(rule.isMatchSheetLimit),
    squad_max: rule.squadMax,
    is_foreign_max_tradable: Number(rule.isForeignMaxTradable),
    terminology: rule.terminology,
  };
}
