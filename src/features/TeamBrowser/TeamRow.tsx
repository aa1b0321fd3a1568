import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CatalogBadge } from '../../components/CatalogBadge';
import { Flag } from '../../components/Flag';
import { ListRow } from '../../design-system';
import { isClub } from '../../engine/search/searchTeams';
import { useFormatters } from '../../i18n/useFormatters';
import type { Club, NationalTeam, TeamKey } from '../../types/snapshot';

const GRAPHIC_WIDTH = 46;

interface TeamRowProps {
  team: Club | NationalTeam;
  subtitle: string;
  onSelect: (teamKey: TeamKey) => void;
}

export function TeamRow({ team, subtitle, onSelect }: TeamRowProps): ReactElement {
  const { getTeamName } = useFormatters();

  function selectTeam(): void {
    Keyboard.dismiss();
    onSelect({ kind: isClub(team) ? 'club' : 'nationalTeam', id: team.id });
  }

  return (
    <ListRow
      title={getTeamName(team)}
      subtitle={subtitle}
      leading={
        <View style={styles.graphic}>
          {isClub(team) ? (
            <CatalogBadge team={team} size={GRAPHIC_WIDTH} />
          ) : (
            <Flag nationCode={team.countryCode} width={GRAPHIC_WIDTH} />
          )}
        </View>
      }
      hasChevron
      onPress={selectTeam}
    />
  );
}

const styles = StyleSheet.create({
  // A badge extends into the row's padding, so that club and nation rows have the same height.
  graphic: { height: 40, justifyContent: 'center' },
});
