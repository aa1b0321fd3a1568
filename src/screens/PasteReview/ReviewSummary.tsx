import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';
import { filterRows, type ReviewRow } from '../../engine/import/reviewRows';
import { usePlayerDatabaseStore } from '../../store/StoreProvider';

export function ReviewSummary({ rows }: { rows: readonly ReviewRow[] }): ReactElement {
  const { t } = useTranslation();
  const hasDatabase = usePlayerDatabaseStore((state) => state.dbMeta !== null);
  const foundCount = filterRows(rows, 'found').length;
  const newCount = filterRows(rows, 'new').length;
  const ambiguousCount = filterRows(rows, 'ambiguous').length;
  const unparsedCount = filterRows(rows, 'unparsed').length;
  const messages = [
    ambiguousCount > 0 && t('paste.review.needsChoice', { count: ambiguousCount }),
    unparsedCount > 0 && t('paste.review.unreadCount', { count: unparsedCount }),
    !hasDatabase && t('paste.review.noDatabase'),
  ].filter(Boolean);
  return (
    <Banner
      tone="success"
      icon="checklist"
      title={t('paste.review.summary', {
        count: foundCount + newCount + ambiguousCount,
        found: foundCount,
        new: newCount,
      })}
      message={messages.join(' ') || t('paste.review.tapToChange')}
    />
  );
}
