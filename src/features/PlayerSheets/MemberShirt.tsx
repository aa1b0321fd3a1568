import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Shirt } from '../../components/Shirt';
import { StatusIcon } from '../../components/StatusIcon';
import type { Squad, SquadMember } from '../../types/squad';
import { isGoalkeeper } from '../../engine/squad/isGoalkeeper';

interface MemberShirtProps {
  squad: Squad;
  member: SquadMember;
  size: number;
}

export function MemberShirt({ squad, member, size }: MemberShirtProps): ReactElement {
  return (
    <View>
      <Shirt
        kit={squad.badge}
        size={size}
        kitNumber={member.kitNumber}
        isGoalkeeper={isGoalkeeper(squad, member)}
      />
      <View style={styles.status}>
        <StatusIcon status={member.status} size={size * 0.38} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: 0, end: -4 },
});
