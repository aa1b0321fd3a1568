import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../design-system';
import { filterRows } from '../../engine/import/reviewRows';
import type { TeamList } from '../../types/teamList';
import { useApplyList } from './useApplyList';
import type { ListReview } from './useListReview';

interface ReviewFooterProps {
  list: TeamList;
  review: ListReview;
  /** Null selects a new squad. */
  squadId: string | null;
  isBusy: boolean;
  onOpenRow: (rowIndex: number) => void;
}

/**
 * Opens the first ambiguous row, or applies the list when there is none. useApplyList reads a
 * roster, whose arrival renders only this component again.
 */
export function ReviewFooter({
  list,
  review,
  squadId,
  isBusy,
  onOpenRow,
}: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const applyList = useApplyList(list, review, squadId);
  const { rows } = review;
  const ambiguousRows = filterRows(rows, 'ambiguous');
  const [firstAmbiguousRow] = ambiguousRows;
  const playerCount = filterRows(rows, 'found').length + filterRows(rows, 'new').length;

  return firstAmbiguousRow ? (
    <Button
      label={t('paste.review.chooseNext', { count: ambiguousRows.length })}
      onPress={() => onOpenRow(firstAmbiguousRow.index)}
    />
  ) : (
    <Button
      label={t('paste.review.use', { count: playerCount })}
      isDisabled={playerCount === 0}
      isBusy={isBusy}
      onPress={applyList}
    />
  );
}
