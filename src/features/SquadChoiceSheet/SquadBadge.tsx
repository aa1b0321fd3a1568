import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '../../components/TeamBadge';
import { Icon, type IconName } from '../../design-system';
import { useLoadedSquad } from '../../store/queries/useLoadedSquad';
import { useBadgePhotoUri } from '../../store/useBadgePhotoUri';
import type { Badge } from '../../types/badge';

const BADGE_SIZE = 46;

/** Shows a placeholder until the squad is loaded. */
export function SquadBadge({ squadId }: { squadId: string }): ReactElement {
  const { squad } = useLoadedSquad(squadId);
  return squad ? <LoadedBadge badge={squad.badge} /> : <BadgePlaceholder icon="badge" />;
}

function LoadedBadge({ badge }: { badge: Badge }): ReactElement {
  return <TeamBadge badge={badge} photoUri={useBadgePhotoUri(badge)} size={BADGE_SIZE} />;
}

export function BadgePlaceholder({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} color="textSubtle" />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
