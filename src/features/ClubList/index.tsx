import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ListRow, SearchResultList, useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { joinDetails } from '../../engine/formatting/details';
import { hasClubLineup } from '../../engine/squad/autoFill';
import { useFormatters } from '../../i18n/useFormatters';
import type { Club } from '../../types/snapshot';
import { ClubBadge } from '../../components/ClubBadge';
import { useAppNavigation } from '../Routing/useAppNavigation';

interface ClubListProps {
  squadId: string;
  clubs: readonly Club[];
  /** Given for search results, which span competitions and so name each club's nation. */
  searchText?: string;
  header?: ReactElement;
}

function sortByLineup(clubs: readonly Club[]): Club[] {
  return [...clubs.filter(hasClubLineup), ...clubs.filter((club) => !hasClubLineup(club))];
}

/** Lists the clubs that have a line-up first, except in search results. A row opens the auto-fill preview. */
export function ClubList({ squadId, clubs, searchText, header }: ClubListProps): ReactElement {
  const { t } = useTranslation();
  const { getNationName, getName } = useFormatters();
  const { direction } = useTheme();
  const navigation = useAppNavigation();

  function openPreview(clubId: string): void {
    Keyboard.dismiss();
    navigation.navigate('AutoFillPreview', { squadId, clubId });
  }

  function getSubtitle(club: Club): string {
    const lineupText = hasClubLineup(club)
      ? isolateLeftToRight(club.formationId, direction)
      : t('autoFill.noLineup.title');
    return joinDetails([searchText !== undefined && getNationName(club.countryCode), lineupText]);
  }

  return (
    <SearchResultList
      searchKey={searchText ?? ''}
      data={searchText === undefined ? sortByLineup(clubs) : clubs}
      keyExtractor={(club) => club.id}
      ListHeaderComponent={header}
      renderItem={({ item: club }) => (
        <ListRow
          title={getName(club)}
          subtitle={getSubtitle(club)}
          leading={<ClubBadge club={club} size={46} />}
          hasChevron
          onPress={() => openPreview(club.id)}
        />
      )}
    />
  );
}
