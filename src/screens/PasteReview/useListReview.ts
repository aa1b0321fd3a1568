import { useMemo, useState } from 'react';

import type { FillOrder, ListMode } from '../../engine/import/applyTeamList';
import {
  resolveAsCustomPlayers,
  resolveEntries,
  type EntryMatches,
} from '../../engine/import/resolveEntries';
import {
  createReviewRows,
  filterRows,
  type ReviewRow,
  type RowChoice,
} from '../../engine/import/reviewRows';
import type { NationCode } from '../../types/player';
import type { TeamList } from '../../types/teamList';

export interface ReviewOptions {
  mode: ListMode;
  fillOrder: FillOrder;
  areAllNew: boolean;
  /** For the new players whose nationality the list does not give. */
  nationalityCode: NationCode | null;
}

export interface ListReview {
  rows: readonly ReviewRow[];
  options: ReviewOptions;
  changeOptions: (changes: Partial<ReviewOptions>) => void;
  chooseRow: (rowIndex: number, choice: RowChoice) => void;
}

/** Holds the user's options and row choices. An unset option is derived from matches. */
export function useListReview(
  list: TeamList,
  matches: readonly EntryMatches[] | undefined,
): ListReview {
  const [chosenOptions, setChosenOptions] = useState<Partial<ReviewOptions>>({});
  const [choicesByIndex, setChoicesByIndex] = useState<Record<number, RowChoice>>({});
  const { resolutions, isProfessional } = useMemo(() => resolveEntries(matches ?? []), [matches]);
  const areAllNew = chosenOptions.areAllNew ?? !isProfessional;
  const rows = useMemo(
    () =>
      createReviewRows(
        list,
        areAllNew ? resolveAsCustomPlayers(matches ?? []) : resolutions,
        choicesByIndex,
      ),
    [list, areAllNew, matches, resolutions, choicesByIndex],
  );
  const unknownPositionCount = filterRows(rows, 'new').filter(
    ({ entry }) => !entry.position,
  ).length;
  const fillOrder = unknownPositionCount > list.entries.length / 2 ? 'list' : 'role';

  return {
    rows,
    options: { mode: 'add', fillOrder, areAllNew, nationalityCode: null, ...chosenOptions },
    changeOptions(changes) {
      setChosenOptions({ ...chosenOptions, ...changes });
      if (changes.areAllNew) {
        setChoicesByIndex(
          Object.fromEntries(
            Object.entries(choicesByIndex).filter(([, { kind }]) => kind !== 'found'),
          ),
        );
      }
    },
    chooseRow: (rowIndex, choice) => setChoicesByIndex({ ...choicesByIndex, [rowIndex]: choice }),
  };
}
