import type { RoleLabel } from './formation';
import type { CalendarDate, NationCode, Position } from './player';

/** The fields of a pasted list's entry other than its name. */
export interface EntryDetails {
  kitNumber: number | null;
  isCaptain: boolean;
  isSubstitute: boolean;
  position: Position | null;
  role: RoleLabel | null;
  birthDate: CalendarDate | null;
  /** From a flag emoji or a nation code. */
  nationalityCode: NationCode | null;
  /** The text of a nationality column that holds no nation code, in any language. */
  nationName: string | null;
}

export interface TeamListEntry extends EntryDetails {
  name: string;
  /** The part of the list that the entry was read from, without chat formatting. */
  sourceText: string;
  /** True when the list holds the name more than once. */
  isRepeated: boolean;
}

export interface TeamList {
  entries: TeamListEntry[];
  /** Text that is neither a name, a heading nor a formation. */
  unparsedLines: string[];
  /** The formation that the list names, or that the grouping or number of its starters implies. */
  formationId: string | null;
  /** When not null, the list is refused and has no entries. */
  error: 'tooLong' | 'tooManyNames' | null;
}
