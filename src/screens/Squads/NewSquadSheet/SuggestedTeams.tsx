import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../../components/QueryContent';
import { findNationForRegion } from '../../../data/nations';
import { Divider, SectionHeader, SPACING } from '../../../design-system';
import { joinDetails } from '../../../engine/formatting/details';
import { suggestTeams } from '../../../engine/search/suggestTeams';
import { TeamRow } from '../../../features/TeamBrowser/TeamRow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useRankedTeams } from '../../../store/queries/useRankedTeams';
import { useServices } from '../../../store/StoreProvider';
import type { TeamKey } from '../../../types/snapshot';

interface SuggestedTeamsProps {
  onSelect: (teamKey: TeamKey) => void;
  onBrowse: () => void;
}

export function SuggestedTeams({ onSelect, onBrowse }: SuggestedTeamsProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const nationCode = findNationForRegion(useServices().deviceLocale.regionCode);
  const teamsQuery = useRankedTeams();
  const suggestions = suggestTeams(teamsQuery.data ?? [], nationCode);
  const areAllLocal = suggestions.every(({ team }) => team.countryCode === nationCode);
  return (
    <QueryContent query={teamsQuery}>
      {() => (
        <View style={styles.section}>
          <SectionHeader
            title={t(areAllLocal ? 'squads.start.fromYourCountry' : 'squads.start.suggestedTeams')}
            action={{ label: t('squads.start.allCompetitions'), onPress: onBrowse }}
          />
          {suggestions.map(({ team, competition, playerCount }) => (
            <Fragment key={team.id}>
              <TeamRow
                team={team}
                subtitle={joinDetails([
                  competition ? getName(competition) : t('autoFill.nationalTeam'),
                  t('common.playerCount', { count: playerCount }),
                ])}
                onSelect={onSelect}
              />
              <Divider />
            </Fragment>
          ))}
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  // The touch target of the heading's button already separates it from the search field.
  section: { marginTop: -SPACING.md },
});
