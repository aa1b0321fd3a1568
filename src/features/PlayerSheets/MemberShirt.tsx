import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptainIcon } from '../../components/CaptainIcon';
import { Shirt } from '../../components/Shirt';
import { StatusIcon } from '../../components/StatusIcon';
import type { Squad, SquadMember } from '../../types/squad';
import { isGoalkeeper } from '../../engine/squad/isGoalkeeper';

interface MemberShirtProps {
  squad: Squad;
  member: SquadMember;
  size: number;
}

const ICON_RATIO = 0.38;

export function MemberShirt({ squad, member, size }: MemberShirtProps): ReactElement {
  return (
    <View>
      <Shirt
        kit={squad.badge}
        size={size}
        kitNumber={member.kitNumber}
        isGoalkeeper={isGoalkeeper(squad, member)}
      />
      {squad.captainId === member.player.id && (
        <View style={styles.captain}>
          <CaptainIcon size={size * ICON_RATIO} />
        </View>
      )}
      <View style={styles.status}>
        <StatusIcon status={member.status} size={size * ICON_RATIO} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captain: { position: 'absolute', top: 0, start: -4 },
  status: { position: 'absolute', top: 0, end: -4 },
});
