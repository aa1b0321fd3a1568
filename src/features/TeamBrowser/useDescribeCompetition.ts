import { useTranslation } from 'react-i18next';

import { useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';

export function useDescribeCompetition(): (season: string, clubCount: number) => string {
  const { t } = useTranslation();
  const { direction } = useTheme();
  return (season, clubCount) =>
    t('autoFill.seasonAndClubCount', {
      season: isolateLeftToRight(season, direction),
      count: clubCount,
    });
}
